import type { Catalogue } from '../catalogue';

export const filter: Catalogue['filter'] = {
  line: 'Línea',
  outcome: 'Resultado',
  notStarted: 'Solo sin empezar',
  empty: {
    all: {
      title: 'Hoy no hay partidos',
      hint: 'La clasificación vuelve con la próxima jornada.',
    },
    notStarted: {
      title: 'Todos los partidos de hoy han empezado',
      hint: 'Desactiva el interruptor para verlos.',
    },
  },
  method: 'Probabilidades del motor estadístico antes del partido, para 90 minutos.',
  locked: {
    title: 'Los partidos de hoy, por probabilidad',
    hint: 'Elige un resultado, como victoria local o más de 2,5 goles, y mira dónde es más probable. El Filtro es parte de VIP y no gasta análisis.',
  },
};
