import type { Catalogue } from '../catalogue';

export const filter: Catalogue['filter'] = {
  line: 'Seuil',
  outcome: 'Issue',
  notStarted: 'Matchs à venir seulement',
  empty: {
    all: {
      title: 'Aucun match aujourd’hui',
      hint: 'Le classement revient avec les prochains matchs.',
    },
    notStarted: {
      title: 'Tous les matchs du jour ont commencé',
      hint: 'Désactivez l’option pour les voir.',
    },
  },
  method: 'Probabilités du moteur statistique avant le coup d’envoi, sur 90 minutes.',
  locked: {
    title: 'Les matchs du jour, classés par probabilité',
    hint: 'Choisissez une issue, comme une victoire à domicile ou plus de 2,5 buts, et voyez où elle est la plus probable. Le Filtre fait partie de VIP et ne consomme aucune analyse.',
  },
};
