import type { Catalogue } from '../catalogue';

export const errors: Catalogue['errors'] = {
  offline: 'Çevrimdışısın. Bağlanıp tekrar dene.',
  unavailable: 'Sunucumuz yanıt vermiyor. Birazdan tekrar dene.',
  internal: 'Bizim tarafımızda bir sorun oluştu. Tekrar dene.',
  invalid_request: 'Girilen bilgilerden biri kabul edilmedi. Kontrol edip tekrar dene.',
  invalid_signature: 'Doğrulanamadı.',
  too_large: 'Bu, tek seferde gönderilemeyecek kadar büyük.',
  rate_limited: 'Çok fazla istek gönderildi. Bir dakika bekleyip tekrar dene.',
  not_found: 'Bu içerik artık mevcut değil.',
  unauthorized: 'Lütfen yeniden giriş yap.',
  session_ended: 'Oturumun kapandı. Lütfen yeniden giriş yap.',
  sign_in_rejected: 'Google ile giriş yapılamadı. Tekrar dene.',
  deletion_pending:
    'Bu hesabın silinmesini istemiştin. Giriş yaparsan silme iptal edilir ve verilerin korunur.',
  no_credits: 'Kredin kalmadı.',
  daily_limit: 'Günlük sınıra ulaştın. Gece yarısı yenilenir.',
  vip_required: 'Bu özellik VIP planında.',
  info_limit: 'Bugünkü ücretsiz maç haklarını kullandın. Gece yarısı yenilenir.',
  tracking_limit: 'Planının izin verdiği kadar maç takip ediyorsun.',
  video_limit: 'Bugünkü videoların hepsini izledin. Gece yarısı yenilenir.',
  videos_not_offered: 'Planında reklam yok.',
  match_cancelled: 'Bu maç iptal edildiği için analiz edilemez. Hakkından düşülmedi.',
  key_reused: 'Bu analiz başka değerlerle zaten kaydedildi. Analizlerine bak.',
  match_not_rated:
    'Bu maçın tahmini henüz hazırlanıyor. Bir dakika sonra tekrar dene. Hakkından düşülmedi.',
  inputs_outdated: 'Yeni sonuçlar geldiği için maçlar yeniden dolduruldu. Hakkından düşülmedi.',
  odds_required: 'Ev sahibi, beraberlik ve deplasman oranlarını gir.',
  odds_incomplete: 'Bu oranların bir kısmı eksik. Hepsini doldur.',
  odds_implausible: 'Bu oranlar birbiriyle uyuşmuyor: olasılıkların toplamı %100’den çok uzak.',
  purchase_invalid: 'Mağaza bu satın almayı doğrulayamadı.',
  purchase_belongs_to_another:
    'Bu abonelik başka bir hesaba ait. Kullanmak için o hesapla giriş yap.',
  store_unavailable: 'Mağaza yanıt vermiyor. Satın alman güvende, yeniden kontrol edeceğiz.',
};
