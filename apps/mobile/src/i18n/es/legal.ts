import type { Catalogue } from '../catalogue';

export const legal: Catalogue['legal'] = {
  title: 'Información legal',
  purpose:
    'Esta app es para mayores de 18 años y solo tiene fines informativos y de entretenimiento. No da consejos, no maneja dinero ni enlaza con servicios de apuestas.',
  estimates: 'Las estimaciones pueden fallar y los resultados pasados no predicen los futuros.',
  terms: 'Condiciones de uso',
  privacy: 'Política de privacidad',
  deletion: {
    action: 'Eliminar cuenta',
    title: '¿Eliminar tu cuenta?',
    effect:
      'Se cerrará tu sesión en todos los dispositivos. A los {{days}} días se borrarán para siempre tus créditos, análisis y demás datos. Si inicias sesión antes, podrás conservarlos.',
    billing:
      'Esto no cancela una suscripción: la tienda seguirá cobrando hasta que la canceles allí.',
    done: 'Tu cuenta se borrará en {{days}} días.',
  },
};
