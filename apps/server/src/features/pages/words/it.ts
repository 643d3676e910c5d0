import { PURGE_AFTER_DAYS } from '@fmp/contract/deletion';
import type { Words } from './en.ts';

export const it: Words = {
  language: 'Italiano',
  languages: 'Lingue',
  contact: 'Titolare e contatti',
  pages: {
    privacy: {
      title: 'Informativa sulla privacy',
      sections: [
        {
          heading: 'Che cosa conserviamo',
          text: 'L’identificativo del tuo account Google, ma non il nome né l’indirizzo email. La lingua, il fuso orario e la conferma che hai almeno 18 anni. Accessi, crediti, uso giornaliero, analisi, partite seguite e campionati preferiti. Gli identificativi e lo stato di abbonamenti e video con premio. Il tuo indirizzo IP è usato per breve tempo per limitare gli abusi.',
        },
        {
          heading: 'Perché',
          text: 'Solo per fornirti il servizio che hai richiesto e mantenerlo sicuro. Non vendiamo i tuoi dati.',
        },
        {
          heading: 'Altre società',
          text: 'Google gestisce l’accesso. Google Play o l’App Store incassano i pagamenti e ricevono l’identificativo del tuo account in questa app; noi non vediamo mai la tua carta. Se scegli di guardare un video con il piano Gratis, Google AdMob riceve quell’identificativo e dati sul tuo dispositivo, con il tuo consenso dove la legge lo richiede. Puoi modificarlo nelle Impostazioni.',
        },
        {
          heading: 'I tuoi diritti',
          text: `Conserviamo i tuoi dati finché non elimini l’account e li cancelliamo ${PURGE_AFTER_DAYS} giorni dopo la richiesta. Scrivici per averne una copia, correggerli od opporti al loro uso. Puoi anche presentare reclamo all’autorità per la protezione dei dati.`,
        },
      ],
    },
    terms: {
      title: 'Termini d’uso',
      sections: [
        {
          heading: 'Il servizio',
          text: 'L’app è riservata ai maggiori di 18 anni e ha solo scopo informativo e di intrattenimento. Non dà consigli, non gestisce denaro e non rimanda a servizi di scommesse.',
        },
        {
          heading: 'Stime',
          text: 'Le stime possono sbagliare e i risultati passati non predicono quelli futuri. Punteggi e altri dati possono essere in ritardo o errati. Ogni decisione che prendi è tua.',
        },
        {
          heading: 'Crediti e limiti',
          text: 'I crediti non scadono e non possono essere venduti, trasferiti o convertiti in denaro. I limiti giornalieri si azzerano alla tua mezzanotte locale. L’account è personale: possiamo chiuderlo se è automatizzato, rivenduto o usato per aggirare un limite.',
        },
        {
          heading: 'Abbonamenti',
          text: 'Google Play o l’App Store addebitano Premium e VIP ogni mese, al prezzo mostrato prima dell’acquisto, finché non disdici nello store. La prova gratuita, una per account, diventa a pagamento se non disdici almeno 24 ore prima della fine. I rimborsi sono gestiti dallo store. I tuoi diritti di consumatore restano invariati.',
        },
      ],
    },
    'delete-account': {
      title: 'Elimina il tuo account',
      sections: [
        {
          heading: 'Che cosa succede',
          text: `Tutte le tue sessioni vengono chiuse subito. Dopo ${PURGE_AFTER_DAYS} giorni l’account e tutti i suoi dati sono cancellati per sempre, compresi crediti e analisi. Per mantenerlo, accedi all’app prima di allora.`,
        },
        {
          heading: 'Prima disdici l’abbonamento',
          text: 'Eliminare l’account non interrompe gli addebiti di Google Play o dell’App Store.',
        },
        {
          heading: 'Come richiederlo',
          text: 'Usa le Impostazioni dell’app, oppure accedi qui con lo stesso account Google e conferma.',
        },
      ],
    },
  },
  form: {
    confirm: 'Elimina il mio account',
    done: `Richiesta ricevuta. I tuoi dati saranno cancellati entro ${PURGE_AFTER_DAYS} giorni.`,
    unknown: 'Non abbiamo dati per questo account Google.',
    failed: 'Non ha funzionato. Riprova o scrivici.',
  },
};
