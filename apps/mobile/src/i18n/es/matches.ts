import type { Catalogue } from '../catalogue';

export const matches: Catalogue['matches'] = {
  sections: {
    matches: 'Partidos',
    tracked: 'Seguidos',
    leagues: 'Ligas',
  },
  filter: 'Filtro',
  versus: '{{home}} contra {{away}}',
  search: {
    open: 'Buscar equipos',
    placeholder: 'Equipo',
    close: 'Cerrar búsqueda',
  },
  counts: {
    label: 'Partidos que mostrar',
    today: '{{total}} Hoy',
    soon: '{{total}} Pronto',
    live: '{{total}} En juego',
  },
  empty: {
    today: {
      title: 'No hay partidos este día',
      hint: 'Prueba otra fecha o introduce tú un partido.',
    },
    soon: {
      title: 'No empieza nada en la próxima hora',
      hint: 'Elige Hoy para ver los partidos de más tarde.',
    },
    live: {
      title: 'No hay partidos en juego ahora',
      hint: 'Elige Hoy para ver resultados y próximos partidos.',
    },
    search: {
      title: 'Aquí no aparece ese equipo',
      hint: 'Revisa el nombre o prueba otra fecha.',
    },
  },
  short: {
    minute: '{{minute}}′',
    unscheduled: '–:–',
    live: 'En vivo',
    ht: 'Desc.',
    ft: 'Fin',
    aet: 'Prórr.',
    shootOut: 'Pen.',
    postponed: 'Aplaz.',
    cancelled: 'Canc.',
  },
  long: {
    minute: 'Minuto {{minute}}',
    unscheduled: 'Hora por confirmar',
    live: 'En juego',
    ht: 'Descanso',
    ft: 'Final',
    aet: 'Tras la prórroga',
    shootOut: 'Tras los penaltis',
    postponed: 'Aplazado',
    cancelled: 'Cancelado',
  },
};
