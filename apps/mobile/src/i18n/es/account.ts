import type { Catalogue } from '../catalogue';

export const account: Catalogue['account'] = {
  welcome: {
    chances: 'Mira qué probabilidad tiene cada resultado de un partido, y por qué.',
    live: 'Sigue el marcador y las probabilidades en directo.',
    record: 'Comprueba cuántas veces acertamos, fallos incluidos.',
  },
  signIn: {
    adult: 'Tengo 18 años o más',
    google: 'Iniciar sesión con Google',
    terms:
      'Solo para adultos y con fines informativos y de entretenimiento. Las estimaciones pueden fallar.',
    keepTitle: '¿Conservar tu cuenta?',
    keep: 'Conservar mi cuenta',
  },
  settings: {
    title: 'Ajustes',
    language: 'Idioma',
    signOut: 'Cerrar sesión',
    signOutTitle: '¿Cerrar sesión en este teléfono?',
    signOutMessage:
      'Se borran de él tus recordatorios y las copias sin conexión. Tus créditos y análisis siguen en tu cuenta.',
  },
};
