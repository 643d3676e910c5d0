import type { Catalogue } from '../catalogue';

export const widget: Catalogue['widget'] = {
  title: 'Seguite',
  asOf: 'Aggiornato: {{time}}',
  stale: 'Non aggiornato: {{time}}',
  empty: 'Segui una partita nell’app per vederne qui il risultato.',
  locked: 'Il widget fa parte di Premium e VIP. Tocca per vedere i piani.',
  ended: 'Il tuo piano è scaduto o si è rinnovato. Apri l’app per controllare.',
};
