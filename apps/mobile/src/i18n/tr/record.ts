import type { Catalogue } from '../catalogue';

export const record: Catalogue['record'] = {
  title: 'Karne',
  link: {
    title: 'Dünün karnesi',
    tally: '{{market}}: {{tally}}',
    hint: 'Iskalar dahil tüm tahminler',
  },
  yesterday: 'Dün',
  day: 'Gün',
  history: 'Geçmiş',
  market: 'Tahmin türü',
  hits_one: '{{total}} isabet',
  hits_other: '{{total}} isabet',
  misses_one: '{{total}} ıska',
  misses_other: '{{total}} ıska',
  inMatches_one: '{{total}} maçta {{hits}}',
  inMatches_other: '{{total}} maçta {{hits}}',
  baseline: 'Hep “{{outcome}}” deseydik: {{share}}',
  said: 'Tahminimiz: {{outcome}} · {{chance}}',
  happened: 'Gerçekleşen: {{outcome}}',
  settled: {
    hit: 'İsabet',
    miss: 'Iska',
    void: 'Geçersiz',
    pending: 'Bekliyor',
  },
  why: {
    void: 'Planlandığı gibi oynanmadı veya skor eksik',
    pending: 'Skor bekleniyor',
  },
  sample: 'Örnek ligler. Bu maçlar kurgudur, gerçek maçlar hakkında fikir vermez.',
  method:
    'Her tahmin başlama vuruşunda sabitlenir ve 90 dakikanın skoruyla değerlendirilir. Geçersizler sayılmaz.',
  emptyDay: {
    title: 'Bu gün için tahmin yok',
    hint: 'Burada yalnızca başlamadan önce tahmin ettiğimiz maçlar görünür.',
    action: 'Önceki günlere bak',
  },
  emptyRange: {
    title: 'Bu dönemde sonuçlanan tahmin yok',
    hint: 'Daha uzun bir dönem seç veya sonraki maçlardan sonra tekrar bak.',
  },
  range: {
    title: 'Dönem',
    last: 'Son {{days}} gün',
    choose: 'Özel aralık',
    from: 'İlk gün',
    to: 'Son gün',
  },
  accuracy: {
    summary: 'Günlük isabet: en düşük {{lowest}}, en yüksek {{highest}}.',
    hint: 'Günlük isabet oranımız. Kesikli çizgi, hep en sık sonucu seçmeyi gösterir.',
    days: 'Gün gün',
  },
  bands: {
    title: 'Tahmin ve gerçekleşen',
    said: 'Verdiğimiz olasılık',
    happened: 'Gerçekleşme sıklığı',
    band: 'Yaklaşık {{said}} dediğimizde gerçekleşme oranı {{happened}} oldu.',
    hint: 'Nokta kesikli çizgiye ne kadar yakınsa olasılıklarımız o kadar yerindeydi. Büyük noktalar daha çok tahmin demek.',
  },
};
