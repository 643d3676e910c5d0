import { PURGE_AFTER_DAYS } from '@fmp/contract/deletion';
import type { Words } from './en.ts';

export const es: Words = {
  language: 'Español',
  languages: 'Idiomas',
  contact: 'Responsable y contacto',
  pages: {
    privacy: {
      title: 'Política de privacidad',
      sections: [
        {
          heading: 'Qué guardamos',
          text: 'El identificador de tu cuenta de Google, pero no tu nombre ni tu correo. Tu idioma, tu zona horaria y la confirmación de que tienes 18 años o más. Tus sesiones, créditos, uso diario, análisis, partidos seguidos y ligas favoritas. Los identificadores y estados de tus suscripciones y vídeos con recompensa. Tu dirección IP se usa brevemente para limitar abusos.',
        },
        {
          heading: 'Para qué',
          text: 'Solo para prestarte el servicio en el que te registraste y mantenerlo seguro. No vendemos tus datos.',
        },
        {
          heading: 'Otras empresas',
          text: 'Google inicia tu sesión. Google Play o el App Store cobran tus pagos y reciben el identificador de tu cuenta en esta app; nunca vemos tu tarjeta. Si decides ver un vídeo en el plan Gratis, Google AdMob recibe ese identificador y datos de tu dispositivo, con tu consentimiento donde la ley lo exige. Puedes cambiarlo en Ajustes.',
        },
        {
          heading: 'Tus derechos',
          text: `Guardamos tus datos hasta que elimines tu cuenta y los borramos ${PURGE_AFTER_DAYS} días después de tu solicitud. Escríbenos para obtener una copia, corregirlos u oponerte a su uso. También puedes reclamar ante tu autoridad de protección de datos.`,
        },
      ],
    },
    terms: {
      title: 'Condiciones de uso',
      sections: [
        {
          heading: 'El servicio',
          text: 'La app es para mayores de 18 años y solo tiene fines informativos y de entretenimiento. No da consejos, no maneja dinero ni enlaza con servicios de apuestas.',
        },
        {
          heading: 'Estimaciones',
          text: 'Las estimaciones pueden fallar y los resultados pasados no predicen los futuros. Los marcadores y otros datos pueden llegar tarde o con errores. Cualquier decisión que tomes es tuya.',
        },
        {
          heading: 'Créditos y límites',
          text: 'Los créditos no caducan y no se pueden vender, transferir ni cambiar por dinero. Los límites diarios se reinician a tu medianoche local. Tu cuenta es personal: podemos cerrarla si se automatiza, se revende o se usa para eludir un límite.',
        },
        {
          heading: 'Suscripciones',
          text: 'Google Play o el App Store cobran Premium y VIP cada mes, al precio mostrado antes de comprar, hasta que canceles allí. La prueba gratuita, una por cuenta, pasa a ser de pago si no cancelas al menos 24 horas antes de que termine. La tienda gestiona los reembolsos. Tus derechos como consumidor no se ven afectados.',
        },
      ],
    },
    'delete-account': {
      title: 'Eliminar tu cuenta',
      sections: [
        {
          heading: 'Qué ocurre',
          text: `Tu sesión se cierra de inmediato en todos los dispositivos. A los ${PURGE_AFTER_DAYS} días, tu cuenta y todos sus datos se borran para siempre, incluidos créditos y análisis. Para conservarla, inicia sesión en la app antes.`,
        },
        {
          heading: 'Cancela antes tu suscripción',
          text: 'Eliminar tu cuenta no impide que Google Play o el App Store sigan cobrándote.',
        },
        {
          heading: 'Cómo solicitarlo',
          text: 'Usa Ajustes en la app, o inicia sesión aquí con la misma cuenta de Google y confirma.',
        },
      ],
    },
  },
  form: {
    confirm: 'Eliminar mi cuenta',
    done: `Solicitud recibida. Tus datos se borrarán en un plazo de ${PURGE_AFTER_DAYS} días.`,
    unknown: 'No tenemos datos de esa cuenta de Google.',
    failed: 'No ha funcionado. Inténtalo de nuevo o escríbenos.',
  },
};
