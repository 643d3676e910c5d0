import type { Catalogue } from '../catalogue';

export const matches: Catalogue['matches'] = {
  sections: {
    matches: 'Partite',
    tracked: 'Seguite',
    leagues: 'Tornei',
  },
  filter: 'Filtro',
  versus: '{{home}} contro {{away}}',
  search: {
    open: 'Cerca squadre',
    placeholder: 'Squadra',
    close: 'Chiudi la ricerca',
  },
  counts: {
    label: 'Partite da mostrare',
    today: '{{total}} Oggi',
    soon: '{{total}} A breve',
    live: '{{total}} In corso',
  },
  empty: {
    today: {
      title: 'Nessuna partita in questo giorno',
      hint: 'Prova un’altra data o inserisci tu una partita.',
    },
    soon: {
      title: 'Nessuna partita nella prossima ora',
      hint: 'Scegli Oggi per vedere le partite successive.',
    },
    live: {
      title: 'Nessuna partita in corso',
      hint: 'Scegli Oggi per vedere risultati e prossime partite.',
    },
    search: {
      title: 'Questa squadra non compare qui',
      hint: 'Controlla il nome o prova un’altra data.',
    },
  },
  short: {
    minute: '{{minute}}′',
    unscheduled: '–:–',
    live: 'Live',
    ht: 'Int.',
    ft: 'Fin.',
    aet: 'd.t.s.',
    shootOut: 'Rig.',
    postponed: 'Rinv.',
    cancelled: 'Ann.',
  },
  long: {
    minute: 'Minuto {{minute}}',
    unscheduled: 'Orario da definire',
    live: 'In corso',
    ht: 'Intervallo',
    ft: 'Finale',
    aet: 'Dopo i supplementari',
    shootOut: 'Dopo i rigori',
    postponed: 'Rinviata',
    cancelled: 'Annullata',
  },
};
