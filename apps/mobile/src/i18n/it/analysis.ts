import type { Catalogue } from '../catalogue';

export const analysis: Catalogue['analysis'] = {
  analyse: 'Analizza',
  past: {
    title: 'Le tue analisi',
  },
  typed: {
    title: 'Inserisci una partita',
    detail: 'Analizza due squadre dai loro ultimi risultati',
  },
};
