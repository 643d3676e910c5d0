import type { Catalogue } from '../catalogue';

export const matches: Catalogue['matches'] = {
  sections: {
    matches: 'Jogos',
    tracked: 'Seguidos',
    leagues: 'Ligas',
  },
  filter: 'Filtro',
  versus: '{{home}} x {{away}}',
  search: {
    open: 'Buscar times',
    placeholder: 'Time',
    close: 'Fechar busca',
  },
  counts: {
    label: 'Jogos a mostrar',
    today: '{{total}} Hoje',
    soon: '{{total}} Em breve',
    live: '{{total}} Ao vivo',
  },
  empty: {
    today: {
      title: 'Nenhum jogo neste dia',
      hint: 'Tente outra data ou digite você mesmo um jogo.',
    },
    soon: {
      title: 'Nada começa na próxima hora',
      hint: 'Escolha Hoje para ver os jogos de mais tarde.',
    },
    live: {
      title: 'Nenhum jogo rolando agora',
      hint: 'Escolha Hoje para ver resultados e próximos jogos.',
    },
    search: {
      title: 'Esse time não aparece aqui',
      hint: 'Confira o nome ou tente outra data.',
    },
  },
  short: {
    minute: '{{minute}}′',
    unscheduled: '–:–',
    live: 'Ao vivo',
    ht: 'Int.',
    ft: 'Fim',
    aet: 'Prorr.',
    shootOut: 'Pên.',
    postponed: 'Adiado',
    cancelled: 'Canc.',
  },
  long: {
    minute: 'Minuto {{minute}}',
    unscheduled: 'Horário a definir',
    live: 'Ao vivo',
    ht: 'Intervalo',
    ft: 'Encerrado',
    aet: 'Após a prorrogação',
    shootOut: 'Após os pênaltis',
    postponed: 'Adiado',
    cancelled: 'Cancelado',
  },
};
