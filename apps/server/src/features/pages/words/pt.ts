import { PURGE_AFTER_DAYS } from '@fmp/contract/deletion';
import type { Words } from './en.ts';

export const pt: Words = {
  language: 'Português',
  languages: 'Idiomas',
  contact: 'Responsável e contato',
  pages: {
    privacy: {
      title: 'Política de privacidade',
      sections: [
        {
          heading: 'O que guardamos',
          text: 'O identificador da sua conta do Google, mas não seu nome nem seu e-mail. Seu idioma, fuso horário e a confirmação de que você tem 18 anos ou mais. Suas sessões, créditos, uso diário, análises, jogos acompanhados e ligas favoritas. Os identificadores e a situação das suas assinaturas e vídeos premiados. Seu endereço IP é usado por pouco tempo para limitar abusos.',
        },
        {
          heading: 'Para quê',
          text: 'Apenas para prestar o serviço em que você se cadastrou e mantê-lo seguro. Não vendemos seus dados.',
        },
        {
          heading: 'Outras empresas',
          text: 'O Google faz o seu login. O Google Play ou a App Store cobra seus pagamentos e recebe o identificador da sua conta neste app; nunca vemos seu cartão. Se você assistir a um vídeo no plano Grátis, o Google AdMob recebe esse identificador e dados do seu aparelho, com seu consentimento onde a lei exige. Você pode alterá-lo nas Configurações.',
        },
        {
          heading: 'Seus direitos',
          text: `Guardamos seus dados até você excluir a conta e os apagamos ${PURGE_AFTER_DAYS} dias após o pedido. Escreva para nós para obter uma cópia, corrigi-los ou se opor ao uso deles. Você também pode reclamar à autoridade de proteção de dados.`,
        },
      ],
    },
    terms: {
      title: 'Termos de uso',
      sections: [
        {
          heading: 'O serviço',
          text: 'O app é para maiores de 18 anos e serve apenas para informação e entretenimento. Ele não dá conselhos, não movimenta dinheiro nem tem links para serviços de apostas.',
        },
        {
          heading: 'Estimativas',
          text: 'Estimativas podem errar, e resultados passados não preveem os futuros. Placares e outros dados podem atrasar ou conter erros. Qualquer decisão que você tomar é sua.',
        },
        {
          heading: 'Créditos e limites',
          text: 'Os créditos não expiram e não podem ser vendidos, transferidos nem trocados por dinheiro. Os limites diários reiniciam à meia-noite local. Sua conta é pessoal: podemos encerrá-la se for automatizada, revendida ou usada para burlar um limite.',
        },
        {
          heading: 'Assinaturas',
          text: 'O Google Play ou a App Store cobra o Premium e o VIP todo mês, pelo preço exibido antes da compra, até você cancelar na loja. O teste grátis, um por conta, vira assinatura paga se você não cancelar até 24 horas antes do fim. A loja cuida dos reembolsos. Seus direitos de consumidor não são afetados.',
        },
      ],
    },
    'delete-account': {
      title: 'Excluir sua conta',
      sections: [
        {
          heading: 'O que acontece',
          text: `Sua sessão é encerrada na hora em todos os aparelhos. Após ${PURGE_AFTER_DAYS} dias, sua conta e todos os dados são apagados para sempre, inclusive créditos e análises. Para mantê-la, entre no app antes disso.`,
        },
        {
          heading: 'Cancele a assinatura antes',
          text: 'Excluir a conta não interrompe as cobranças do Google Play ou da App Store.',
        },
        {
          heading: 'Como pedir',
          text: 'Use as Configurações do app, ou entre aqui com a mesma conta do Google e confirme.',
        },
      ],
    },
  },
  form: {
    confirm: 'Excluir minha conta',
    done: `Pedido recebido. Seus dados serão apagados em até ${PURGE_AFTER_DAYS} dias.`,
    unknown: 'Não temos dados dessa conta do Google.',
    failed: 'Não deu certo. Tente de novo ou escreva para nós.',
  },
};
