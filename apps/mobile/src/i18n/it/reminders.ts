import type { Catalogue } from '../catalogue';

export const reminders: Catalogue['reminders'] = {
  remind: 'Avvisami',
  isSet: 'Avviso attivo',
  added: 'Avviso impostato: {{time}}',
  removed: 'Avviso rimosso',
  calledOff: 'Avviso rimosso. {{match}}',
  tooLate: 'È troppo tardi per avvisarti {{minutes}} minuti prima del calcio d’inizio.',
  timeUnknown: 'Questa partita non ha ancora un orario.',
  tooMany: 'Puoi avere {{limit}} avvisi alla volta. Rimuovine prima uno.',
  failed: 'Impossibile salvare l’avviso. Riprova.',
  notifications: {
    title: 'Le notifiche sono disattivate',
    hint: 'L’avviso non è stato impostato. Consenti le notifiche dell’app nelle impostazioni del telefono e riprova.',
  },
  exactAlarms: {
    title: 'Questo avviso potrebbe tardare',
    hint: 'È impostato, ma il telefono potrebbe ritardarlo. Per riceverlo in tempo, consenti sveglie e promemoria per questa app.',
  },
  openSettings: 'Apri impostazioni',
  notification: 'Calcio d’inizio: ore {{time}}',
  channel: 'Avvisi di inizio partita',
  lead: {
    title: 'Avviso di inizio partita',
    option: '{{minutes}} minuti prima',
  },
};
