import type { Catalogue } from '../catalogue';

export const insights: Catalogue['insights'] = {
  title: 'Claves',
  standouts: 'Lo más llamativo',
  order: 'Primero lo más insólito',
  background: 'Forma y precedentes',
  basis:
    'Según los partidos que tenemos anteriores al inicio: un año de forma y diez de enfrentamientos.',
  empty: {
    title: 'Hay muy pocos partidos anteriores',
    hint: 'Las notas aparecerán cuando estos equipos hayan jugado algunos partidos.',
  },
  colours: {
    title: 'Comentarios en color con VIP',
    detail: 'Victorias, empates y derrotas de un vistazo',
  },
  sample: {
    all: 'últimos {{total}} partidos',
    home: 'últimos {{total}} partidos en casa',
    away: 'últimos {{total}} partidos a domicilio',
    meetings: 'últimos {{total}} duelos ante {{opponent}}',
  },
  trend: {
    won: {
      every: '{{team}} <win>ha ganado</win> sus {{sample}}.',
      some: '{{team}} <win>ha ganado</win> {{hits}} de sus {{sample}}.',
    },
    drawn: {
      every: '{{team}} <drawn>ha empatado</drawn> sus {{sample}}.',
      some: '{{team}} <drawn>ha empatado</drawn> {{hits}} de sus {{sample}}.',
    },
    lost: {
      every: '{{team}} <loss>ha perdido</loss> sus {{sample}}.',
      some: '{{team}} <loss>ha perdido</loss> {{hits}} de sus {{sample}}.',
    },
    unbeaten: {
      every: '{{team}} <win>no conoce la derrota</win> en sus {{sample}}.',
      some_one: '{{team}} solo <loss>ha perdido</loss> uno de sus {{sample}}.',
      some_other: '{{team}} solo <loss>ha perdido</loss> {{count}} de sus {{sample}}.',
    },
    winless: {
      every: '{{team}} <loss>no conoce la victoria</loss> en sus {{sample}}.',
      some_one: '{{team}} solo <win>ha ganado</win> uno de sus {{sample}}.',
      some_other: '{{team}} solo <win>ha ganado</win> {{count}} de sus {{sample}}.',
    },
    scored: {
      every: '{{team}} <win>ha marcado</win> en cada uno de sus {{sample}}.',
      some: '{{team}} <win>ha marcado</win> en {{hits}} de sus {{sample}}.',
    },
    scoredTwice: {
      every: '{{team}} <win>ha marcado al menos dos goles</win> en cada uno de sus {{sample}}.',
      some: '{{team}} <win>ha marcado al menos dos goles</win> en {{hits}} de sus {{sample}}.',
    },
    failedToScore: {
      every: '{{team}} <loss>no ha marcado</loss> en sus {{sample}}.',
      some: '{{team}} <loss>se ha quedado sin marcar</loss> en {{hits}} de sus {{sample}}.',
    },
    conceded: {
      every: '{{team}} <loss>ha encajado</loss> en cada uno de sus {{sample}}.',
      some: '{{team}} <loss>ha encajado</loss> en {{hits}} de sus {{sample}}.',
    },
    concededTwice: {
      every: '{{team}} <loss>ha encajado al menos dos goles</loss> en cada uno de sus {{sample}}.',
      some: '{{team}} <loss>ha encajado al menos dos goles</loss> en {{hits}} de sus {{sample}}.',
    },
    cleanSheet: {
      every: '{{team}} <win>ha dejado la portería a cero</win> en sus {{sample}}.',
      some: '{{team}} <win>ha dejado la portería a cero</win> en {{hits}} de sus {{sample}}.',
    },
    bothScored: {
      every:
        '{{team}} ha <win>marcado</win> y <loss>encajado</loss> en cada uno de sus {{sample}}.',
      some: '{{team}} ha <win>marcado</win> y <loss>encajado</loss> en {{hits}} de sus {{sample}}.',
    },
    highScoring: {
      every: '{{team}} ha visto tres goles o más en cada uno de sus {{sample}}.',
      some: '{{team}} ha visto tres goles o más en {{hits}} de sus {{sample}}.',
    },
    lowScoring: {
      every: '{{team}} no ha visto más de dos goles en ninguno de sus {{sample}}.',
      some: '{{team}} ha visto dos goles o menos en {{hits}} de sus {{sample}}.',
    },
  },
  period: {
    early: 'en el primer cuarto de hora',
    late: 'después del minuto 75',
    beforeBreak: 'antes del descanso',
    afterBreak: 'tras el descanso',
  },
  timing: {
    scored: {
      every: '{{team}} <win>ha marcado</win> sus últimos {{total}} goles {{period}}.',
      some: '{{team}} <win>ha marcado</win> {{hits}} de sus últimos {{total}} goles {{period}}.',
    },
    conceded: {
      every:
        'Los últimos {{total}} goles que <loss>ha encajado</loss> {{team}} llegaron {{period}}.',
      some: 'De los últimos {{total}} goles que <loss>ha encajado</loss> {{team}}, {{hits}} llegaron {{period}}.',
    },
  },
  record: {
    sentence: '{{team}} suma {{results}} en sus {{sample}}, con {{scored}} y {{conceded}}.',
    and: '{{first}} y {{last}}',
    won_one: '<win>1 victoria</win>',
    won_other: '<win>{{count}} victorias</win>',
    drawn_one: '<drawn>1 empate</drawn>',
    drawn_other: '<drawn>{{count}} empates</drawn>',
    lost_one: '<loss>1 derrota</loss>',
    lost_other: '<loss>{{count}} derrotas</loss>',
    scored_zero: 'cero goles a favor',
    scored_one: '<win>1 gol a favor</win>',
    scored_other: '<win>{{count}} goles a favor</win>',
    conceded_zero: 'ninguno en contra',
    conceded_one: '<loss>1 en contra</loss>',
    conceded_other: '<loss>{{count}} en contra</loss>',
  },
  lastMeeting: {
    won: '{{team}} <win>ganó {{score}}</win> el último duelo entre ambos, en {{month}}.',
    drawn: 'El último duelo entre ambos, en {{month}}, acabó en <drawn>empate {{score}}</drawn>.',
  },
};
