import { rangeOf, withEnd } from './period';

test('the last 30 days end yesterday', () => {
  expect(rangeOf(30, '2027-01-06')).toEqual({ from: '2026-12-08', to: '2027-01-06' });
});

test.each([
  ['from', '2026-12-05', '2026-12-05', '2026-12-20'],
  ['to', '2026-12-31', '2026-12-10', '2026-12-31'],
  ['from', '2026-12-25', '2026-12-25', '2026-12-25'],
  ['to', '2026-12-01', '2026-12-01', '2026-12-01'],
  ['from', '2024-01-01', '2024-01-01', '2024-12-31'],
])('moving "%s" to %s leaves a range that the server accepts', (end, date, from, to) => {
  expect(withEnd({ from: '2026-12-10', to: '2026-12-20' }, end, date)).toEqual({ from, to });
});
