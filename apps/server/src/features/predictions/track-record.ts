import type { MarketEstimate } from '@fmp/contract/estimates';
import { Count } from '@fmp/contract/primitives';
import type { PastRecord } from '@fmp/contract/record';
import * as v from 'valibot';
import { createCache } from '../../db/cache.ts';
import { setting } from '../../db/settings.ts';
import type { Services } from '../../services.ts';
import { pastRecordOf, Tallies } from './tallies.ts';

/** The sum of every month's tallies, and the revision of the ratings that it has caught up with. */
export const trackRecord = setting(
  'trackRecord',
  v.object({ revision: Count, real: Tallies, sample: Tallies }),
);

/** Undefined where too few past matches were rated alike. */
type RecordOf = (estimate: MarketEstimate) => PastRecord | undefined;

/** Looks estimates up among those of past real matches, or of past sample ones, from memory. */
export function createTrackRecord({
  db,
  changes,
}: Pick<Services, 'db' | 'changes'>): (sample: boolean) => Promise<RecordOf> {
  const cached = createCache<Record<'real' | 'sample', Tallies> | undefined>(changes, {
    max: 1,
    keyedBy: 'setting',
  });
  return async (sample) => {
    const totals = await cached(trackRecord.key, () => trackRecord.read(db));
    const tallies = totals?.[sample ? 'sample' : 'real'] ?? {};
    return (estimate) => pastRecordOf(tallies, estimate);
  };
}
