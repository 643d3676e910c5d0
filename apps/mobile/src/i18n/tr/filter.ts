import type { Catalogue } from '../catalogue';

export const filter: Catalogue['filter'] = {
  line: 'Sınır',
  outcome: 'Sonuç',
  notStarted: 'Yalnızca başlamayanlar',
  empty: {
    all: {
      title: 'Bugün maç yok',
      hint: 'Sıralama sonraki maç gününde yeniden burada olacak.',
    },
    notStarted: {
      title: 'Bugünün tüm maçları başladı',
      hint: 'Görmek için anahtarı kapat.',
    },
  },
  method: 'İstatistik motorunun maç öncesi olasılıkları, 90 dakika için.',
  locked: {
    title: 'Bugünün maçları, olasılığa göre sıralı',
    hint: 'Ev sahibi galibiyeti ya da 2,5 gol üstü gibi bir sonuç seç, en olası olduğu maçları gör. Filtre VIP planına dahildir ve analiz hakkı harcamaz.',
  },
};
