import type { Catalogue } from '../catalogue';

export const errors: Catalogue['errors'] = {
  offline: 'Você está sem conexão. Conecte-se e tente de novo.',
  unavailable: 'O servidor não responde. Tente de novo em instantes.',
  internal: 'Algo deu errado do nosso lado. Tente de novo.',
  invalid_request: 'Algum dado não foi aceito. Confira e tente de novo.',
  invalid_signature: 'Não foi possível verificar.',
  too_large: 'São dados demais para um só envio.',
  rate_limited: 'Muitas solicitações. Espere um minuto e tente de novo.',
  not_found: 'Isto não está mais disponível.',
  unauthorized: 'Entre novamente.',
  session_ended: 'Sua sessão terminou. Entre novamente.',
  sign_in_rejected: 'Não foi possível entrar com o Google. Tente de novo.',
  deletion_pending:
    'Você pediu para excluir esta conta. Ao entrar, o pedido é cancelado e seus dados ficam.',
  no_credits: 'Você não tem mais créditos.',
  daily_limit: 'Limite diário atingido. Ele renova à meia-noite.',
  vip_required: 'Isto faz parte do VIP.',
  info_limit: 'Você já abriu todos os jogos grátis de hoje. À meia-noite tem mais.',
  tracking_limit: 'Você já segue todos os jogos que seu plano permite.',
  video_limit: 'Você já viu todos os vídeos de hoje. À meia-noite tem mais.',
  videos_not_offered: 'Seu plano não tem anúncios.',
  match_cancelled: 'Este jogo foi cancelado e não pode ser analisado. Nada foi gasto.',
  key_reused: 'Essa análise já foi salva com outros dados. Veja em suas análises.',
  match_not_rated:
    'A estimativa deste jogo ainda está sendo preparada. Tente de novo em um minuto. Nada foi gasto.',
  inputs_outdated:
    'Chegaram novos resultados e os jogos foram preenchidos de novo. Nada foi gasto.',
  odds_required: 'Informe as odds de mandante, empate e visitante.',
  odds_incomplete: 'Faltam algumas dessas odds. Preencha todas.',
  odds_implausible: 'Essas odds não fecham: as chances somam bem mais ou bem menos que 100%.',
  purchase_invalid: 'A loja não confirmou esta compra.',
  purchase_belongs_to_another: 'Esta assinatura pertence a outra conta. Entre com ela para usar.',
  store_unavailable: 'A loja não responde. Sua compra está garantida e vamos conferir de novo.',
};
