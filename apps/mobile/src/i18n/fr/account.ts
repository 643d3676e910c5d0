import type { Catalogue } from '../catalogue';

export const account: Catalogue['account'] = {
  welcome: {
    chances: 'Voyez les chances de chaque issue d’un match, et pourquoi.',
    live: 'Suivez le score et les chances en direct.',
    record: 'Vérifiez combien de fois nous avons vu juste, erreurs comprises.',
  },
  signIn: {
    adult: 'J’ai 18 ans ou plus',
    google: 'Se connecter avec Google',
    terms:
      'Réservé aux adultes, pour l’information et le divertissement. Une estimation peut se tromper.',
    keepTitle: 'Garder votre compte ?',
    keep: 'Garder mon compte',
  },
  settings: {
    title: 'Réglages',
    language: 'Langue',
    signOut: 'Se déconnecter',
    signOutTitle: 'Se déconnecter de ce téléphone ?',
    signOutMessage:
      'Vos rappels et copies hors ligne en seront effacés. Vos crédits et analyses restent dans votre compte.',
  },
};
