import type { Catalogue } from '../catalogue';

export const plans: Catalogue['plans'] = {
  title: 'Planlar',
  yours: 'Planın',
  reason: {
    premiumMarket:
      'Bu tahmin türü Premium ve VIP’e dahil. Yükselttiğinde geçmiş analizlerinde de açılır.',
    vipMarket: 'Bu tahmin türü VIP’e dahil. Yükselttiğinde geçmiş analizlerinde de açılır.',
    engine: 'Oran motoru ve Karşılaştır VIP’e dahil.',
    dailyLimit: 'Günlük sınıra ulaştın. Gece yarısı sıfırlanır.',
    tracking:
      'Ücretsiz planın takip sınırına ulaştın. Premium ve VIP ile daha çok maç takip edersin.',
    info: 'Bugünkü ücretsiz Bilgi ve İçgörüler hakkın doldu. Premium ve VIP’te sınır yok.',
    commentary: 'Renkli yorumlar VIP’e dahil.',
    filter: 'Günün maçlarını olasılığa göre sıralayan Filtre VIP’e dahil.',
    widget: 'Ana ekran widget’ı Premium ve VIP’e dahil.',
  },
  state: {
    renewing: 'Sonraki ödeme: {{date}}',
    cancelled: 'Yenilenmeyecek. Son gün: {{date}}',
    grace:
      'Ödeme alınamadı. Planını korumak için mağazada ödeme yöntemini güncelle. Son gün: {{date}}',
    hold: 'Aboneliğin duraklatıldı veya ödenmedi. Mağazadan devam ettirebilirsin.',
    pending: 'Yeni planın, mağaza ilk ödemeyi aldığında başlar.',
    ended: 'Aboneliğin sona erdi.',
    replaced: 'Plan değişikliğin işleniyor.',
  },
  otherStore: '{{store}} üzerinden faturalanıyor. Oradan değiştirebilir veya iptal edebilirsin.',
  monthly: 'Ayda {{price}}',
  pitch: {
    premium: 'Günde {{analyses}} analiz, Premium tahmin türleri, widget ve reklamsız kullanım.',
    vip: 'Premium’daki her şey, günde {{analyses}} analiz, tüm tahmin türleri, Oran motoru, Karşılaştır, Filtre ve renkli yorumlar.',
  },
  buy: '{{plan}} satın al',
  trial: {
    name: 'Deneme',
    start: '{{days}} gün ücretsiz dene',
    terms:
      '{{days}} gün boyunca günde {{analyses}} analiz, ardından ayda {{price}} ile Premium. Ücret ödememek için bitişten en az 24 saat önce mağazadan iptal et.',
  },
  renewalTerms:
    'Planlar, sen mağazadan iptal edene kadar her ay gösterilen fiyatla otomatik yenilenir. Uygulama abonelik olmadan da çalışır.',
  noPrices: 'Mağaza fiyatları yüklenemedi.',
  notOnSale: 'Planlar bu mağazada henüz satışta değil.',
  compare: 'Planları karşılaştır',
  feature: {
    analyses: 'Günlük analiz',
    tracking: 'Takip edilen maç',
    info: 'Bilgi ve İçgörüler, günlük maç',
    noAds: 'Reklamsız',
    widget: 'Ana ekran widget’ı',
    premiumMarkets: 'Premium tahmin türleri',
    vipMarkets: 'VIP tahmin türleri',
    vipTools: 'Oran motoru, Karşılaştır ve Filtre',
  },
  cell: {
    included: 'dahil',
    excluded: 'dahil değil',
    unlimited: 'sınırsız',
    withCredits: 'krediyle',
  },
  freeUsesCredits: 'Ücretsiz planda her analiz, video izleyerek kazanılan bir kredi harcar.',
  restore: 'Satın alımları geri yükle',
  manage: 'Aboneliği yönet',
  outcome: {
    bought: 'Yeni planın etkin.',
    downgraded: 'Sonraki ödemeye kadar VIP kalırsın, ardından Premium’a geçersin.',
    pending: 'Ödeme bekleniyor.',
    restored: 'Aboneliğin geri yüklendi.',
    nothingToRestore: 'Bu mağaza hesabında etkin abonelik yok.',
    failed: 'İşlem tamamlanamadı',
    unchecked:
      'Satın alımını şu anda doğrulayamadık. Ödediğin her şey güvende; uygulamayı bir sonraki açışında yeniden kontrol edeceğiz.',
  },
};
