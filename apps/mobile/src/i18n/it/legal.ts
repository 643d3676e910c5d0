import type { Catalogue } from '../catalogue';

export const legal: Catalogue['legal'] = {
  title: 'Note legali',
  purpose:
    'Questa app è riservata a chi ha almeno 18 anni e ha solo scopo informativo e di intrattenimento. Non dà consigli, non gestisce denaro e non rimanda a servizi di scommesse.',
  estimates: 'Le stime possono sbagliare e i risultati passati non predicono quelli futuri.',
  terms: 'Termini d’uso',
  privacy: 'Informativa privacy',
  deletion: {
    action: 'Elimina account',
    title: 'Eliminare il tuo account?',
    effect:
      'Tutte le tue sessioni verranno chiuse. Dopo {{days}} giorni crediti, analisi e ogni altro dato saranno cancellati per sempre. Se accedi prima, potrai mantenerli.',
    billing:
      'Questo non disdice un abbonamento: lo store continua ad addebitarlo finché non lo disdici lì.',
    done: 'Il tuo account sarà cancellato tra {{days}} giorni.',
  },
};
