import type { Catalogue } from '../catalogue';

export const errors: Catalogue['errors'] = {
  offline: 'No tienes conexión. Conéctate y vuelve a intentarlo.',
  unavailable: 'El servidor no responde. Inténtalo en un momento.',
  internal: 'Algo ha fallado por nuestra parte. Vuelve a intentarlo.',
  invalid_request: 'Algún dato no es válido. Revísalo y vuelve a intentarlo.',
  invalid_signature: 'No se ha podido verificar.',
  too_large: 'Son demasiados datos para un solo envío.',
  rate_limited: 'Demasiadas solicitudes. Espera un minuto y vuelve a intentarlo.',
  not_found: 'Esto ya no está disponible.',
  unauthorized: 'Vuelve a iniciar sesión.',
  session_ended: 'Se ha cerrado tu sesión. Vuelve a iniciarla.',
  sign_in_rejected: 'No se ha podido iniciar sesión con Google. Vuelve a intentarlo.',
  deletion_pending:
    'Pediste eliminar esta cuenta. Si inicias sesión, se cancela y conservas tus datos.',
  no_credits: 'No te quedan créditos.',
  daily_limit: 'Has llegado al límite diario. Se renueva a medianoche.',
  vip_required: 'Esto forma parte de VIP.',
  info_limit: 'Ya has abierto todos los partidos gratis de hoy. Tendrás más a medianoche.',
  tracking_limit: 'Ya sigues todos los partidos que permite tu plan.',
  video_limit: 'Ya has visto todos los vídeos de hoy. Tendrás más a medianoche.',
  videos_not_offered: 'Tu plan no tiene anuncios.',
  match_cancelled: 'Este partido se ha cancelado y no se puede analizar. No has gastado nada.',
  key_reused: 'Ese análisis ya se guardó con otros datos. Búscalo en tus análisis.',
  match_not_rated:
    'La estimación de este partido aún se está preparando. Inténtalo en un minuto. No has gastado nada.',
  inputs_outdated:
    'Han llegado resultados nuevos y se han vuelto a rellenar los partidos. No has gastado nada.',
  odds_required: 'Introduce las cuotas de local, empate y visitante.',
  odds_incomplete: 'Faltan algunas de estas cuotas. Rellénalas todas.',
  odds_implausible:
    'Estas cuotas no encajan: sus probabilidades suman mucho más o menos del 100 %.',
  purchase_invalid: 'La tienda no ha podido confirmar esta compra.',
  purchase_belongs_to_another:
    'Esta suscripción pertenece a otra cuenta. Inicia sesión con ella para usarla.',
  store_unavailable: 'La tienda no responde. Tu compra está a salvo y volveremos a comprobarla.',
};
