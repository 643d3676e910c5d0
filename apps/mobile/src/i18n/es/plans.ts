import type { Catalogue } from '../catalogue';

export const plans: Catalogue['plans'] = {
  title: 'Planes',
  yours: 'Tu plan',
  reason: {
    premiumMarket:
      'Ese mercado es de Premium y VIP. Al mejorar tu plan, se abre también en tus análisis anteriores.',
    vipMarket:
      'Ese mercado es de VIP. Al mejorar tu plan, se abre también en tus análisis anteriores.',
    engine: 'El motor de cuotas y Comparar son de VIP.',
    dailyLimit: 'Límite diario alcanzado. Se reinicia a medianoche.',
    tracking:
      'Ya sigues el máximo de partidos del plan Gratis. Con Premium y VIP puedes seguir más.',
    info: 'Has agotado por hoy la Información y las Claves gratis. Premium y VIP no tienen límite.',
    commentary: 'Los comentarios en color son de VIP.',
    filter: 'El Filtro, que ordena los partidos del día por probabilidad, es de VIP.',
    widget: 'El widget de inicio es de Premium y VIP.',
  },
  state: {
    renewing: 'Próximo pago: {{date}}',
    cancelled: 'No se renovará. Último día: {{date}}',
    grace:
      'Ha fallado un pago. Actualiza tu forma de pago en la tienda para conservar tu plan. Último día: {{date}}',
    hold: 'Tu suscripción está en pausa o sin pagar. Reanúdala en la tienda.',
    pending: 'Tu nuevo plan empezará cuando la tienda cobre el primer pago.',
    ended: 'Tu suscripción ha terminado.',
    replaced: 'Tu cambio de plan está en curso.',
  },
  otherStore: 'Se factura a través de {{store}}. Cámbiala o cancélala allí.',
  monthly: '{{price}} al mes',
  pitch: {
    premium: '{{analyses}} análisis al día, mercados Premium, el widget y sin anuncios.',
    vip: 'Todo Premium, con {{analyses}} análisis al día, todos los mercados, el motor de cuotas, Comparar, el Filtro y comentarios en color.',
  },
  buy: 'Comprar {{plan}}',
  trial: {
    name: 'Prueba',
    start: 'Probar {{days}} días gratis',
    terms:
      '{{analyses}} análisis al día durante {{days}} días; después, Premium por {{price}} al mes. Cancela en la tienda al menos 24 horas antes del final para no pagar nada.',
  },
  renewalTerms:
    'Los planes se renuevan automáticamente cada mes al precio indicado hasta que canceles en la tienda. La app también funciona sin suscripción.',
  noPrices: 'No se han podido cargar los precios de la tienda.',
  notOnSale: 'Los planes aún no están a la venta en esta tienda.',
  compare: 'Compara los planes',
  feature: {
    analyses: 'Análisis al día',
    tracking: 'Partidos seguidos',
    info: 'Información y Claves, partidos al día',
    noAds: 'Sin anuncios',
    widget: 'Widget de inicio',
    premiumMarkets: 'Mercados Premium',
    vipMarkets: 'Mercados VIP',
    vipTools: 'Motor de cuotas, Comparar y Filtro',
  },
  cell: {
    included: 'incluido',
    excluded: 'no incluido',
    unlimited: 'sin límite',
    withCredits: 'con créditos',
  },
  freeUsesCredits:
    'En el plan Gratis, cada análisis cuesta un crédito, que se gana viendo un vídeo.',
  restore: 'Restaurar compras',
  manage: 'Gestionar suscripción',
  outcome: {
    bought: 'Tu nuevo plan está activo.',
    downgraded: 'Conservas VIP hasta el próximo pago y después pasas a Premium.',
    pending: 'El pago está pendiente.',
    restored: 'Se ha restaurado tu suscripción.',
    nothingToRestore: 'Esta cuenta de la tienda no tiene ninguna suscripción activa.',
    failed: 'No se ha podido completar',
    unchecked:
      'No hemos podido comprobar tu compra. Lo que hayas pagado está a salvo y lo comprobaremos cuando vuelvas a abrir la app.',
  },
};
