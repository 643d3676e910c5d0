import type { Catalogue } from '../catalogue';

export const insights: Catalogue['insights'] = {
  title: 'Spunti',
  standouts: 'In evidenza',
  order: 'Dal più insolito',
  background: 'Forma e precedenti',
  basis:
    'In base alle partite che abbiamo prima del calcio d’inizio: un anno di forma e dieci di precedenti.',
  empty: {
    title: 'Troppo poche partite precedenti',
    hint: 'Le note compariranno quando queste squadre avranno giocato qualche partita.',
  },
  colours: {
    title: 'Commento a colori con VIP',
    detail: 'Vittorie, pareggi e sconfitte a colpo d’occhio',
  },
  sample: {
    all: 'ultime {{total}} partite',
    home: 'ultime {{total}} partite in casa',
    away: 'ultime {{total}} trasferte',
    meetings: 'ultime {{total}} sfide contro {{opponent}}',
  },
  trend: {
    won: {
      every: '{{team}} <win>ha vinto</win> le {{sample}}.',
      some: '{{team}} <win>ha vinto</win> {{hits}} delle {{sample}}.',
    },
    drawn: {
      every: '{{team}} <drawn>ha pareggiato</drawn> le {{sample}}.',
      some: '{{team}} <drawn>ha pareggiato</drawn> {{hits}} delle {{sample}}.',
    },
    lost: {
      every: '{{team}} <loss>ha perso</loss> le {{sample}}.',
      some: '{{team}} <loss>ha perso</loss> {{hits}} delle {{sample}}.',
    },
    unbeaten: {
      every: '{{team}} <win>non ha mai perso</win> nelle {{sample}}.',
      some_one: '{{team}} <loss>ha perso</loss> solo una delle {{sample}}.',
      some_other: '{{team}} <loss>ha perso</loss> solo {{count}} delle {{sample}}.',
    },
    winless: {
      every: '{{team}} <loss>non ha mai vinto</loss> nelle {{sample}}.',
      some_one: '{{team}} <win>ha vinto</win> solo una delle {{sample}}.',
      some_other: '{{team}} <win>ha vinto</win> solo {{count}} delle {{sample}}.',
    },
    scored: {
      every: '{{team}} <win>ha sempre segnato</win> nelle {{sample}}.',
      some: '{{team}} <win>ha segnato</win> in {{hits}} delle {{sample}}.',
    },
    scoredTwice: {
      every: '{{team}} <win>ha segnato almeno due gol</win> in ognuna delle {{sample}}.',
      some: '{{team}} <win>ha segnato almeno due gol</win> in {{hits}} delle {{sample}}.',
    },
    failedToScore: {
      every: '{{team}} <loss>non ha segnato</loss> nelle {{sample}}.',
      some: '{{team}} <loss>non ha segnato</loss> in {{hits}} delle {{sample}}.',
    },
    conceded: {
      every: '{{team}} <loss>ha sempre subito gol</loss> nelle {{sample}}.',
      some: '{{team}} <loss>ha subito gol</loss> in {{hits}} delle {{sample}}.',
    },
    concededTwice: {
      every: '{{team}} <loss>ha subito almeno due gol</loss> in ognuna delle {{sample}}.',
      some: '{{team}} <loss>ha subito almeno due gol</loss> in {{hits}} delle {{sample}}.',
    },
    cleanSheet: {
      every: '{{team}} <win>ha tenuto la porta inviolata</win> nelle {{sample}}.',
      some: '{{team}} <win>ha tenuto la porta inviolata</win> in {{hits}} delle {{sample}}.',
    },
    bothScored: {
      every: '{{team}} ha <win>segnato</win> e <loss>subito gol</loss> in ognuna delle {{sample}}.',
      some: '{{team}} ha <win>segnato</win> e <loss>subito gol</loss> in {{hits}} delle {{sample}}.',
    },
    highScoring: {
      every: '{{team}} regala spettacolo: almeno tre gol complessivi in ognuna delle {{sample}}.',
      some: '{{team}} regala spettacolo: almeno tre gol complessivi in {{hits}} delle {{sample}}.',
    },
    lowScoring: {
      every:
        '{{team}} viene da gare chiuse: al massimo due gol complessivi in ognuna delle {{sample}}.',
      some: '{{team}} viene da gare chiuse: al massimo due gol complessivi in {{hits}} delle {{sample}}.',
    },
  },
  period: {
    early: 'nel primo quarto d’ora',
    late: 'dopo il 75° minuto',
    beforeBreak: 'nel primo tempo',
    afterBreak: 'dopo l’intervallo',
  },
  timing: {
    scored: {
      every: '{{team}} <win>ha segnato</win> tutti gli ultimi {{total}} gol {{period}}.',
      some: '{{team}} <win>ha segnato</win> {{hits}} degli ultimi {{total}} gol {{period}}.',
    },
    conceded: {
      every: '{{team}} <loss>ha subito</loss> tutti gli ultimi {{total}} gol {{period}}.',
      some: '{{team}} <loss>ha subito</loss> {{hits}} degli ultimi {{total}} gol {{period}}.',
    },
  },
  record: {
    sentence: '{{team}} ha raccolto {{results}} nelle {{sample}}, con {{scored}} e {{conceded}}.',
    and: '{{first}} e {{last}}',
    won_one: '<win>1 vittoria</win>',
    won_other: '<win>{{count}} vittorie</win>',
    drawn_one: '<drawn>1 pareggio</drawn>',
    drawn_other: '<drawn>{{count}} pareggi</drawn>',
    lost_one: '<loss>1 sconfitta</loss>',
    lost_other: '<loss>{{count}} sconfitte</loss>',
    scored_zero: 'nessun gol fatto',
    scored_one: '<win>1 gol fatto</win>',
    scored_other: '<win>{{count}} gol fatti</win>',
    conceded_zero: 'nessuno subito',
    conceded_one: '<loss>1 subito</loss>',
    conceded_other: '<loss>{{count}} subiti</loss>',
  },
  lastMeeting: {
    won: '{{team}} <win>ha vinto {{score}}</win> l’ultimo confronto diretto, nel mese di {{month}}.',
    drawn:
      'L’ultimo confronto diretto, nel mese di {{month}}, è finito <drawn>in parità, {{score}}</drawn>.',
  },
};
