import type { Catalogue } from '../catalogue';

export const account: Catalogue['account'] = {
  welcome: {
    chances: 'Veja a chance de cada resultado de um jogo, e o porquê.',
    live: 'Acompanhe o placar e as chances ao vivo.',
    record: 'Confira quantas vezes acertamos, erros incluídos.',
  },
  signIn: {
    adult: 'Tenho 18 anos ou mais',
    google: 'Entrar com o Google',
    terms: 'Apenas para adultos, para informação e entretenimento. Estimativas podem errar.',
    keepTitle: 'Manter sua conta?',
    keep: 'Manter minha conta',
  },
  settings: {
    title: 'Configurações',
    language: 'Idioma',
    signOut: 'Sair',
    signOutTitle: 'Sair deste celular?',
    signOutMessage:
      'Seus lembretes e cópias offline são apagados dele. Seus créditos e análises ficam na sua conta.',
  },
};
