import { getClubInitials } from './club-initials';

test.each([
  ['Liverpool', 'en', 'LI'],
  ['Crystal Palace', 'en', 'CP'],
  ['AS Saint-Étienne', 'fr', 'SÉ'],
  ['Sivasspor', 'en', 'Sİ'],
  ['Diyarbakır', 'en', 'Dİ'],
  ['Rize', 'tr', 'Rİ'],
  ['Kırıkkale', 'en', 'KI'],
])('%s in the %s locale has the initials %s', (name, locale, expected) => {
  expect(getClubInitials(name, locale)).toBe(expected);
});
