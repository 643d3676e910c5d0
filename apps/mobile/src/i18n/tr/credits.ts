import type { Catalogue } from '../catalogue';

export const credits: Catalogue['credits'] = {
  title: 'Kredi kazan',
  worth: 'Bir kredi bir analize yeter. Kredilerin süresi dolmaz.',
  watched: 'Bugün izlenen videolar',
  perVideo: 'Video başına kredi',
  untilReset: 'Sıfırlanmasına kalan',
  minutes: '{{minutes}} dk',
  hoursAndMinutes: '{{hours}} sa {{minutes}} dk',
  watch: 'Video izle',
  confirming: 'Ödülün onaylanıyor…',
  granted_one: '{{count}} kredi eklendi.',
  granted_other: '{{count}} kredi eklendi.',
  unconfirmed: 'Ödül onaylanmadı. Onay sonradan gelirse ödülünü yine alırsın.',
  skipped: 'Video erken kapatıldığı için sayılmadı.',
  noVideo: 'Şu anda video yok. Daha sonra tekrar dene.',
  noConsent: 'Videolar, reklam gizliliği tercihlerini yaptıktan sonra oynatılabilir. Tekrar dene.',
  noAds: 'Planında reklam yok. Krediler, günlük analizlerin bitince kullanılır.',
  upgrade: 'Premium ile günde {{analyses}} analiz, reklamsız',
  happyHour: 'Happy Hour',
  happyHourPays: 'video başına {{count}} kredi',
  privacy: 'Reklam gizliliği tercihleri',
};
