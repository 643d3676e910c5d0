import type { Catalogue } from '../catalogue';

export const record: Catalogue['record'] = {
  title: 'Balance',
  link: {
    title: 'Balance de ayer',
    tally: '{{market}}: {{tally}}',
    hint: 'Todas las predicciones, también los fallos',
  },
  yesterday: 'Ayer',
  day: 'Día',
  history: 'Historial',
  market: 'Mercado',
  hits_one: '{{total}} acierto',
  hits_other: '{{total}} aciertos',
  misses_one: '{{total}} fallo',
  misses_other: '{{total}} fallos',
  inMatches_one: '{{hits}} en {{total}} partido',
  inMatches_other: '{{hits}} en {{total}} partidos',
  baseline: 'Eligiendo siempre «{{outcome}}»: {{share}}',
  said: 'Dijimos: {{outcome}} · {{chance}}',
  happened: 'Ocurrió: {{outcome}}',
  settled: {
    hit: 'Acierto',
    miss: 'Fallo',
    void: 'Anulada',
    pending: 'Pendiente',
  },
  why: {
    void: 'No se jugó según lo previsto o falta el marcador',
    pending: 'A la espera del marcador',
  },
  sample: 'Ligas de ejemplo. Estos partidos son inventados y no dicen nada de los reales.',
  method:
    'Cada predicción queda fijada al empezar el partido y se juzga con el marcador de los 90 minutos. Las anuladas no cuentan.',
  emptyDay: {
    title: 'No hay predicciones de este día',
    hint: 'Aquí solo aparecen los partidos que predijimos antes de empezar.',
    action: 'Ver días anteriores',
  },
  emptyRange: {
    title: 'No se resolvió nada en este periodo',
    hint: 'Prueba un periodo más largo o vuelve tras los próximos partidos.',
  },
  range: {
    title: 'Periodo',
    last: 'Últimos {{days}} días',
    choose: 'Otras fechas',
    from: 'Primer día',
    to: 'Último día',
  },
  accuracy: {
    summary: 'Acierto diario: mínimo {{lowest}}, máximo {{highest}}.',
    hint: 'Nuestro acierto de cada día. La línea discontinua es elegir siempre el resultado más común.',
    days: 'Día a día',
  },
  bands: {
    title: 'Lo dicho frente a lo ocurrido',
    said: 'La probabilidad que dimos',
    happened: 'Cuántas veces ocurrió',
    band: 'Cuando dijimos cerca del {{said}}, ocurrió el {{happened}} de las veces.',
    hint: 'Cuanto más cerca está un punto de la línea discontinua, más justas fueron nuestras probabilidades. Los puntos grandes reúnen más estimaciones.',
  },
};
