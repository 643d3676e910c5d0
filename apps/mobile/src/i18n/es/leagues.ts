import type { Catalogue } from '../catalogue';

export const leagues: Catalogue['leagues'] = {
  title: 'Liga',
  search: 'Buscar ligas o países',
  searchPlaceholder: 'Liga o país',
  starred: 'Favoritas',
  all: 'Todas las ligas',
  starHint: 'Marca una liga para ver primero sus partidos',
  star: 'Favorita: {{league}}, {{country}}',
  empty: {
    search: {
      title: 'No se encontró esa liga',
      hint: 'Revisa cómo se escribe o busca por país.',
    },
    list: {
      title: 'Aún no hay ligas',
      hint: 'Aparecerán aquí con sus primeros partidos.',
    },
    table: {
      title: 'Esta competición no tiene clasificación',
      hint: 'Las eliminatorias no la tienen. La de una liga aparece con sus primeros partidos.',
    },
    scorers: {
      title: 'No hay goleadores de esta competición',
      hint: 'Vuelve tras la próxima jornada. No todas las ligas informan de sus goleadores.',
    },
  },
  views: {
    table: 'Clasificación',
    scorers: 'Goleadores',
  },
  season: 'Temporada {{years}}',
  group: 'Grupo {{name}}',
  computed:
    'Calculada con los resultados que tenemos. No incluye sanciones de puntos ni los desempates propios de la liga.',
  short: {
    played: 'PJ',
    won: 'G',
    drawn: 'E',
    lost: 'P',
    difference: 'DG',
    points: 'Pts',
    form: 'Último primero',
    appearances: 'PJ',
    goals: 'Goles',
    assists: 'Asis',
  },
  long: {
    played: 'Partidos jugados',
    won: 'Victorias',
    drawn: 'Empates',
    lost: 'Derrotas',
    difference: 'Diferencia de goles',
    points: 'Puntos',
    form: 'Racha',
    appearances: 'Partidos',
    goals: 'Goles',
    assists: 'Asistencias',
  },
  result: {
    win: 'Victoria',
    draw: 'Empate',
    loss: 'Derrota',
  },
};
