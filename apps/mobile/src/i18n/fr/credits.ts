import type { Catalogue } from '../catalogue';

export const credits: Catalogue['credits'] = {
  title: 'Obtenir des crédits',
  worth: 'Un crédit donne une analyse. Les crédits n’expirent pas.',
  watched: 'Vidéos vues aujourd’hui',
  perVideo: 'Crédits par vidéo',
  untilReset: 'Remise à zéro dans',
  minutes: '{{minutes}} min',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  watch: 'Regarder une vidéo',
  confirming: 'Confirmation de votre récompense…',
  granted_one: '{{count}} crédit ajouté.',
  granted_other: '{{count}} crédits ajoutés.',
  unconfirmed:
    'Récompense non confirmée. Si la confirmation arrive plus tard, vous la recevrez quand même.',
  skipped: 'La vidéo a été fermée trop tôt et n’a pas compté.',
  noVideo: 'Aucune vidéo n’est disponible. Réessayez plus tard.',
  noConsent:
    'Les vidéos seront disponibles après vos choix de confidentialité publicitaire. Réessayez.',
  noAds:
    'Votre offre est sans publicité. Les crédits servent une fois les analyses du jour épuisées.',
  upgrade: 'Premium offre {{analyses}} analyses par jour, sans publicité',
  happyHour: 'Happy Hour',
  happyHourPays: '{{count}} crédits par vidéo',
  privacy: 'Confidentialité publicitaire',
};
