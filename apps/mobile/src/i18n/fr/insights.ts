import type { Catalogue } from '../catalogue';

export const insights: Catalogue['insights'] = {
  title: 'Tendances',
  standouts: 'Ce qui ressort',
  order: 'Le plus rare d’abord',
  background: 'Forme et confrontations',
  basis:
    'D’après les matchs dont nous disposons avant le coup d’envoi : un an de forme, dix ans de confrontations.',
  empty: {
    title: 'Trop peu de matchs précédents',
    hint: 'Les notes apparaîtront quand ces équipes auront joué quelques matchs.',
  },
  colours: {
    title: 'Commentaires en couleur avec VIP',
    detail: 'Victoires, nuls et défaites en un coup d’œil',
  },
  sample: {
    all: 'ses {{total}} derniers matchs',
    home: 'ses {{total}} derniers matchs à domicile',
    away: 'ses {{total}} derniers matchs à l’extérieur',
    meetings: 'ses {{total}} derniers matchs contre {{opponent}}',
  },
  trend: {
    won: {
      every: '{{team}} <win>a remporté</win> {{sample}}.',
      some: '{{team}} <win>a remporté</win> {{hits}} de {{sample}}.',
    },
    drawn: {
      every: '{{team}} <drawn>a fait match nul</drawn> lors de {{sample}}.',
      some: '{{team}} compte <drawn>{{hits}} nuls</drawn> sur {{sample}}.',
    },
    lost: {
      every: '{{team}} <loss>a perdu</loss> {{sample}}.',
      some: '{{team}} <loss>a perdu</loss> {{hits}} de {{sample}}.',
    },
    unbeaten: {
      every: '{{team}} <win>n’a perdu aucun</win> de {{sample}}.',
      some_one: '{{team}} n’a <loss>perdu</loss> qu’un seul de {{sample}}.',
      some_other: '{{team}} n’a <loss>perdu</loss> que {{count}} de {{sample}}.',
    },
    winless: {
      every: '{{team}} <loss>n’a remporté aucun</loss> de {{sample}}.',
      some_one: '{{team}} n’a <win>remporté</win> qu’un seul de {{sample}}.',
      some_other: '{{team}} n’a <win>remporté</win> que {{count}} de {{sample}}.',
    },
    scored: {
      every: '{{team}} <win>a marqué</win> lors de chacun de {{sample}}.',
      some: '{{team}} <win>a marqué</win> dans {{hits}} de {{sample}}.',
    },
    scoredTwice: {
      every: '{{team}} <win>a inscrit au moins deux buts</win> lors de chacun de {{sample}}.',
      some: '{{team}} <win>a inscrit au moins deux buts</win> dans {{hits}} de {{sample}}.',
    },
    failedToScore: {
      every: '{{team}} <loss>n’a pas marqué</loss> lors de {{sample}}.',
      some: '{{team}} <loss>n’a pas marqué</loss> dans {{hits}} de {{sample}}.',
    },
    conceded: {
      every: '{{team}} <loss>a encaissé au moins un but</loss> lors de chacun de {{sample}}.',
      some: '{{team}} <loss>a encaissé au moins un but</loss> dans {{hits}} de {{sample}}.',
    },
    concededTwice: {
      every: '{{team}} <loss>a encaissé au moins deux buts</loss> lors de chacun de {{sample}}.',
      some: '{{team}} <loss>a encaissé au moins deux buts</loss> dans {{hits}} de {{sample}}.',
    },
    cleanSheet: {
      every: '{{team}} <win>n’a encaissé aucun but</win> lors de {{sample}}.',
      some: '{{team}} <win>a gardé sa cage inviolée</win> dans {{hits}} de {{sample}}.',
    },
    bothScored: {
      every: '{{team}} a <win>marqué</win> et <loss>encaissé</loss> lors de chacun de {{sample}}.',
      some: '{{team}} a <win>marqué</win> et <loss>encaissé</loss> dans {{hits}} de {{sample}}.',
    },
    highScoring: {
      every: 'Du spectacle avec {{team}} : au moins trois buts dans chacun de {{sample}}.',
      some: 'Du spectacle avec {{team}} : au moins trois buts dans {{hits}} de {{sample}}.',
    },
    lowScoring: {
      every: 'Peu de buts avec {{team}} : deux au plus dans chacun de {{sample}}.',
      some: 'Peu de buts avec {{team}} : deux au plus dans {{hits}} de {{sample}}.',
    },
  },
  period: {
    early: 'dans le premier quart d’heure',
    late: 'après la 75e minute',
    beforeBreak: 'avant la pause',
    afterBreak: 'après la pause',
  },
  timing: {
    scored: {
      every: '{{team}} <win>a inscrit</win> ses {{total}} derniers buts {{period}}.',
      some: '{{team}} <win>a inscrit</win> {{hits}} de ses {{total}} derniers buts {{period}}.',
    },
    conceded: {
      every:
        'Les {{total}} derniers <loss>buts encaissés</loss> par {{team}} l’ont tous été {{period}}.',
      some: 'Sur les {{total}} derniers <loss>buts encaissés</loss> par {{team}}, {{hits}} l’ont été {{period}}.',
    },
  },
  record: {
    sentence: '{{team}} compte {{results}} sur {{sample}}, pour {{scored}} et {{conceded}}.',
    and: '{{first}} et {{last}}',
    won_one: '<win>1 victoire</win>',
    won_other: '<win>{{count}} victoires</win>',
    drawn_one: '<drawn>1 nul</drawn>',
    drawn_other: '<drawn>{{count}} nuls</drawn>',
    lost_one: '<loss>1 défaite</loss>',
    lost_other: '<loss>{{count}} défaites</loss>',
    scored_zero: 'zéro but marqué',
    scored_one: '<win>1 but marqué</win>',
    scored_other: '<win>{{count}} buts marqués</win>',
    conceded_zero: 'aucun encaissé',
    conceded_one: '<loss>1 encaissé</loss>',
    conceded_other: '<loss>{{count}} encaissés</loss>',
  },
  lastMeeting: {
    won: '{{team}} <win>a gagné {{score}}</win> lors de la dernière confrontation, en {{month}}.',
    drawn:
      'La dernière confrontation, en {{month}}, s’est soldée par un <drawn>nul {{score}}</drawn>.',
  },
};
