import { announce } from '@fmp/server/db/changes';
import type { Row } from '@fmp/server/db/database';
import { found } from '@fmp/server/http/api-error';
import type { Services } from '@fmp/server/services';

/** Changes a stored match as a feed would. It takes the next revision unless given one. */
export async function updateMatch(
  { db, changes }: Pick<Services, 'db' | 'changes'>,
  id: string,
  columns: Partial<Row<'Match'>>,
): Promise<void> {
  const match = db.orm.public.Match.where({ id });
  const { revision } = found(await match.first());
  await match.updateAndCount({ revision: revision + 1, ...columns });
  await announce(db, 'match', [id]);
  await changes.caughtUp();
}
