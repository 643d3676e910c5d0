import type { Catalogue } from '../catalogue';

export const tracking: Catalogue['tracking'] = {
  track: {
    short: 'Seguir',
    long: 'Seguir {{home}} x {{away}}',
  },
  untrack: {
    short: 'Não seguir',
    long: 'Deixar de seguir {{home}} x {{away}}',
  },
  clearFinished: 'Remover encerrados',
  places: 'Seguindo {{used}} de {{limit}}. Jogos encerrados saem após {{hours}} horas.',
  empty: {
    title: 'Você não segue nenhum jogo',
    hint: 'Toque no marcador ao lado de um jogo para acompanhar o placar aqui e ver cada gol.',
  },
  limit: {
    title: 'Sua lista de seguidos está cheia',
    free: 'O plano Grátis segue {{free}} jogos por vez. Assine o Premium para seguir {{paid}} ou escolha qual substituir.',
    paid: 'Você pode seguir {{paid}} jogos por vez. Escolha qual substituir.',
  },
  goal: {
    title: 'GOOOL!',
    spoken: 'Gol! {{club}} marca.',
  },
  correction: {
    title: 'Gol anulado',
    spoken: 'Gol anulado: {{club}}.',
  },
};
