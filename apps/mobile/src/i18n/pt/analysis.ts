import type { Catalogue } from '../catalogue';

export const analysis: Catalogue['analysis'] = {
  analyse: 'Analisar',
  past: {
    title: 'Suas análises',
  },
  typed: {
    title: 'Digitar um jogo',
    detail: 'Analise dois times pelos placares recentes',
  },
};
