import { CAUSES, type Headline } from '@fmp/contract/analyses';
import type { Side } from '@fmp/contract/primitives';
import { wholePercents } from '../../../i18n/whole-percents';

interface Explained {
  favourite: Side;
  percent: number;
  /** Whole points that add up to `percent`: the first is a starting figure, the rest are changes. */
  steps: { cause: (typeof CAUSES)[number]; points: number }[];
}

/** How the likelier winner's chance comes about. Each stage is rounded as the headline is. */
export function explain(explanation: NonNullable<Headline['explanation']>): Explained {
  const [home, , away] = explanation.edits;
  const favourite = home >= away ? 'home' : 'away';
  let percent = 0;
  const steps = CAUSES.map((cause) => {
    const before = percent;
    percent = wholePercents(explanation[cause])[favourite === 'home' ? 0 : 2] ?? 0;
    return { cause, points: percent - before };
  });
  return { favourite, percent, steps };
}
