import type { Catalogue } from '../catalogue';

export const leagues: Catalogue['leagues'] = {
  title: 'Ligue',
  search: 'Rechercher une ligue ou un pays',
  searchPlaceholder: 'Ligue ou pays',
  starred: 'Favoris',
  all: 'Toutes les ligues',
  starHint: 'Les matchs de vos favoris s’affichent en premier',
  star: 'Favori : {{league}}, {{country}}',
  empty: {
    search: {
      title: 'Aucune ligue trouvée',
      hint: 'Vérifiez l’orthographe ou cherchez par pays.',
    },
    list: {
      title: 'Pas encore de ligues',
      hint: 'Elles apparaîtront ici avec leurs premiers matchs.',
    },
    table: {
      title: 'Pas de classement pour cette compétition',
      hint: 'Les tours à élimination directe n’en ont pas. Celui d’un championnat arrive avec ses premiers matchs.',
    },
    scorers: {
      title: 'Pas de classement des buteurs',
      hint: 'Revenez après la prochaine journée. Toutes les ligues ne publient pas leurs buteurs.',
    },
  },
  views: {
    table: 'Classement',
    scorers: 'Buteurs',
  },
  season: 'Saison {{years}}',
  group: 'Groupe {{name}}',
  computed:
    'Calculé d’après les résultats dont nous disposons, sans les retraits de points ni les règles de départage de la ligue.',
  short: {
    played: 'J',
    won: 'V',
    drawn: 'N',
    lost: 'D',
    difference: 'Diff',
    points: 'Pts',
    form: 'Récent d’abord',
    appearances: 'MJ',
    goals: 'Buts',
    assists: 'PD',
  },
  long: {
    played: 'Matchs joués',
    won: 'Victoires',
    drawn: 'Nuls',
    lost: 'Défaites',
    difference: 'Différence de buts',
    points: 'Points',
    form: 'Forme',
    appearances: 'Matchs joués',
    goals: 'Buts',
    assists: 'Passes décisives',
  },
  result: {
    win: 'Victoire',
    draw: 'Nul',
    loss: 'Défaite',
  },
};
