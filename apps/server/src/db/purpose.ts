import * as v from 'valibot';
import { ExplainedError } from '../explained-error.ts';
import type { Queries } from './database.ts';
import { setting } from './settings.ts';

const Purpose = v.picklist(['production', 'development']);
type Purpose = v.InferOutput<typeof Purpose>;

const claimed = setting('purpose', Purpose);

const REFUSALS: Record<Purpose, string> = {
  production:
    '"npm start" has served this database, so it gets no samples. Set DATABASE_URL to another one.',
  development: 'This database holds samples from "npm run dev". Set DATABASE_URL to another one.',
};

/** Throws if the database is already kept for the other purpose. */
export async function refuseOtherPurpose(q: Queries, purpose: Purpose): Promise<void> {
  const current = await claimed.read(q);
  if (current && current !== purpose) throw new ExplainedError(REFUSALS[current]);
}

/** Keeps a database for one purpose for good, so that real users never meet made-up data. */
export async function claimDatabase(q: Queries, purpose: Purpose): Promise<void> {
  await refuseOtherPurpose(q, purpose);
  await claimed.write(q, purpose);
}
