import type { Catalogue } from '../catalogue';

export const filter: Catalogue['filter'] = {
  line: 'Soglia',
  outcome: 'Esito',
  notStarted: 'Solo non iniziate',
  empty: {
    all: {
      title: 'Oggi nessuna partita',
      hint: 'La classifica torna con le prossime partite.',
    },
    notStarted: {
      title: 'Tutte le partite di oggi sono iniziate',
      hint: 'Disattiva l’opzione per vederle.',
    },
  },
  method: 'Probabilità del motore statistico prima del calcio d’inizio, sui 90 minuti.',
  locked: {
    title: 'Le partite di oggi, in ordine di probabilità',
    hint: 'Scegli un esito, come la vittoria in casa o più di 2,5 gol, e scopri dove è più probabile. Il Filtro fa parte di VIP e non consuma analisi.',
  },
};
