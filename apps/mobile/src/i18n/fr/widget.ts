import type { Catalogue } from '../catalogue';

export const widget: Catalogue['widget'] = {
  title: 'Suivis',
  asOf: 'Mis à jour : {{time}}',
  stale: 'Non actualisé : {{time}}',
  empty: 'Suivez un match dans l’application pour voir son score ici.',
  locked: 'Le widget fait partie de Premium et VIP. Touchez pour voir les offres.',
  ended: 'Votre offre a pris fin ou a été renouvelée. Ouvrez l’application pour vérifier.',
};
