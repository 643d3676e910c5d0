import type { Catalogue } from '../catalogue';

export const analysis: Catalogue['analysis'] = {
  analyse: 'Analizar',
  past: {
    title: 'Tus análisis',
  },
  typed: {
    title: 'Introducir un partido',
    detail: 'Analiza dos equipos a partir de sus últimos resultados',
  },
};
