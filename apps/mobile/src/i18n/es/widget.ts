import type { Catalogue } from '../catalogue';

export const widget: Catalogue['widget'] = {
  title: 'Seguidos',
  asOf: 'Actualizado: {{time}}',
  stale: 'Sin actualizar: {{time}}',
  empty: 'Sigue un partido en la app para ver aquí su marcador.',
  locked: 'El widget es de Premium y VIP. Toca para ver los planes.',
  ended: 'Tu plan ha terminado o se ha renovado. Abre la app para comprobarlo.',
};
