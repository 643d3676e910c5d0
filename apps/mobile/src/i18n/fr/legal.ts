import type { Catalogue } from '../catalogue';

export const legal: Catalogue['legal'] = {
  title: 'Mentions légales',
  purpose:
    'Cette application est réservée aux adultes de 18 ans et plus, à des fins d’information et de divertissement uniquement. Elle ne donne aucun conseil, ne gère pas d’argent et ne renvoie vers aucun service de paris.',
  estimates:
    'Une estimation peut se tromper, et les résultats passés ne présagent pas des suivants.',
  terms: 'Conditions d’utilisation',
  privacy: 'Confidentialité',
  deletion: {
    action: 'Supprimer le compte',
    title: 'Supprimer votre compte ?',
    effect:
      'Toutes vos sessions seront fermées. Après {{days}} jours, vos crédits, analyses et autres données seront effacés définitivement. Connectez-vous d’ici là pour les garder.',
    billing:
      'Cela ne résilie pas un abonnement : la boutique le facture jusqu’à ce que vous l’y résiliiez.',
    done: 'Votre compte sera effacé dans {{days}} jours.',
  },
};
