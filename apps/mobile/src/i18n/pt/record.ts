import type { Catalogue } from '../catalogue';

export const record: Catalogue['record'] = {
  title: 'Balanço',
  link: {
    title: 'Balanço de ontem',
    tally: '{{market}}: {{tally}}',
    hint: 'Todas as previsões, inclusive os erros',
  },
  yesterday: 'Ontem',
  day: 'Dia',
  history: 'Histórico',
  market: 'Mercado',
  hits_one: '{{total}} acerto',
  hits_other: '{{total}} acertos',
  misses_one: '{{total}} erro',
  misses_other: '{{total}} erros',
  inMatches_one: '{{hits}} em {{total}} jogo',
  inMatches_other: '{{hits}} em {{total}} jogos',
  baseline: 'Escolhendo sempre “{{outcome}}”: {{share}}',
  said: 'Dissemos: {{outcome}} · {{chance}}',
  happened: 'Aconteceu: {{outcome}}',
  settled: {
    hit: 'Acerto',
    miss: 'Erro',
    void: 'Anulada',
    pending: 'Pendente',
  },
  why: {
    void: 'Não foi disputado como previsto ou falta o placar',
    pending: 'Aguardando o placar',
  },
  sample: 'Ligas de exemplo. Estes jogos são inventados e não dizem nada sobre os reais.',
  method:
    'Cada previsão é fixada no início do jogo e avaliada pelo placar dos 90 minutos. As anuladas não contam.',
  emptyDay: {
    title: 'Nenhuma previsão para este dia',
    hint: 'Aqui só aparecem os jogos que previmos antes do início.',
    action: 'Ver dias anteriores',
  },
  emptyRange: {
    title: 'Nada foi avaliado neste período',
    hint: 'Tente um período maior ou volte depois dos próximos jogos.',
  },
  range: {
    title: 'Período',
    last: 'Últimos {{days}} dias',
    choose: 'Outras datas',
    from: 'Primeiro dia',
    to: 'Último dia',
  },
  accuracy: {
    summary: 'Acerto diário: mínimo de {{lowest}}, máximo de {{highest}}.',
    hint: 'Nosso acerto a cada dia. A linha tracejada é escolher sempre o resultado mais comum.',
    days: 'Dia a dia',
  },
  bands: {
    title: 'O previsto e o ocorrido',
    said: 'A chance que demos',
    happened: 'Com que frequência aconteceu',
    band: 'Quando dissemos cerca de {{said}}, aconteceu em {{happened}} das vezes.',
    hint: 'Quanto mais perto da linha tracejada, mais justas foram as nossas chances. Pontos maiores reúnem mais estimativas.',
  },
};
