import { sortLeagues } from './sort-leagues';

const COUNTRY_NAMES = { AL: 'Albania', DZ: 'Algeria', AT: 'Austria', 'GB-ENG': 'England' };

function getSortedKeys(keys, sampleKey) {
  const leagues = keys.map((key) => {
    const [country, name] = key.split('/');
    return { id: key, country, name, sample: key === sampleKey };
  });
  const collation = {
    getCountryName: (code) => COUNTRY_NAMES[code],
    compare: new Intl.Collator('en').compare,
  };
  return sortLeagues(leagues, collation).map(({ id }) => id);
}

test('a major league comes before another country’s league of the same name', () => {
  expect(getSortedKeys(['AL/Premier League', 'GB-ENG/Premier League'])).toEqual([
    'GB-ENG/Premier League',
    'AL/Premier League',
  ]);
});

test('other leagues sort by country name and then by league name', () => {
  expect(getSortedKeys(['AT/Cup', 'DZ/Ligue 1', 'AT/Bundesliga'])).toEqual([
    'DZ/Ligue 1',
    'AT/Bundesliga',
    'AT/Cup',
  ]);
});

test('a sample league comes last', () => {
  expect(getSortedKeys(['AL/Cup', 'AT/Cup'], 'AL/Cup')).toEqual(['AT/Cup', 'AL/Cup']);
});
