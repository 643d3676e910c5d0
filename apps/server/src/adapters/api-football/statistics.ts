import { STATISTICS, type Statistic, type Statistics } from '@fmp/contract/match-facts';
import * as v from 'valibot';
import { Figure, Key, maybe } from './values.ts';

const LABELS: Record<Statistic, string> = {
  xg: 'expected_goals',
  possession: 'ball possession',
  shots: 'total shots',
  shotsOnTarget: 'shots on goal',
  shotsOffTarget: 'shots off goal',
  shotsBlocked: 'blocked shots',
  shotsInsideBox: 'shots insidebox',
  shotsOutsideBox: 'shots outsidebox',
  corners: 'corner kicks',
  saves: 'goalkeeper saves',
  passes: 'total passes',
  passesAccurate: 'passes accurate',
  passAccuracy: 'passes %',
  fouls: 'fouls',
  offsides: 'offsides',
  yellowCards: 'yellow cards',
  redCards: 'red cards',
};

/** For these null is unknown. For a count it is zero, if the other side has a figure. */
const NOT_COUNTS: Statistic[] = ['xg', 'possession', 'passAccuracy'];

export const TeamStatistics = v.object({
  team: v.object({ id: Key }),
  statistics: v.array(
    v.object({ type: v.pipe(v.string(), v.toLowerCase()), value: maybe(Figure) }),
  ),
});
type TeamStatistics = v.InferOutput<typeof TeamStatistics>;

export function toStatistics(home?: TeamStatistics, away?: TeamStatistics): Statistics | undefined {
  const statistics: Statistics = {};
  for (const name of STATISTICS) {
    const [ours, theirs] = [home, away].map(
      (side) => side?.statistics.find(({ type }) => type === LABELS[name])?.value,
    );
    if (ours === undefined || theirs === undefined) continue;
    const known = [ours, theirs].filter((value) => value !== null).length;
    if (known >= (NOT_COUNTS.includes(name) ? 2 : 1)) statistics[name] = [ours ?? 0, theirs ?? 0];
  }
  return Object.keys(statistics).length > 0 ? statistics : undefined;
}
