import type { Catalogue } from '../catalogue';

export const errors: Catalogue['errors'] = {
  offline: 'Vous êtes hors ligne. Vérifiez votre connexion et réessayez.',
  unavailable: 'Le serveur ne répond pas. Réessayez dans un instant.',
  internal: 'Un problème est survenu de notre côté. Réessayez.',
  invalid_request: 'Une donnée n’a pas été acceptée. Vérifiez et réessayez.',
  invalid_signature: 'La vérification a échoué.',
  too_large: 'Il y a trop de données pour un seul envoi.',
  rate_limited: 'Trop de demandes. Patientez une minute et réessayez.',
  not_found: 'Ce contenu n’est plus disponible.',
  unauthorized: 'Veuillez vous reconnecter.',
  session_ended: 'Votre session a pris fin. Veuillez vous reconnecter.',
  sign_in_rejected: 'La connexion avec Google a échoué. Réessayez.',
  deletion_pending:
    'Vous avez demandé la suppression de ce compte. Vous connecter l’annule et conserve vos données.',
  no_credits: 'Vous n’avez plus de crédit.',
  daily_limit: 'Limite quotidienne atteinte. Elle repart à minuit.',
  vip_required: 'Cette fonction fait partie de l’offre VIP.',
  info_limit: 'Vous avez ouvert tous les matchs gratuits du jour. Le compteur repart à minuit.',
  tracking_limit: 'Vous suivez déjà autant de matchs que votre offre le permet.',
  video_limit: 'Vous avez regardé toutes les vidéos du jour. Le compteur repart à minuit.',
  videos_not_offered: 'Votre offre est sans publicité.',
  match_cancelled: 'Ce match est annulé et ne peut pas être analysé. Rien n’a été décompté.',
  key_reused: 'Cette analyse est déjà enregistrée avec d’autres données. Voyez vos analyses.',
  match_not_rated:
    'L’estimation de ce match est encore en préparation. Réessayez dans une minute. Rien n’a été décompté.',
  inputs_outdated:
    'De nouveaux résultats sont arrivés : les matchs ont été remplis à nouveau. Rien n’a été décompté.',
  odds_required: 'Saisissez les cotes domicile, nul et extérieur.',
  odds_incomplete: 'Il manque des cotes. Remplissez toute la ligne.',
  odds_implausible:
    'Ces cotes ne vont pas ensemble : leurs chances totalisent bien plus ou bien moins de 100 %.',
  purchase_invalid: 'La boutique n’a pas pu confirmer cet achat.',
  purchase_belongs_to_another:
    'Cet abonnement appartient à un autre compte. Connectez-vous avec ce compte-là pour l’utiliser.',
  store_unavailable:
    'La boutique ne répond pas. Votre achat n’est pas perdu et sera vérifié à nouveau.',
};
