import type { Catalogue } from '../catalogue';

export const analysis: Catalogue['analysis'] = {
  analyse: 'Analyser',
  past: {
    title: 'Vos analyses',
  },
  typed: {
    title: 'Saisir un match',
    detail: 'Analysez deux équipes d’après leurs derniers scores',
  },
};
