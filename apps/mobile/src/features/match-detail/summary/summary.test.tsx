import { fireEvent, screen } from '@testing-library/react-native';
import { renderInApp } from '../../../../test/render';
import { lightTheme } from '../../../ui/theme';
import { ChancesCard } from './ChancesCard';
import { coveredSpells, gapsBetween } from './coverage';
import { PressureCard } from './PressureCard';
import { Timeline } from './Timeline';

const sides = { home: { name: 'Beşiktaş' }, away: { name: 'Göztepe' } };
const minutes = (from, to, value) =>
  Array.from({ length: to - from + 1 }, (_, index) => ({ minute: from + index, value }));
const event = (more) => ({ added: null, player: null, otherPlayer: null, detail: null, ...more });
const spokenRows = () =>
  screen
    .getAllByLabelText(/^Minute/)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);

/** How many shapes Skia paints in each of these colours. */
async function painted(...tones) {
  const chart = screen.getByRole('img');
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  return tones.map(
    (tone) =>
      chart.queryAll(({ props }) => props.path && props.color === lightTheme.colors[tone]).length,
  );
}

test('the story of the chances is drawn and spoken with its turning points', async () => {
  const kickOff = [0.5, 0.3, 0.2];
  const path = [
    { minute: 0, chances: kickOff },
    { minute: 30, chances: [0.2, 0.3, 0.5], cause: { type: 'redCard', side: 'home' } },
    { minute: 90, chances: [0, 1, 0] },
  ];
  await renderInApp(<ChancesCard match={sides} chances={{ kickOff, now: null, path }} />);

  expect(await painted('home', 'draw', 'away', 'loss')).toEqual([1, 1, 1, 1]);
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Beşiktaş 50%, Draw 30%, Göztepe 20% at kick-off. Minute 30, Red card: Beşiktaş 20%, Draw 30%, Göztepe 50%',
  );
});

describe('Pressure', () => {
  const pressure = [...minutes(1, 19, 0.4), ...minutes(23, 23, 0), ...minutes(27, 56, -0.2)];

  test('lists the minutes that it covers, an even one included', async () => {
    const match = { ...sides, status: 'live', score: {} };
    await renderInApp(<PressureCard detail={{ match, pressure, events: [] }} />);

    expect(screen.getByText('Covers minutes 1–19, 23 and 27–56')).toBeOnTheScreen();
    expect(screen.getByRole('img')).toHaveAccessibleName(/Beşiktaş 38%, Göztepe 60%$/);
  });

  test('draws a bar for each minute, a shade for each gap and a mark for each goal', async () => {
    const match = { ...sides, status: 'live', score: {} };
    const events = [event({ minute: 12, side: 'home', type: 'goal' })];
    await renderInApp(<PressureCard detail={{ match, pressure, events }} />);

    const [bars, goals, shadesAndAxis] = await painted('home', 'text', 'hairline');
    expect([bars, goals, shadesAndAxis - 1]).toEqual([19, 1, 2]);
  });

  test('has a gap for each run of minutes played without a reading', () => {
    expect(gapsBetween(coveredSpells(pressure.slice(2)), 90)).toEqual([
      { from: 1, to: 2 },
      { from: 20, to: 22 },
      { from: 24, to: 26 },
      { from: 57, to: 90 },
    ]);
  });
});

describe('the timeline', () => {
  const events = [
    event({ minute: 45, added: 2, side: 'away', type: 'goal', detail: 'own', player: 'Uysal' }),
    event({ minute: 60, side: 'home', type: 'missedPenalty' }),
    event({ minute: 61, side: 'home', type: 'sub', player: 'Kaya', otherPlayer: 'Uysal' }),
  ];

  test('reads each event as one sentence, and a missed penalty scores nothing', async () => {
    await renderInApp(
      <Timeline match={{ ...sides, score: { now: [0, 1], ht: [0, 1] } }} events={events} />,
    );

    expect(spokenRows()).toEqual([
      'Minute 45+2, Göztepe, Own goal, Uysal, 0–1',
      'Minute 60, Beşiktaş, Penalty missed',
      'Minute 61, Beşiktaş, Substitution, Kaya, Off: Uysal',
    ]);
    expect(screen.getByText('Half-time 0–1')).toBeOnTheScreen();
  });

  test('gives no running score while a goal is missing from it', async () => {
    await renderInApp(<Timeline match={{ ...sides, score: { now: [1, 1] } }} events={events} />);

    expect(spokenRows()[0]).toBe('Minute 45+2, Göztepe, Own goal, Uysal');
  });
});
