import type { Catalogue } from '../catalogue';

export const credits: Catalogue['credits'] = {
  title: 'Ottieni crediti',
  worth: 'Un credito vale un’analisi. I crediti non scadono.',
  watched: 'Video visti oggi',
  perVideo: 'Crediti per video',
  untilReset: 'Si azzera tra',
  minutes: '{{minutes}} min',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  watch: 'Guarda un video',
  confirming: 'Conferma del premio in corso…',
  granted_one: '{{count}} credito aggiunto.',
  granted_other: '{{count}} crediti aggiunti.',
  unconfirmed: 'Premio non confermato. Se la conferma arriva più tardi, lo riceverai comunque.',
  skipped: 'Il video è stato chiuso in anticipo e non è stato conteggiato.',
  noVideo: 'Al momento non ci sono video. Riprova più tardi.',
  noConsent: 'Per vedere i video, scegli prima le opzioni sulla privacy degli annunci. Riprova.',
  noAds:
    'Il tuo piano non ha pubblicità. I crediti si usano quando finiscono le analisi del giorno.',
  upgrade: 'Premium include {{analyses}} analisi al giorno, senza pubblicità',
  happyHour: 'Happy Hour',
  happyHourPays: '{{count}} crediti a video',
  privacy: 'Privacy degli annunci',
};
