import type { Catalogue } from '../catalogue';

export const legal: Catalogue['legal'] = {
  title: 'Yasal bilgiler',
  purpose:
    'Bu uygulama 18 yaş ve üzeri yetişkinler içindir; yalnızca bilgi ve eğlence amaçlıdır. Tavsiye vermez, para işlemi yapmaz ve bahis hizmetlerine bağlantı vermez.',
  estimates: 'Tahminler yanılabilir ve geçmiş sonuçlar geleceği göstermez.',
  terms: 'Kullanım koşulları',
  privacy: 'Gizlilik politikası',
  deletion: {
    action: 'Hesabı sil',
    title: 'Hesabın silinsin mi?',
    effect:
      'Tüm cihazlarda oturumun kapanır. {{days}} gün sonra kredilerin, analizlerin ve diğer tüm verilerin kalıcı olarak silinir. Bu sürede oturum açarak vazgeçebilirsin.',
    billing:
      'Bu işlem aboneliği iptal etmez: sen mağazadan iptal edene kadar ücret alınmaya devam eder.',
    done: 'Hesabın {{days}} gün sonra silinecek.',
  },
};
