import type { Catalogue } from '../catalogue';

export const leagues: Catalogue['leagues'] = {
  title: 'Torneo',
  search: 'Cerca tornei o paesi',
  searchPlaceholder: 'Torneo o paese',
  starred: 'Preferiti',
  all: 'Tutti i tornei',
  starHint: 'Le partite dei preferiti compaiono per prime',
  star: 'Preferito: {{league}}, {{country}}',
  empty: {
    search: {
      title: 'Nessun torneo trovato',
      hint: 'Controlla il nome o cerca per paese.',
    },
    list: {
      title: 'Ancora nessun campionato',
      hint: 'Compariranno qui con le prime partite.',
    },
    table: {
      title: 'Nessuna classifica per questa competizione',
      hint: 'I turni a eliminazione diretta non ne hanno. Quella di un campionato arriva con le prime partite.',
    },
    scorers: {
      title: 'Nessuna classifica marcatori',
      hint: 'Riprova dopo la prossima giornata. Non tutti i campionati comunicano i marcatori.',
    },
  },
  views: {
    table: 'Classifica',
    scorers: 'Marcatori',
  },
  season: 'Stagione {{years}}',
  group: 'Girone {{name}}',
  computed:
    'Calcolata dai risultati che abbiamo. Non include penalizzazioni né i criteri di parità del campionato.',
  short: {
    played: 'G',
    won: 'V',
    drawn: 'N',
    lost: 'P',
    difference: 'DR',
    points: 'Pt',
    form: 'Dall’ultima',
    appearances: 'Pres',
    goals: 'Gol',
    assists: 'Ass',
  },
  long: {
    played: 'Partite giocate',
    won: 'Vittorie',
    drawn: 'Pareggi',
    lost: 'Sconfitte',
    difference: 'Differenza reti',
    points: 'Punti',
    form: 'Forma',
    appearances: 'Presenze',
    goals: 'Gol',
    assists: 'Assist',
  },
  result: {
    win: 'Vittoria',
    draw: 'Pareggio',
    loss: 'Sconfitta',
  },
};
