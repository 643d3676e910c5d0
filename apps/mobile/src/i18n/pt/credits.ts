import type { Catalogue } from '../catalogue';

export const credits: Catalogue['credits'] = {
  title: 'Ganhar créditos',
  worth: 'Um crédito paga uma análise. Os créditos não expiram.',
  watched: 'Vídeos assistidos hoje',
  perVideo: 'Créditos por vídeo',
  untilReset: 'Reinicia em',
  minutes: '{{minutes}} min',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  watch: 'Assistir a um vídeo',
  confirming: 'Confirmando sua recompensa…',
  granted_one: '{{count}} crédito adicionado.',
  granted_other: '{{count}} créditos adicionados.',
  unconfirmed:
    'Recompensa não confirmada. Se a confirmação chegar depois, você ainda vai recebê-la.',
  skipped: 'O vídeo foi fechado antes do fim e não contou.',
  noVideo: 'Nenhum vídeo disponível agora. Tente mais tarde.',
  noConsent: 'Para ver vídeos, defina antes suas opções de privacidade de anúncios. Tente de novo.',
  noAds: 'Seu plano não tem anúncios. Os créditos são usados quando as análises do dia acabam.',
  upgrade: 'O Premium tem {{analyses}} análises por dia, sem anúncios',
  happyHour: 'Happy Hour',
  happyHourPays: '{{count}} créditos por vídeo',
  privacy: 'Privacidade de anúncios',
};
