import type { Catalogue } from '../catalogue';

export const plans: Catalogue['plans'] = {
  title: 'Piani',
  yours: 'Il tuo piano',
  reason: {
    premiumMarket:
      'Quel mercato fa parte di Premium e VIP. Si sbloccherà anche nelle tue analisi passate.',
    vipMarket: 'Quel mercato fa parte di VIP. Si sbloccherà anche nelle tue analisi passate.',
    engine: 'Il motore delle quote e il Confronto fanno parte di VIP.',
    dailyLimit: 'Limite giornaliero raggiunto. Si azzera a mezzanotte.',
    tracking:
      'Segui già il massimo di partite del piano Gratis. Con Premium e VIP puoi seguirne di più.',
    info: 'Hai esaurito Info e Spunti gratuiti di oggi. Premium e VIP non hanno limiti.',
    commentary: 'Il commento a colori fa parte di VIP.',
    filter: 'Il Filtro, che ordina le partite del giorno per probabilità, fa parte di VIP.',
    widget: 'Il widget per la schermata Home fa parte di Premium e VIP.',
  },
  state: {
    renewing: 'Prossimo pagamento: {{date}}',
    cancelled: 'Non si rinnova. Ultimo giorno: {{date}}',
    grace:
      'Un pagamento non è riuscito. Aggiorna il metodo di pagamento nello store per mantenere il piano. Ultimo giorno: {{date}}',
    hold: 'Il tuo abbonamento è in pausa o non pagato. Riattivalo nello store.',
    pending: 'Il nuovo piano inizierà quando lo store avrà incassato il primo pagamento.',
    ended: 'Il tuo abbonamento è terminato.',
    replaced: 'Il cambio di piano è in corso.',
  },
  otherStore: 'Addebitato tramite {{store}}. Modificalo o disdicilo lì.',
  monthly: '{{price}} al mese',
  pitch: {
    premium: '{{analyses}} analisi al giorno, mercati Premium, il widget e niente pubblicità.',
    vip: 'Tutto Premium, con {{analyses}} analisi al giorno, tutti i mercati, il motore delle quote, il Confronto, il Filtro e il commento a colori.',
  },
  buy: 'Acquista {{plan}}',
  trial: {
    name: 'Prova',
    start: 'Prova gratis per {{days}} giorni',
    terms:
      '{{analyses}} analisi al giorno per {{days}} giorni, poi Premium a {{price}} al mese. Disdici nello store almeno 24 ore prima della fine per non pagare nulla.',
  },
  renewalTerms:
    'I piani si rinnovano automaticamente ogni mese al prezzo indicato, finché non disdici nello store. L’app funziona anche senza abbonamento.',
  noPrices: 'Impossibile caricare i prezzi dello store.',
  notOnSale: 'I piani non sono ancora in vendita in questo store.',
  compare: 'Confronta i piani',
  feature: {
    analyses: 'Analisi al giorno',
    tracking: 'Partite seguite',
    info: 'Info e Spunti, partite al giorno',
    noAds: 'Niente pubblicità',
    widget: 'Widget per la Home',
    premiumMarkets: 'Mercati Premium',
    vipMarkets: 'Mercati VIP',
    vipTools: 'Motore delle quote, Confronto e Filtro',
  },
  cell: {
    included: 'incluso',
    excluded: 'non incluso',
    unlimited: 'senza limiti',
    withCredits: 'con crediti',
  },
  freeUsesCredits:
    'Con il piano Gratis ogni analisi costa un credito, che si ottiene guardando un video.',
  restore: 'Ripristina acquisti',
  manage: 'Gestisci abbonamento',
  outcome: {
    bought: 'Il tuo nuovo piano è attivo.',
    downgraded: 'Mantieni VIP fino al prossimo pagamento, poi passi a Premium.',
    pending: 'Il pagamento è in sospeso.',
    restored: 'Il tuo abbonamento è stato ripristinato.',
    nothingToRestore: 'Questo account dello store non ha abbonamenti attivi.',
    failed: 'Operazione non riuscita',
    unchecked:
      'Non siamo riusciti a verificare l’acquisto. Quanto hai pagato è al sicuro e riproveremo alla prossima apertura dell’app.',
  },
};
