// The package's main entry would load every language.
import countries from 'i18n-iso-countries/index.js';
import english from 'i18n-iso-countries/langs/en.json' with { type: 'json' };

countries.registerLocale(english);

/** Football's own nations, and the names that ISO 3166 spells another way. */
const FOOTBALL_NAMES = new Map([
  ['england', 'GB-ENG'],
  ['scotland', 'GB-SCT'],
  ['wales', 'GB-WLS'],
  ['northern ireland', 'GB-NIR'],
  ['world', 'world'],
  ['bosnia', 'BA'],
  ['brunei', 'BN'],
  ['chinese taipei', 'TW'],
  ['congo dr', 'CD'],
  ['laos', 'LA'],
  ['macedonia', 'MK'],
  ['moldova', 'MD'],
  ['syria', 'SY'],
]);

/** A country's code, as in the contract's `League`. A place that has no code keeps its name. */
export function countryCode(englishName: string): string {
  const spaced = englishName
    .normalize('NFKC')
    .replace(/[-.\s]+/g, ' ')
    .trim();
  return (
    FOOTBALL_NAMES.get(spaced.toLowerCase()) ??
    countries.getSimpleAlpha2Code(spaced, 'en') ??
    countries.getSimpleAlpha2Code(englishName, 'en') ??
    englishName
  );
}
