import type { Catalogue } from '../catalogue';

export const matches: Catalogue['matches'] = {
  sections: {
    matches: 'Maçlar',
    tracked: 'Takip',
    leagues: 'Ligler',
  },
  filter: 'Filtre',
  versus: '{{home}} – {{away}}',
  search: {
    open: 'Takım ara',
    placeholder: 'Takım',
    close: 'Aramayı kapat',
  },
  counts: {
    label: 'Gösterilecek maçlar',
    today: '{{total}} Bugün',
    soon: '{{total}} Yakında',
    live: '{{total}} Canlı',
  },
  empty: {
    today: {
      title: 'Bu tarihte maç yok',
      hint: 'Başka bir tarih dene ya da maçı kendin gir.',
    },
    soon: {
      title: 'Bir saat içinde başlayacak maç yok',
      hint: 'Sonraki maçlar için Bugün’ü seç.',
    },
    live: {
      title: 'Şu anda oynanan maç yok',
      hint: 'Sonuçlar ve sonraki maçlar için Bugün’ü seç.',
    },
    search: {
      title: 'Burada böyle bir takım yok',
      hint: 'Yazımı kontrol et ya da başka bir tarih dene.',
    },
  },
  short: {
    minute: '{{minute}}′',
    unscheduled: '–:–',
    live: 'Canlı',
    ht: 'İY',
    ft: 'MS',
    aet: 'UZ',
    shootOut: 'Pen.',
    postponed: 'Ert.',
    cancelled: 'İptal',
  },
  long: {
    minute: 'Dakika {{minute}}',
    unscheduled: 'Saat belli değil',
    live: 'Canlı',
    ht: 'Devre arası',
    ft: 'Maç sonu',
    aet: 'Uzatmalar sonunda',
    shootOut: 'Penaltılarla',
    postponed: 'Ertelendi',
    cancelled: 'İptal edildi',
  },
};
