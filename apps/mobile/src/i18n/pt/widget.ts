import type { Catalogue } from '../catalogue';

export const widget: Catalogue['widget'] = {
  title: 'Seguidos',
  asOf: 'Atualizado: {{time}}',
  stale: 'Desatualizado: {{time}}',
  empty: 'Siga um jogo no app para ver o placar aqui.',
  locked: 'O widget faz parte do Premium e do VIP. Toque para ver os planos.',
  ended: 'Seu plano terminou ou foi renovado. Abra o app para conferir.',
};
