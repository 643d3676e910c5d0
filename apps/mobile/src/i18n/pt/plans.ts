import type { Catalogue } from '../catalogue';

export const plans: Catalogue['plans'] = {
  title: 'Planos',
  yours: 'Seu plano',
  reason: {
    premiumMarket:
      'Esse mercado faz parte do Premium e do VIP. Ele também será liberado nas suas análises anteriores.',
    vipMarket:
      'Esse mercado faz parte do VIP. Ele também será liberado nas suas análises anteriores.',
    engine: 'O motor de odds e a comparação fazem parte do VIP.',
    dailyLimit: 'Limite diário atingido. Ele reinicia à meia-noite.',
    tracking: 'Você já segue o máximo de jogos do plano Grátis. Com Premium e VIP, segue mais.',
    info: 'Você esgotou as Informações e os Destaques grátis de hoje. Premium e VIP não têm limite.',
    commentary: 'Os comentários coloridos fazem parte do VIP.',
    filter: 'O Filtro, que ordena os jogos do dia por chance, faz parte do VIP.',
    widget: 'O widget da tela inicial faz parte do Premium e do VIP.',
  },
  state: {
    renewing: 'Próximo pagamento: {{date}}',
    cancelled: 'Não será renovado. Último dia: {{date}}',
    grace:
      'Um pagamento falhou. Atualize a forma de pagamento na loja para manter seu plano. Último dia: {{date}}',
    hold: 'Sua assinatura está pausada ou sem pagamento. Retome-a na loja.',
    pending: 'Seu novo plano começa quando a loja receber o primeiro pagamento.',
    ended: 'Sua assinatura terminou.',
    replaced: 'Sua mudança de plano está em andamento.',
  },
  otherStore: 'Cobrado via {{store}}. Altere ou cancele por lá.',
  monthly: '{{price}} por mês',
  pitch: {
    premium: '{{analyses}} análises por dia, mercados Premium, o widget e nenhum anúncio.',
    vip: 'Tudo do Premium, com {{analyses}} análises por dia, todos os mercados, o motor de odds, a comparação, o Filtro e comentários coloridos.',
  },
  buy: 'Assinar o {{plan}}',
  trial: {
    name: 'Teste',
    start: 'Testar {{days}} dias grátis',
    terms:
      '{{analyses}} análises por dia durante {{days}} dias; depois, Premium por {{price}} ao mês. Cancele na loja até 24 horas antes do fim para não pagar nada.',
  },
  renewalTerms:
    'Os planos são renovados automaticamente todo mês pelo preço exibido, até você cancelar na loja. O app também funciona sem assinatura.',
  noPrices: 'Não foi possível carregar os preços da loja.',
  notOnSale: 'Os planos ainda não estão à venda nesta loja.',
  compare: 'Compare os planos',
  feature: {
    analyses: 'Análises por dia',
    tracking: 'Jogos seguidos',
    info: 'Informações e Destaques, jogos por dia',
    noAds: 'Sem anúncios',
    widget: 'Widget da tela inicial',
    premiumMarkets: 'Mercados Premium',
    vipMarkets: 'Mercados VIP',
    vipTools: 'Motor de odds, comparação e Filtro',
  },
  cell: {
    included: 'incluído',
    excluded: 'não incluído',
    unlimited: 'ilimitado',
    withCredits: 'com créditos',
  },
  freeUsesCredits: 'No plano Grátis, cada análise custa um crédito, ganho ao assistir a um vídeo.',
  restore: 'Restaurar compras',
  manage: 'Gerenciar assinatura',
  outcome: {
    bought: 'Seu novo plano está ativo.',
    downgraded: 'Você fica com o VIP até o próximo pagamento e depois passa ao Premium.',
    pending: 'O pagamento está pendente.',
    restored: 'Sua assinatura foi restaurada.',
    nothingToRestore: 'Esta conta da loja não tem assinatura ativa.',
    failed: 'Não foi possível concluir',
    unchecked:
      'Não conseguimos verificar sua compra agora. O que você pagou está garantido, e vamos verificar de novo quando você abrir o app.',
  },
};
