import type { Catalogue } from '../catalogue';

export const insights: Catalogue['insights'] = {
  title: 'Destaques',
  standouts: 'O que chama a atenção',
  order: 'Do mais incomum ao menos',
  background: 'Momento e retrospecto',
  basis:
    'Com base nos jogos que temos antes do apito inicial: um ano de desempenho e dez de confrontos.',
  empty: {
    title: 'Há poucos jogos anteriores',
    hint: 'As notas aparecem quando estes times tiverem disputado alguns jogos.',
  },
  colours: {
    title: 'Comentários coloridos com o VIP',
    detail: 'Vitórias, empates e derrotas num relance',
  },
  sample: {
    all: 'últimos {{total}} jogos',
    home: 'últimos {{total}} jogos em casa',
    away: 'últimos {{total}} jogos fora de casa',
    meetings: 'últimos {{total}} confrontos contra {{opponent}}',
  },
  trend: {
    won: {
      every: '{{team}} <win>venceu</win> os {{sample}}.',
      some: '{{team}} <win>venceu</win> {{hits}} dos {{sample}}.',
    },
    drawn: {
      every: '{{team}} <drawn>empatou</drawn> os {{sample}}.',
      some: '{{team}} <drawn>empatou</drawn> {{hits}} dos {{sample}}.',
    },
    lost: {
      every: '{{team}} <loss>perdeu</loss> os {{sample}}.',
      some: '{{team}} <loss>perdeu</loss> {{hits}} dos {{sample}}.',
    },
    unbeaten: {
      every: '{{team}} <win>não perdeu nenhum</win> dos {{sample}}.',
      some_one: '{{team}} <loss>perdeu</loss> só um dos {{sample}}.',
      some_other: '{{team}} <loss>perdeu</loss> só {{count}} dos {{sample}}.',
    },
    winless: {
      every: '{{team}} <loss>não venceu nenhum</loss> dos {{sample}}.',
      some_one: '{{team}} <win>venceu</win> só um dos {{sample}}.',
      some_other: '{{team}} <win>venceu</win> só {{count}} dos {{sample}}.',
    },
    scored: {
      every: '{{team}} <win>balançou a rede</win> em todos os {{sample}}.',
      some: '{{team}} <win>balançou a rede</win> em {{hits}} dos {{sample}}.',
    },
    scoredTwice: {
      every: '{{team}} <win>marcou pelo menos dois gols</win> em cada um dos {{sample}}.',
      some: '{{team}} <win>marcou pelo menos dois gols</win> em {{hits}} dos {{sample}}.',
    },
    failedToScore: {
      every: '{{team}} <loss>passou em branco</loss> nos {{sample}}.',
      some: '{{team}} <loss>passou em branco</loss> em {{hits}} dos {{sample}}.',
    },
    conceded: {
      every: '{{team}} <loss>sofreu gol</loss> em todos os {{sample}}.',
      some: '{{team}} <loss>sofreu gol</loss> em {{hits}} dos {{sample}}.',
    },
    concededTwice: {
      every: '{{team}} <loss>sofreu pelo menos dois gols</loss> em cada um dos {{sample}}.',
      some: '{{team}} <loss>sofreu pelo menos dois gols</loss> em {{hits}} dos {{sample}}.',
    },
    cleanSheet: {
      every: '{{team}} <win>não sofreu gol</win> nos {{sample}}.',
      some: '{{team}} <win>não sofreu gol</win> em {{hits}} dos {{sample}}.',
    },
    bothScored: {
      every: '{{team}} <win>marcou</win> e <loss>sofreu gol</loss> em todos os {{sample}}.',
      some: '{{team}} <win>marcou</win> e <loss>sofreu gol</loss> em {{hits}} dos {{sample}}.',
    },
    highScoring: {
      every:
        '{{team}} vem de jogos movimentados: saíram três gols ou mais em cada um dos {{sample}}.',
      some: '{{team}} vem de jogos movimentados: saíram três gols ou mais em {{hits}} dos {{sample}}.',
    },
    lowScoring: {
      every:
        '{{team}} vem de placares magros: saíram no máximo dois gols em cada um dos {{sample}}.',
      some: '{{team}} vem de placares magros: saíram no máximo dois gols em {{hits}} dos {{sample}}.',
    },
  },
  period: {
    early: 'nos primeiros 15 minutos',
    late: 'depois dos 30 do segundo tempo',
    beforeBreak: 'no primeiro tempo',
    afterBreak: 'depois do intervalo',
  },
  timing: {
    scored: {
      every: '{{team}} <win>marcou</win> todos os seus últimos {{total}} gols {{period}}.',
      some: '{{team}} <win>marcou</win> {{hits}} dos seus últimos {{total}} gols {{period}}.',
    },
    conceded: {
      every: 'Os últimos {{total}} gols que {{team}} <loss>sofreu</loss> saíram todos {{period}}.',
      some: 'Dos últimos {{total}} gols que {{team}} <loss>sofreu</loss>, {{hits}} saíram {{period}}.',
    },
  },
  record: {
    sentence: '{{team}} soma {{results}} nos {{sample}}, com {{scored}} e {{conceded}}.',
    and: '{{first}} e {{last}}',
    won_one: '<win>1 vitória</win>',
    won_other: '<win>{{count}} vitórias</win>',
    drawn_one: '<drawn>1 empate</drawn>',
    drawn_other: '<drawn>{{count}} empates</drawn>',
    lost_one: '<loss>1 derrota</loss>',
    lost_other: '<loss>{{count}} derrotas</loss>',
    scored_zero: 'nenhum gol marcado',
    scored_one: '<win>1 gol marcado</win>',
    scored_other: '<win>{{count}} gols marcados</win>',
    conceded_zero: 'nenhum sofrido',
    conceded_one: '<loss>1 sofrido</loss>',
    conceded_other: '<loss>{{count}} sofridos</loss>',
  },
  lastMeeting: {
    won: '{{team}} <win>venceu por {{score}}</win> o último confronto entre os dois, em {{month}}.',
    drawn:
      'O último confronto entre os dois, em {{month}}, terminou <drawn>empatado em {{score}}</drawn>.',
  },
};
