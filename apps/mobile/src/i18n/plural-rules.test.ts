import { removeBuiltInsMissingInHermes } from '../../test/hermes-built-ins';
import { LANGUAGES } from './languages';
import { createTranslator } from './translator';

const { PluralRules } = Intl;

beforeAll(() => {
  removeBuiltInsMissingInHermes();
  require('./plural-rules');
});

test('French uses the singular for 0 and 1', () => {
  const { t } = createTranslator('fr');
  expect([0, 1, 2].map((count) => t('credits', { count }))).toEqual([
    '0 crédit',
    '1 crédit',
    '2 crédits',
  ]);
});

test.each(Object.keys(LANGUAGES))("the polyfill matches Node's plural rules for %s", (locale) => {
  const selectForms = (rules) => [0, 1, 1.5, 2, 11, 1000, 1200].map((count) => rules.select(count));
  expect(selectForms(new Intl.PluralRules(locale))).toEqual(selectForms(new PluralRules(locale)));
});
