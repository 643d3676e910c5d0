import { formResult } from '@fmp/contract/league-facts';
import * as v from 'valibot';
import { formSchema, initialValues } from './form';
import { nextResult } from './next-result';

const inputs = {
  match: { home: { name: 'Marés' }, away: { name: 'İncesu' } },
  rows: { home: [{ scored: 2, conceded: 0 }], away: [] },
  odds: { home: 2.5, draw: 3.2, away: 3 },
};
const initial = initialValues(inputs, String);

function parse(changes) {
  const values = { ...initial, ...changes };
  return v.safeParse(formSchema(values, initial, true), values);
}

test.each(['2,50', '2.50', ' 2.5 '])('odds typed as "%s" read as 2.5', (home) => {
  expect(parse({ engine: 'odds', odds: { ...initial.odds, home } }).output.odds.home).toBe(2.5);
});

test.each(['2,5x', '1', '101', '-2'])(
  'odds typed as "%s" are a fault of that field, but only where odds count',
  (home) => {
    const odds = { ...initial.odds, home };

    expect(parse({ engine: 'compare', odds }).issues.map(v.getDotPath)).toEqual(['odds.home']);
    expect(parse({ engine: 'stat', odds }).success).toBe(true);
  },
);

test('a short stored history passes untouched, and needs three rows once edited', () => {
  const rows = { ...initial.rows, home: [{ scored: '3', conceded: '0' }] };

  expect(parse({}).success).toBe(true);
  expect(parse({ rows }).issues.map(v.getDotPath)).toEqual(['rows.home']);
});

test('the result chip moves every score to the next result by the fewest goals', () => {
  const following = { win: 'draw', draw: 'loss', loss: 'win' };
  for (let scored = 0; scored <= 20; scored++) {
    for (let conceded = 0; conceded <= 20; conceded++) {
      const next = nextResult([scored, conceded]);
      const margin = Math.abs(scored - conceded);

      expect(formResult(...next)).toBe(following[formResult(scored, conceded)]);
      expect(Math.abs(next[0] - scored) + Math.abs(next[1] - conceded)).toBe(
        scored > conceded ? margin : margin + 1,
      );
      expect(next.every((goals) => goals >= 0 && goals <= 20)).toBe(true);
    }
  }
});
