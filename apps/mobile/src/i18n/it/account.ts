import type { Catalogue } from '../catalogue';

export const account: Catalogue['account'] = {
  welcome: {
    chances: 'Scopri quanto è probabile ogni esito di una partita, e perché.',
    live: 'Segui risultato e probabilità in diretta.',
    record: 'Controlla quante volte ci abbiamo preso, errori compresi.',
  },
  signIn: {
    adult: 'Ho almeno 18 anni',
    google: 'Accedi con Google',
    terms: 'Solo per adulti, a scopo informativo e di intrattenimento. Le stime possono sbagliare.',
    keepTitle: 'Vuoi tenere l’account?',
    keep: 'Tieni il mio account',
  },
  settings: {
    title: 'Impostazioni',
    language: 'Lingua',
    signOut: 'Esci',
    signOutTitle: 'Uscire da questo telefono?',
    signOutMessage:
      'Promemoria e copie offline vengono rimossi. Crediti e analisi restano nel tuo account.',
  },
};
