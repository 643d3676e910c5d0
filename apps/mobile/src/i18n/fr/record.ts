import type { Catalogue } from '../catalogue';

export const record: Catalogue['record'] = {
  title: 'Bilan',
  link: {
    title: 'Bilan d’hier',
    tally: '{{market}} : {{tally}}',
    hint: 'Toutes les prévisions, même manquées',
  },
  yesterday: 'Hier',
  day: 'Jour',
  history: 'Historique',
  market: 'Marché',
  hits_one: '{{total}} réussite',
  hits_other: '{{total}} réussites',
  misses_one: '{{total}} échec',
  misses_other: '{{total}} échecs',
  inMatches_one: '{{hits}} en {{total}} match',
  inMatches_other: '{{hits}} en {{total}} matchs',
  baseline: 'En disant toujours « {{outcome}} » : {{share}}',
  said: 'Annoncé : {{outcome}} · {{chance}}',
  happened: 'Réalisé : {{outcome}}',
  settled: {
    hit: 'Réussite',
    miss: 'Échec',
    void: 'Annulée',
    pending: 'En attente',
  },
  why: {
    void: 'Non joué comme prévu, ou score manquant',
    pending: 'Score attendu',
  },
  sample: 'Championnats d’exemple. Ces matchs sont fictifs et ne disent rien des vrais.',
  method:
    'Chaque prévision est figée au coup d’envoi et jugée sur le score après 90 minutes. Les annulées ne comptent pas.',
  emptyDay: {
    title: 'Aucune prévision pour ce jour',
    hint: 'Seuls les matchs estimés avant le coup d’envoi figurent ici.',
    action: 'Voir les jours précédents',
  },
  emptyRange: {
    title: 'Aucune prévision jugée sur cette période',
    hint: 'Essayez une période plus longue, ou revenez après les prochains matchs.',
  },
  range: {
    title: 'Période',
    last: '{{days}} derniers jours',
    choose: 'Autres dates',
    from: 'Premier jour',
    to: 'Dernier jour',
  },
  accuracy: {
    summary: 'Réussite par jour : au plus bas {{lowest}}, au plus haut {{highest}}.',
    hint: 'Notre réussite chaque jour. En pointillés : toujours choisir l’issue la plus fréquente.',
    days: 'Jour par jour',
  },
  bands: {
    title: 'Annoncé et réalisé',
    said: 'La probabilité annoncée',
    happened: 'La fréquence observée',
    band: 'Quand nous annoncions environ {{said}}, c’est arrivé dans {{happened}} des cas.',
    hint: 'Plus un point est proche des pointillés, plus nos probabilités étaient justes. Les gros points regroupent plus d’estimations.',
  },
};
