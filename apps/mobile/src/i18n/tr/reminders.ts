import type { Catalogue } from '../catalogue';

export const reminders: Catalogue['reminders'] = {
  remind: 'Hatırlat',
  isSet: 'Kuruldu',
  added: 'Hatırlatıcı kuruldu: {{time}}',
  removed: 'Hatırlatıcı kaldırıldı',
  calledOff: 'Hatırlatıcı kaldırıldı. {{match}}',
  tooLate: 'Maçtan {{minutes}} dakika önce hatırlatmak için artık çok geç.',
  timeUnknown: 'Bu maçın başlama saati henüz belli değil.',
  tooMany: 'Aynı anda en fazla {{limit}} hatırlatıcı kurabilirsin. Önce birini kaldır.',
  failed: 'Hatırlatıcı kaydedilemedi. Tekrar dene.',
  notifications: {
    title: 'Bildirimler kapalı',
    hint: 'Hatırlatıcı kurulmadı. Telefonunun ayarlarından bu uygulamanın bildirimlerine izin verip tekrar dene.',
  },
  exactAlarms: {
    title: 'Bu hatırlatıcı gecikebilir',
    hint: 'Kuruldu ama telefonun geciktirebilir. Zamanında gelmesi için bu uygulamaya alarm ve hatırlatıcı izni ver.',
  },
  openSettings: 'Ayarları aç',
  notification: 'Başlama saati: {{time}}',
  channel: 'Maç hatırlatıcıları',
  lead: {
    title: 'Maç hatırlatıcısı',
    option: '{{minutes}} dakika önce',
  },
};
