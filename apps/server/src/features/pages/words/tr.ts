import { PURGE_AFTER_DAYS } from '@fmp/contract/deletion';
import type { Words } from './en.ts';

export const tr: Words = {
  language: 'Türkçe',
  languages: 'Diller',
  contact: 'Sorumlu ve iletişim',
  pages: {
    privacy: {
      title: 'Gizlilik politikası',
      sections: [
        {
          heading: 'Neleri saklıyoruz',
          text: 'Google hesabının kimliğini saklarız; adını veya e-posta adresini saklamayız. Ayrıca dilini, saat dilimini, 18 yaşını doldurduğuna dair onayını, oturumlarını, kredilerini, günlük kullanımını, analizlerini, takip ettiğin maçları, favori liglerini, aboneliklerinin ve ödüllü videolarının kimliklerini ve durumlarını saklarız. IP adresin, kötüye kullanımı sınırlamak için kısa süre kullanılır.',
        },
        {
          heading: 'Neden',
          text: 'Yalnızca kaydolduğun hizmeti sunmak ve güvenliğini sağlamak için. Verilerini satmayız.',
        },
        {
          heading: 'Diğer şirketler',
          text: 'Oturumunu Google açar. Ödemelerini Google Play veya App Store alır ve bu uygulamadaki hesap kimliğini görür; kartını biz hiç görmeyiz. Ücretsiz planda video izlemeyi seçersen Google AdMob, yasanın gerektirdiği yerlerde onayınla, bu kimliği ve cihazına ait verileri alır. Onayını Ayarlar’dan değiştirebilirsin.',
        },
        {
          heading: 'Hakların',
          text: `Verilerini hesabını silene kadar saklar, talebinden ${PURGE_AFTER_DAYS} gün sonra sileriz. Bir kopyasını almak, düzeltmek veya kullanılmasına itiraz etmek için bize yaz. Veri koruma kurumuna da şikâyette bulunabilirsin.`,
        },
      ],
    },
    terms: {
      title: 'Kullanım koşulları',
      sections: [
        {
          heading: 'Hizmet',
          text: 'Uygulama 18 yaş ve üzeri yetişkinler içindir; yalnızca bilgi ve eğlence amaçlıdır. Tavsiye vermez, para işlemi yapmaz ve hiçbir bahis hizmetine bağlantı vermez.',
        },
        {
          heading: 'Tahminler',
          text: 'Tahminler yanılabilir ve geçmiş sonuçlar geleceği göstermez. Skorlar ve diğer maç verileri gecikebilir veya hatalı olabilir. Aldığın her karar sana aittir.',
        },
        {
          heading: 'Krediler ve sınırlar',
          text: 'Kredilerin süresi dolmaz; satılamaz, devredilemez ve paraya çevrilemez. Günlük sınırlar yerel saatinle gece yarısı sıfırlanır. Hesabın kişisel kullanımın içindir: otomatik kullanılan, yeniden satılan veya sınırları aşmak için kullanılan hesapları kapatabiliriz.',
        },
        {
          heading: 'Abonelikler',
          text: 'Premium ve VIP, sen mağazadan iptal edene kadar Google Play veya App Store tarafından, satın almadan önce gösterilen fiyatla her ay faturalanır. Ücretsiz deneme, bitmesinden en az 24 saat önce iptal etmezsen ücretli aboneliğe dönüşür ve her hesap için bir kezdir. İadeleri mağaza yapar. Tüketici hakların saklıdır.',
        },
      ],
    },
    'delete-account': {
      title: 'Hesabını sil',
      sections: [
        {
          heading: 'Ne olur',
          text: `Tüm cihazlarda oturumun hemen kapanır. ${PURGE_AFTER_DAYS} gün sonra hesabın ve krediler ile analizler dahil tüm verilerin kalıcı olarak silinir. Vazgeçmek için bu süre dolmadan uygulamada oturum aç.`,
        },
        {
          heading: 'Önce aboneliğini iptal et',
          text: 'Hesabını silmek, Google Play veya App Store’un ücret almasını durdurmaz.',
        },
        {
          heading: 'Nasıl talep edilir',
          text: 'Uygulamada Ayarlar’ı kullan ya da burada aynı Google hesabıyla oturum açıp onayla.',
        },
      ],
    },
  },
  form: {
    confirm: 'Hesabımı sil',
    done: `Talebin alındı. Verilerin ${PURGE_AFTER_DAYS} gün içinde silinecek.`,
    unknown: 'Bu Google hesabına ait verimiz yok.',
    failed: 'İşlem yapılamadı. Tekrar dene veya bize yaz.',
  },
};
