import { expect, test } from 'vitest';
import { countryCode } from './country-code.ts';

test.each(
  Object.entries({
    Turkey: 'TR',
    USA: 'US',
    England: 'GB-ENG',
    'Northern-Ireland': 'GB-NIR',
    'Czech-Republic': 'CZ',
    'Guinea-Bissau': 'GW',
    'Congo-DR': 'CD',
    Curacao: 'CW',
    World: 'world',
    'GB-SCT': 'GB-SCT',
    Atlantis: 'Atlantis',
  }),
)('%s is stored as %s', (name, code) => {
  expect(countryCode(name)).toBe(code);
});
