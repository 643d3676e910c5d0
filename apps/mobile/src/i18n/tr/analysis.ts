import type { Catalogue } from '../catalogue';

export const analysis: Catalogue['analysis'] = {
  analyse: 'Analiz et',
  past: {
    title: 'Analizlerin',
  },
  typed: {
    title: 'Maçı kendin gir',
    detail: 'İki takımı son skorlarına göre analiz et',
  },
};
