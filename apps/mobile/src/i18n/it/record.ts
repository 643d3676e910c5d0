import type { Catalogue } from '../catalogue';

export const record: Catalogue['record'] = {
  title: 'Bilancio',
  link: {
    title: 'Il bilancio di ieri',
    tally: '{{market}}: {{tally}}',
    hint: 'Tutte le previsioni, errori compresi',
  },
  yesterday: 'Ieri',
  day: 'Giorno',
  history: 'Storico',
  market: 'Mercato',
  hits_one: '{{total}} centrata',
  hits_other: '{{total}} centrate',
  misses_one: '{{total}} sbagliata',
  misses_other: '{{total}} sbagliate',
  inMatches_one: '{{hits}} su {{total}} partita',
  inMatches_other: '{{hits}} su {{total}} partite',
  baseline: 'Scegliendo sempre «{{outcome}}»: {{share}}',
  said: 'Previsto: {{outcome}} · {{chance}}',
  happened: 'Accaduto: {{outcome}}',
  settled: {
    hit: 'Centrata',
    miss: 'Sbagliata',
    void: 'Annullata',
    pending: 'In attesa',
  },
  why: {
    void: 'Non giocata come previsto, o senza punteggio',
    pending: 'Punteggio non ancora disponibile',
  },
  sample: 'Campionati di esempio. Queste partite sono inventate e non dicono nulla su quelle vere.',
  method:
    'Ogni previsione è bloccata al calcio d’inizio e giudicata sul punteggio dei 90 minuti. Quelle annullate non contano.',
  emptyDay: {
    title: 'Nessuna previsione per questo giorno',
    hint: 'Qui compaiono solo le partite previste prima del calcio d’inizio.',
    action: 'Vedi i giorni precedenti',
  },
  emptyRange: {
    title: 'Nessuna previsione giudicata in questo periodo',
    hint: 'Prova un periodo più lungo o torna dopo le prossime partite.',
  },
  range: {
    title: 'Periodo',
    last: 'Ultimi {{days}} giorni',
    choose: 'Altre date',
    from: 'Primo giorno',
    to: 'Ultimo giorno',
  },
  accuracy: {
    summary: 'Precisione giornaliera: minima {{lowest}}, massima {{highest}}.',
    hint: 'La nostra precisione di ogni giorno. La linea tratteggiata è scegliere sempre l’esito più comune.',
    days: 'Giorno per giorno',
  },
  bands: {
    title: 'Previsto e accaduto',
    said: 'La probabilità indicata',
    happened: 'Quanto spesso è accaduto',
    band: 'Quando abbiamo detto circa {{said}}, la frequenza reale è stata {{happened}}.',
    hint: 'Più un punto è vicino alla linea tratteggiata, più le nostre probabilità erano giuste. I punti grandi raccolgono più stime.',
  },
};
