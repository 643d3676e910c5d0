import { formatFor } from '../../i18n/format';
import { lightTheme } from '../../ui/theme';
import { accuracyChart } from './charts';

test('a day with nothing settled is a gap, and a day of misses is 0%', () => {
  const days = [
    { date: '2027-01-04', count: 4, hits: 3 },
    { date: '2027-01-05', count: 0, hits: 0 },
    { date: '2027-01-06', count: 2, hits: 0 },
  ];
  const { series } = accuracyChart(days, 0.4, {
    palette: lightTheme.colors,
    format: formatFor('en'),
  });

  expect(series.map(({ data }) => data)).toEqual([
    [0.4, 0.4, 0.4],
    [0.75, null, 0],
  ]);
});
