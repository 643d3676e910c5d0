import type { Catalogue } from '../catalogue';

export const widget: Catalogue['widget'] = {
  title: 'Takip',
  asOf: 'Güncelleme: {{time}}',
  stale: 'Güncel değil: {{time}}',
  empty: 'Skorunu burada görmek için uygulamada bir maçı takip et.',
  locked: 'Widget, Premium ve VIP planlarına dahil. Planları görmek için dokun.',
  ended: 'Planın sona erdi ya da yenilendi. Kontrol etmek için uygulamayı aç.',
};
