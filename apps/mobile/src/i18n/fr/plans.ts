import type { Catalogue } from '../catalogue';

export const plans: Catalogue['plans'] = {
  title: 'Offres',
  yours: 'Votre offre',
  reason: {
    premiumMarket:
      'Ce marché fait partie de Premium et VIP. Il s’ouvrira aussi dans vos analyses passées.',
    vipMarket: 'Ce marché fait partie de VIP. Il s’ouvrira aussi dans vos analyses passées.',
    engine: 'Le moteur de cotes et la comparaison font partie de VIP.',
    dailyLimit: 'Limite quotidienne atteinte. Elle repart à minuit.',
    tracking:
      'Vous suivez le maximum de matchs de l’offre gratuite. Premium et VIP en permettent davantage.',
    info: 'Vous avez épuisé les Infos et Tendances gratuites du jour. Premium et VIP sont sans limite.',
    commentary: 'Les commentaires en couleur font partie de VIP.',
    filter: 'Le Filtre, qui classe les matchs du jour par probabilité, fait partie de VIP.',
    widget: 'Le widget d’écran d’accueil fait partie de Premium et VIP.',
  },
  state: {
    renewing: 'Prochain paiement : {{date}}',
    cancelled: 'Sans renouvellement. Dernier jour : {{date}}',
    grace:
      'Un paiement a échoué. Mettez à jour votre moyen de paiement dans la boutique pour garder votre offre. Dernier jour : {{date}}',
    hold: 'Votre abonnement est suspendu ou impayé. Reprenez-le dans la boutique.',
    pending: 'Votre nouvelle offre commencera dès le premier paiement encaissé par la boutique.',
    ended: 'Votre abonnement est terminé.',
    replaced: 'Votre changement d’offre est en cours.',
  },
  otherStore: 'Facturé via {{store}}, où vous pouvez le modifier ou le résilier.',
  monthly: '{{price}} par mois',
  pitch: {
    premium: '{{analyses}} analyses par jour, les marchés Premium, le widget et aucune publicité.',
    vip: 'Tout Premium, avec {{analyses}} analyses par jour, tous les marchés, le moteur de cotes, la comparaison, le Filtre et les commentaires en couleur.',
  },
  buy: 'S’abonner à {{plan}}',
  trial: {
    name: 'Essai',
    start: 'Essayer {{days}} jours gratuitement',
    terms:
      '{{analyses}} analyses par jour pendant {{days}} jours, puis Premium à {{price}} par mois. Résiliez dans la boutique au moins 24 heures avant la fin pour ne rien payer.',
  },
  renewalTerms:
    'Les offres se renouvellent automatiquement chaque mois au prix indiqué, jusqu’à résiliation dans la boutique. L’application fonctionne aussi sans abonnement.',
  noPrices: 'Impossible de charger les prix de la boutique.',
  notOnSale: 'Les offres ne sont pas encore en vente dans cette boutique.',
  compare: 'Comparer les offres',
  feature: {
    analyses: 'Analyses par jour',
    tracking: 'Matchs suivis',
    info: 'Infos et Tendances, matchs par jour',
    noAds: 'Sans publicité',
    widget: 'Widget d’écran d’accueil',
    premiumMarkets: 'Marchés Premium',
    vipMarkets: 'Marchés VIP',
    vipTools: 'Moteur de cotes, comparaison et Filtre',
  },
  cell: {
    included: 'inclus',
    excluded: 'non inclus',
    unlimited: 'illimité',
    withCredits: 'avec des crédits',
  },
  freeUsesCredits:
    'Avec l’offre gratuite, chaque analyse coûte un crédit, gagné en regardant une vidéo.',
  restore: 'Restaurer les achats',
  manage: 'Gérer l’abonnement',
  outcome: {
    bought: 'Votre nouvelle offre est active.',
    downgraded: 'Vous gardez VIP jusqu’au prochain paiement, puis passez à Premium.',
    pending: 'Le paiement est en attente.',
    restored: 'Votre abonnement est restauré.',
    nothingToRestore: 'Ce compte de la boutique n’a aucun abonnement actif.',
    failed: 'L’opération n’a pas abouti',
    unchecked:
      'Nous n’avons pas pu vérifier votre achat. Tout paiement est conservé, et nous réessaierons à la prochaine ouverture de l’application.',
  },
};
