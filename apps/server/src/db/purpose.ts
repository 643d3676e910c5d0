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

/**
 * Records `purpose` permanently, and throws if the database has the other one, so that sample data
 * never reaches production.
 */
export async function claimDatabase(q: Queries, purpose: Purpose): Promise<void> {
  const storedPurpose = await claimed.read(q);
  if (storedPurpose && storedPurpose !== purpose) throw new ExplainedError(REFUSALS[storedPurpose]);
  await claimed.write(q, purpose);
}
