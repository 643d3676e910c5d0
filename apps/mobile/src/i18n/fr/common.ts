import type { Catalogue } from '../catalogue';

export const common: Catalogue['common'] = {
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  retry: 'Réessayer',
  loading: 'Chargement',
  loadFailed: 'Chargement impossible',
  today: 'Auj.',
  draw: 'Nul',
  sample: 'Exemple',
  seePlans: 'Voir les offres',
  disclaimer:
    '18+ · Une estimation peut se tromper. Les résultats passés ne présagent pas des suivants.',
  plan: {
    free: 'Gratuit',
    trial: 'Essai Premium',
    premium: 'Premium',
    vip: 'VIP',
  },
  credits_one: '{{count}} crédit',
  credits_other: '{{count}} crédits',
  analysesLeft_one: '{{count}} analyse restante aujourd’hui',
  analysesLeft_other: '{{count}} analyses restantes aujourd’hui',
  offline: {
    title: 'Vous êtes hors ligne',
    hint: 'Le contenu se chargera dès le retour de la connexion.',
  },
  saved: {
    offline: 'Hors ligne. Dernière mise à jour : {{time}}',
    serverDown: 'Le serveur ne répond pas. Dernière mise à jour : {{time}}',
    requestFailed: '{{reason}} Dernière mise à jour : {{time}}',
    feedStale: 'Le direct a du retard. Derniers scores reçus : {{time}}',
  },
  crash: {
    title: 'Cet écran ne répond plus',
    hint: 'Votre compte et vos analyses sont intacts.',
    action: 'Retour aux matchs',
  },
  calendar: {
    title: 'Choisir une date',
    today: 'Aujourd’hui',
    previousYear: 'Année précédente',
    previousMonth: 'Mois précédent',
    nextMonth: 'Mois suivant',
    nextYear: 'Année suivante',
  },
  countries: {
    world: 'International',
    'GB-ENG': 'Angleterre',
    'GB-SCT': 'Écosse',
    'GB-WLS': 'Pays de Galles',
    'GB-NIR': 'Irlande du Nord',
    CN: 'Chine',
    RU: 'Russie',
    US: 'États-Unis',
  },
};
