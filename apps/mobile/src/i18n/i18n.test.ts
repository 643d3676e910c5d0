import { LOCALES } from '@fmp/contract/account';
import fc from 'fast-check';
import { formatFor } from './format';
import { catalogues, createTranslator } from './translator';
import { wholePercents } from './whole-percents';

function textsOf(node, path = '') {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) => textsOf(child, `${path}/${key}`));
}

// A singular may spell its count out.
const slotsOf = (text) =>
  [...new Set(text.match(/(?<={{)(?!count\b)\w+/g))].sort((a, b) => a.localeCompare(b));

describe.each(LOCALES)('the %s catalogue', (locale) => {
  const texts = textsOf(catalogues[locale]);

  test('fills the same slots as the English one', () => {
    const slots = (all) => Object.fromEntries(all.map(([path, text]) => [path, slotsOf(text)]));

    expect(slots(texts)).toEqual(slots(textsOf(catalogues.en)));
  });

  test('has no empty text, and none of the words of a betting site', () => {
    const unfit = /^$|\b(tips?|bets?|stakes?|lambda|RPS)\b/i;

    expect(texts.filter(([path, text]) => !path.startsWith('/legal') && unfit.test(text))).toEqual(
      [],
    );
  });
});

test('French counts zero as singular', () => {
  const { t } = createTranslator('fr');

  expect([0, 1, 2].map((count) => t('credits', { count }))).toEqual([
    '0 crédit',
    '1 crédit',
    '2 crédits',
  ]);
});

test('a chance is written as its language does, and never as certain', () => {
  expect(formatFor('tr').percent(0.45)).toBe('%45');
  expect(formatFor('en').percents([0.998, 0.0015, 0.0005])).toEqual(['>99%', '<1%', '<1%']);
});

test('rounded chances add up to 100, and each stays within a point', () => {
  const weights = fc.array(fc.integer({ min: 1, max: 10_000 }), { minLength: 2, maxLength: 9 });
  const sum = (values) => values.reduce((total, value) => total + value);

  fc.assert(
    fc.property(weights, (raw) => {
      const chances = raw.map((weight) => weight / sum(raw));
      const wholes = wholePercents(chances);
      expect(sum(wholes)).toBe(100);
      for (const [index, whole] of wholes.entries())
        expect(Math.abs(whole - chances[index] * 100)).toBeLessThan(1);
    }),
    { seed: 1 },
  );
});
