import type { Catalogue } from '../catalogue';

export const leagues: Catalogue['leagues'] = {
  title: 'Lig',
  search: 'Lig veya ülke ara',
  searchPlaceholder: 'Lig veya ülke',
  starred: 'Favoriler',
  all: 'Tüm ligler',
  starHint: 'Yıldızladığın liglerin maçları en üstte görünür',
  star: 'Favori: {{league}}, {{country}}',
  empty: {
    search: {
      title: 'Böyle bir lig bulunamadı',
      hint: 'Yazımı kontrol et ya da ülke adıyla ara.',
    },
    list: {
      title: 'Henüz lig yok',
      hint: 'İlk maçları eklenince burada görünecekler.',
    },
    table: {
      title: 'Bu turnuvanın puan durumu yok',
      hint: 'Eleme turlarında puan durumu olmaz. Liglerde ilk fikstürle birlikte görünür.',
    },
    scorers: {
      title: 'Bu turnuvanın gol krallığı listesi yok',
      hint: 'Gelecek haftadan sonra yeniden bak. Her lig golcülerini bildirmez.',
    },
  },
  views: {
    table: 'Puan durumu',
    scorers: 'Gol krallığı',
  },
  season: '{{years}} sezonu',
  group: '{{name}} Grubu',
  computed:
    'Elimizdeki sonuçlardan hesaplandı. Puan silme cezaları ve ligin kendi averaj kuralları dahil değil.',
  short: {
    played: 'O',
    won: 'G',
    drawn: 'B',
    lost: 'M',
    difference: 'Av',
    points: 'P',
    form: 'Yeniden eskiye',
    appearances: 'Maç',
    goals: 'Gol',
    assists: 'Asist',
  },
  long: {
    played: 'Oynanan',
    won: 'Galibiyet',
    drawn: 'Beraberlik',
    lost: 'Mağlubiyet',
    difference: 'Averaj',
    points: 'Puan',
    form: 'Form',
    appearances: 'Maç',
    goals: 'Gol',
    assists: 'Asist',
  },
  result: {
    win: 'Galibiyet',
    draw: 'Beraberlik',
    loss: 'Mağlubiyet',
  },
};
