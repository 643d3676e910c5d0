import type { Catalogue } from '../catalogue';

export const reminders: Catalogue['reminders'] = {
  remind: 'Rappel',
  isSet: 'Rappel actif',
  added: 'Rappel programmé : {{time}}',
  removed: 'Rappel supprimé',
  calledOff: 'Rappel supprimé. {{match}}',
  tooLate: 'Il est trop tard pour un rappel {{minutes}} minutes avant le coup d’envoi.',
  timeUnknown: 'L’heure du coup d’envoi n’est pas encore connue.',
  tooMany: 'Vous pouvez avoir {{limit}} rappels à la fois. Supprimez-en un d’abord.',
  failed: 'Le rappel n’a pas pu être enregistré. Réessayez.',
  notifications: {
    title: 'Les notifications sont désactivées',
    hint: 'Aucun rappel n’a été programmé. Autorisez les notifications de l’appli dans les réglages du téléphone, puis réessayez.',
  },
  exactAlarms: {
    title: 'Ce rappel peut arriver en retard',
    hint: 'Il est programmé, mais votre téléphone peut le retarder. Pour le recevoir à l’heure, autorisez les alarmes et rappels de l’appli.',
  },
  openSettings: 'Ouvrir les réglages',
  notification: 'Coup d’envoi à {{time}}',
  channel: 'Rappels de coup d’envoi',
  lead: {
    title: 'Rappel de coup d’envoi',
    option: '{{minutes}} minutes avant',
  },
};
