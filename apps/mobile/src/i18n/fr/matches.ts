import type { Catalogue } from '../catalogue';

export const matches: Catalogue['matches'] = {
  sections: {
    matches: 'Matchs',
    tracked: 'Suivis',
    leagues: 'Ligues',
  },
  filter: 'Filtre',
  versus: '{{home}} contre {{away}}',
  search: {
    open: 'Chercher une équipe',
    placeholder: 'Équipe',
    close: 'Fermer la recherche',
  },
  counts: {
    label: 'Matchs à afficher',
    today: '{{total}} Aujourd’hui',
    soon: '{{total}} Bientôt',
    live: '{{total}} Direct',
  },
  empty: {
    today: {
      title: 'Aucun match ce jour-là',
      hint: 'Essayez une autre date ou saisissez un match vous-même.',
    },
    soon: {
      title: 'Aucun coup d’envoi dans l’heure',
      hint: 'Choisissez Aujourd’hui pour voir les matchs à venir.',
    },
    live: {
      title: 'Aucun match en cours',
      hint: 'Choisissez Aujourd’hui pour voir les résultats et les matchs à venir.',
    },
    search: {
      title: 'Cette équipe n’apparaît pas ici',
      hint: 'Vérifiez l’orthographe ou essayez une autre date.',
    },
  },
  short: {
    minute: '{{minute}}′',
    unscheduled: '–:–',
    live: 'Direct',
    ht: 'MT',
    ft: 'Fin',
    aet: 'a.p.',
    shootOut: 't.a.b.',
    postponed: 'Rep.',
    cancelled: 'Annulé',
  },
  long: {
    minute: 'Minute {{minute}}',
    unscheduled: 'Horaire à confirmer',
    live: 'En direct',
    ht: 'Mi-temps',
    ft: 'Terminé',
    aet: 'Après prolongation',
    shootOut: 'Après tirs au but',
    postponed: 'Reporté',
    cancelled: 'Annulé',
  },
};
