import type { Catalogue } from '../catalogue';

export const tracking: Catalogue['tracking'] = {
  track: {
    short: 'Segui',
    long: 'Segui {{home}} contro {{away}}',
  },
  untrack: {
    short: 'Non seguire',
    long: 'Non seguire più {{home}} contro {{away}}',
  },
  clearFinished: 'Rimuovi le concluse',
  places: 'Ne segui {{used}} su {{limit}}. Le partite concluse vengono rimosse dopo {{hours}} ore.',
  empty: {
    title: 'Non segui nessuna partita',
    hint: 'Tocca il segnalibro accanto a una partita per seguirne qui il risultato e vedere ogni gol.',
  },
  limit: {
    title: 'La lista delle seguite è piena',
    free: 'Con il piano Gratis segui {{free}} partite alla volta. Passa a Premium per seguirne {{paid}} o scegli quale sostituire.',
    paid: 'Puoi seguire {{paid}} partite alla volta. Scegli quale sostituire.',
  },
  goal: {
    title: 'GOOOL!',
    spoken: 'Gol! Segna {{club}}.',
  },
  correction: {
    title: 'Gol annullato',
    spoken: 'Gol annullato: {{club}}.',
  },
};
