import type { Catalogue } from '../catalogue';

export const tracking: Catalogue['tracking'] = {
  track: {
    short: 'Seguir',
    long: 'Seguir {{home}} contra {{away}}',
  },
  untrack: {
    short: 'No seguir',
    long: 'Dejar de seguir {{home}} contra {{away}}',
  },
  clearFinished: 'Quitar finalizados',
  places: 'Sigues {{used}} de {{limit}}. Los partidos finalizados se quitan a las {{hours}} horas.',
  empty: {
    title: 'No sigues ningún partido',
    hint: 'Toca el icono junto a un partido para seguir aquí su marcador y ver cada gol.',
  },
  limit: {
    title: 'Tu lista de seguidos está llena',
    free: 'El plan Gratis sigue {{free}} partidos a la vez. Pásate a Premium para seguir {{paid}} o elige cuál sustituir.',
    paid: 'Puedes seguir {{paid}} partidos a la vez. Elige cuál sustituir.',
  },
  goal: {
    title: '¡GOOOL!',
    spoken: '¡Gol! Marca {{club}}.',
  },
  correction: {
    title: 'Gol anulado',
    spoken: 'Gol anulado: {{club}}.',
  },
};
