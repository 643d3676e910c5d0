import type { Catalogue } from '../catalogue';

export const legal: Catalogue['legal'] = {
  title: 'Informações legais',
  purpose:
    'Este app é para maiores de 18 anos e serve apenas para informação e entretenimento. Ele não dá conselhos, não movimenta dinheiro nem tem links para serviços de apostas.',
  estimates: 'Estimativas podem errar, e resultados passados não preveem os futuros.',
  terms: 'Termos de uso',
  privacy: 'Política de privacidade',
  deletion: {
    action: 'Excluir conta',
    title: 'Excluir sua conta?',
    effect:
      'Sua sessão será encerrada em todos os aparelhos. Após {{days}} dias, seus créditos, análises e demais dados serão apagados para sempre. Se entrar antes disso, você poderá mantê-los.',
    billing: 'Isso não cancela uma assinatura: a loja continua cobrando até você cancelar por lá.',
    done: 'Sua conta será apagada em {{days}} dias.',
  },
};
