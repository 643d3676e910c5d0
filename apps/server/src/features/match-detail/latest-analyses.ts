import type { Queries } from '../../db/database.ts';
import { definePreparedQuery, TEXT_LIST, UUID_LIST } from '../../db/prepared-query.ts';

export interface AnalysisKey {
  matchId: string;
  userId: string;
}

const queryLatestIds = definePreparedQuery((q) =>
  q.prepare({ matchIds: TEXT_LIST, userIds: UUID_LIST }, ({ matchIds, userIds }) =>
    q.raw.sql`
      select json_agg((
        select id from "Analysis"
        where "matchId" = key."matchId" and "userId" = key."userId"
        order by "createdAt" desc limit 1
      ) order by key.index) as ids
      from unnest(${matchIds}::text[], ${userIds}::uuid[])
        with ordinality as key ("matchId", "userId", index)`
      .returnsRow({ ids: 'pg/json@1' })
      .build(),
  ),
);

/** For each of `keys`, the id of that user's latest analysis of that match, or null. */
export async function readLatestAnalysisIds(
  q: Queries,
  keys: readonly AnalysisKey[],
): Promise<(string | null)[]> {
  const [row] = await queryLatestIds(q, {
    matchIds: keys.map(({ matchId }) => matchId),
    userIds: keys.map(({ userId }) => userId),
  });
  return row?.ids as (string | null)[];
}
