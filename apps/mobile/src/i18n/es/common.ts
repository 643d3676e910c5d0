import type { Catalogue } from '../catalogue';

export const common: Catalogue['common'] = {
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  retry: 'Reintentar',
  loading: 'Cargando',
  loadFailed: 'No se ha podido cargar',
  today: 'Hoy',
  draw: 'Empate',
  sample: 'Ejemplo',
  seePlans: 'Ver planes',
  disclaimer:
    '18+ · Las estimaciones pueden fallar. Los resultados pasados no predicen los futuros.',
  plan: {
    free: 'Gratis',
    trial: 'Prueba Premium',
    premium: 'Premium',
    vip: 'VIP',
  },
  credits_one: '{{count}} crédito',
  credits_other: '{{count}} créditos',
  analysesLeft_one: 'Queda {{count}} análisis hoy',
  analysesLeft_other: 'Quedan {{count}} análisis hoy',
  offline: {
    title: 'Sin conexión',
    hint: 'Se cargará en cuanto vuelvas a tener conexión.',
  },
  saved: {
    offline: 'Sin conexión. Última actualización: {{time}}',
    serverDown: 'El servidor no responde. Última actualización: {{time}}',
    requestFailed: '{{reason}} Última actualización: {{time}}',
    feedStale: 'Los datos en directo llegan con retraso. Últimos marcadores: {{time}}',
  },
  crash: {
    title: 'Esta pantalla ha dejado de funcionar',
    hint: 'Tu cuenta y tus análisis están a salvo.',
    action: 'Volver a los partidos',
  },
  calendar: {
    title: 'Elegir fecha',
    today: 'Hoy',
    previousYear: 'Año anterior',
    previousMonth: 'Mes anterior',
    nextMonth: 'Mes siguiente',
    nextYear: 'Año siguiente',
  },
  countries: {
    world: 'Internacional',
    'GB-ENG': 'Inglaterra',
    'GB-SCT': 'Escocia',
    'GB-WLS': 'Gales',
    'GB-NIR': 'Irlanda del Norte',
    CN: 'China',
    RU: 'Rusia',
    US: 'Estados Unidos',
  },
};
