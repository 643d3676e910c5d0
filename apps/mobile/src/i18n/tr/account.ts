import type { Catalogue } from '../catalogue';

export const account: Catalogue['account'] = {
  welcome: {
    chances: 'Bir maçta her sonucun ne kadar olası olduğunu ve nedenini gör.',
    live: 'Skoru ve olasılıkları canlı takip et.',
    record: 'Ne sıklıkla bildiğimizi, ıskalarla birlikte gör.',
  },
  signIn: {
    adult: '18 yaşında veya daha büyüğüm',
    google: 'Google ile giriş yap',
    terms: 'Yalnızca yetişkinler için, bilgi ve eğlence amaçlıdır. Tahminler yanılabilir.',
    keepTitle: 'Hesabın kalsın mı?',
    keep: 'Hesabım kalsın',
  },
  settings: {
    title: 'Ayarlar',
    language: 'Dil',
    signOut: 'Çıkış yap',
    signOutTitle: 'Bu telefondan çıkış yapılsın mı?',
    signOutMessage:
      'Hatırlatıcıların ve çevrimdışı kopyaların telefondan silinir. Kredilerin ve analizlerin hesabında kalır.',
  },
};
