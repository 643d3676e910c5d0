import type { Catalogue } from '../catalogue';

export const insights: Catalogue['insights'] = {
  title: 'İçgörüler',
  standouts: 'Öne çıkanlar',
  order: 'En sıra dışı olan en üstte',
  background: 'Form ve geçmiş maçlar',
  basis:
    'Başlama vuruşundan önceki, elimizdeki maçlardan sayıldı: form için bir yıl, aralarındaki maçlar için on yıl.',
  empty: {
    title: 'Yeterli geçmiş maç yok',
    hint: 'Bu takımlar birkaç maç oynayınca notlar burada görünür.',
  },
  colours: {
    title: 'VIP ile renkli yorumlar',
    detail: 'Galibiyet, beraberlik ve mağlubiyetleri bir bakışta gör',
  },
  sample: {
    all: 'oynadığı son {{total}}',
    home: 'sahasında oynadığı son {{total}}',
    away: 'deplasmanda oynadığı son {{total}}',
    meetings: '{{opponent}} ile oynadığı son {{total}}',
  },
  trend: {
    won: {
      every: '{{team}}, {{sample}} maçı da <win>kazandı</win>.',
      some: '{{team}}, {{sample}} maçta <win>{{hits}} galibiyet</win> aldı.',
    },
    drawn: {
      every: '{{team}}, {{sample}} maçta da <drawn>berabere kaldı</drawn>.',
      some: '{{team}}, {{sample}} maçta {{hits}} kez <drawn>berabere kaldı</drawn>.',
    },
    lost: {
      every: '{{team}}, {{sample}} maçı da <loss>kaybetti</loss>.',
      some: '{{team}}, {{sample}} maçta <loss>{{hits}} mağlubiyet</loss> aldı.',
    },
    unbeaten: {
      every: '{{team}}, {{sample}} maçta <win>yenilgi yüzü görmedi</win>.',
      some_one: '{{team}}, {{sample}} maçta yalnızca bir kez <loss>yenildi</loss>.',
      some_other: '{{team}}, {{sample}} maçta yalnızca {{count}} kez <loss>yenildi</loss>.',
    },
    winless: {
      every: '{{team}}, {{sample}} maçta <loss>galibiyet alamadı</loss>.',
      some_one: '{{team}}, {{sample}} maçta yalnızca bir kez <win>kazanabildi</win>.',
      some_other: '{{team}}, {{sample}} maçta yalnızca {{count}} kez <win>kazanabildi</win>.',
    },
    scored: {
      every: '{{team}}, {{sample}} maçın hepsinde <win>gol buldu</win>.',
      some: '{{team}}, {{sample}} maçın {{hits}} tanesinde <win>gol buldu</win>.',
    },
    scoredTwice: {
      every: '{{team}}, {{sample}} maçın hepsinde <win>en az iki gol attı</win>.',
      some: '{{team}}, {{sample}} maçın {{hits}} tanesinde <win>en az iki gol attı</win>.',
    },
    failedToScore: {
      every: '{{team}}, {{sample}} maçta <loss>gol atamadı</loss>.',
      some: '{{team}}, {{sample}} maçın {{hits}} tanesinde <loss>gol atamadı</loss>.',
    },
    conceded: {
      every: '{{team}}, {{sample}} maçın hepsinde <loss>gol yedi</loss>.',
      some: '{{team}}, {{sample}} maçın {{hits}} tanesinde <loss>gol yedi</loss>.',
    },
    concededTwice: {
      every: '{{team}}, {{sample}} maçın hepsinde <loss>en az iki gol yedi</loss>.',
      some: '{{team}}, {{sample}} maçın {{hits}} tanesinde <loss>en az iki gol yedi</loss>.',
    },
    cleanSheet: {
      every: '{{team}}, {{sample}} maçta <win>kalesini gole kapattı</win>.',
      some: '{{team}}, {{sample}} maçta {{hits}} kez <win>kalesini gole kapattı</win>.',
    },
    bothScored: {
      every:
        '{{team}}, {{sample}} maçın hepsinde hem <win>gol attı</win> hem <loss>gol yedi</loss>.',
      some: '{{team}}, {{sample}} maçın {{hits}} tanesinde hem <win>gol attı</win> hem <loss>gol yedi</loss>.',
    },
    highScoring: {
      every: '{{team}} için gollü seri: {{sample}} maçın hepsinde en az üç gol çıktı.',
      some: '{{team}} için gollü dönem: {{sample}} maçın {{hits}} tanesinde en az üç gol çıktı.',
    },
    lowScoring: {
      every: '{{team}} için kısır seri: {{sample}} maçın hiçbirinde ikiden fazla gol çıkmadı.',
      some: '{{team}} için kısır dönem: {{sample}} maçın {{hits}} tanesinde en fazla iki gol çıktı.',
    },
  },
  period: {
    early: 'ilk 15 dakikada',
    late: '75. dakikadan sonra',
    beforeBreak: 'ilk yarıda',
    afterBreak: 'devre arasından sonra',
  },
  timing: {
    scored: {
      every: '{{team}}, son {{total}} golünün hepsini {{period}} <win>attı</win>.',
      some: '{{team}}, son {{total}} golünün {{hits}} tanesini {{period}} <win>attı</win>.',
    },
    conceded: {
      every:
        '{{team}}, kalesinde gördüğü son {{total}} golün hepsini {{period}} <loss>yedi</loss>.',
      some: '{{team}}, kalesinde gördüğü son {{total}} golün {{hits}} tanesini {{period}} <loss>yedi</loss>.',
    },
  },
  record: {
    sentence: '{{team}}, {{sample}} maçta {{results}} aldı; {{scored}}, {{conceded}}.',
    and: '{{first}} ve {{last}}',
    won_one: '<win>1 galibiyet</win>',
    won_other: '<win>{{count}} galibiyet</win>',
    drawn_one: '<drawn>1 beraberlik</drawn>',
    drawn_other: '<drawn>{{count}} beraberlik</drawn>',
    lost_one: '<loss>1 mağlubiyet</loss>',
    lost_other: '<loss>{{count}} mağlubiyet</loss>',
    scored_zero: 'gol atamadı',
    scored_one: '<win>1 gol attı</win>',
    scored_other: '<win>{{count}} gol attı</win>',
    conceded_zero: 'gol yemedi',
    conceded_one: '<loss>1 gol yedi</loss>',
    conceded_other: '<loss>{{count}} gol yedi</loss>',
  },
  lastMeeting: {
    won: '{{team}}, iki takım arasında {{month}} tarihinde oynanan son maçı <win>{{score}} kazandı</win>.',
    drawn:
      'İki takım arasında {{month}} tarihinde oynanan son maç <drawn>{{score}} berabere bitti</drawn>.',
  },
};
