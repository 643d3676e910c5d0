import type { Catalogue } from '../catalogue';

export const errors: Catalogue['errors'] = {
  offline: 'Sei offline. Connettiti e riprova.',
  unavailable: 'Il server non risponde. Riprova tra poco.',
  internal: 'Qualcosa è andato storto da parte nostra. Riprova.',
  invalid_request: 'Un dato non è stato accettato. Controlla e riprova.',
  invalid_signature: 'Verifica non riuscita.',
  too_large: 'Troppi dati per un solo invio.',
  rate_limited: 'Troppe richieste. Aspetta un minuto e riprova.',
  not_found: 'Non è più disponibile.',
  unauthorized: 'Accedi di nuovo.',
  session_ended: 'La sessione è terminata. Accedi di nuovo.',
  sign_in_rejected: 'Accesso con Google non riuscito. Riprova.',
  deletion_pending:
    'Hai chiesto di eliminare questo account. Se accedi, la richiesta è annullata e i dati restano.',
  no_credits: 'Non hai più crediti.',
  daily_limit: 'Limite giornaliero raggiunto. Si azzera a mezzanotte.',
  vip_required: 'Fa parte del piano VIP.',
  info_limit: 'Hai aperto tutte le partite gratuite di oggi. Ne avrai altre a mezzanotte.',
  tracking_limit: 'Segui già tutte le partite consentite dal tuo piano.',
  video_limit: 'Hai guardato tutti i video di oggi. Ne avrai altri a mezzanotte.',
  videos_not_offered: 'Il tuo piano è senza pubblicità.',
  match_cancelled: 'La partita è stata annullata e non si può analizzare. Non hai speso nulla.',
  key_reused: 'L’analisi è già stata salvata con altri dati. Cercala tra le tue analisi.',
  match_not_rated:
    'La stima di questa partita è ancora in preparazione. Riprova tra un minuto. Non hai speso nulla.',
  inputs_outdated:
    'Sono arrivati nuovi risultati e le partite sono state ricompilate. Non hai speso nulla.',
  odds_required: 'Inserisci le quote di casa, pareggio e trasferta.',
  odds_incomplete: 'Mancano alcune quote. Compilale tutte.',
  odds_implausible: 'Queste quote non tornano: le probabilità sommano a molto più o meno del 100%.',
  purchase_invalid: 'Lo store non ha confermato questo acquisto.',
  purchase_belongs_to_another:
    'Questo abbonamento appartiene a un altro account. Accedi con quello per usarlo.',
  store_unavailable:
    'Lo store non risponde. Il tuo acquisto è al sicuro e lo verificheremo di nuovo.',
};
