import type { Catalogue } from '../catalogue';

export const credits: Catalogue['credits'] = {
  title: 'Conseguir créditos',
  worth: 'Un crédito paga un análisis. Los créditos no caducan.',
  watched: 'Vídeos vistos hoy',
  perVideo: 'Créditos por vídeo',
  untilReset: 'Se reinicia en',
  minutes: '{{minutes}} min',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  watch: 'Ver un vídeo',
  confirming: 'Confirmando tu recompensa…',
  granted_one: '{{count}} crédito añadido.',
  granted_other: '{{count}} créditos añadidos.',
  unconfirmed:
    'Recompensa no confirmada. Si la confirmación llega más tarde, la recibirás igualmente.',
  skipped: 'El vídeo se cerró antes de tiempo y no ha contado.',
  noVideo: 'Ahora no hay ningún vídeo disponible. Inténtalo más tarde.',
  noConsent:
    'Para ver vídeos, elige antes tus opciones de privacidad de anuncios. Inténtalo de nuevo.',
  noAds: 'Tu plan no tiene anuncios. Los créditos se usan cuando se agotan los análisis del día.',
  upgrade: 'Premium incluye {{analyses}} análisis al día, sin anuncios',
  happyHour: 'Happy Hour',
  happyHourPays: '{{count}} créditos por vídeo',
  privacy: 'Privacidad de anuncios',
};
