import { and, or } from '@prisma/orm-postgres/orm-client';
import type { Queries } from '../../../db/database.ts';
import { forfeitsAmong } from '../rules/forfeits.ts';
import { accountOf, type Edit, writeMatches } from './match-rows.ts';

/** Judges again the seasons whose results were edited, since a forfeit is told from the rest. */
export async function markForfeits(q: Queries, edits: Edit[]): Promise<void> {
  const results = edits.flatMap(({ before, after }) =>
    before?.status === 'ft' || after.status === 'ft' ? after : [],
  );
  if (results.length === 0) return;
  const { Match } = q.orm.public;
  const seasonsInDoubt = await Match.select('leagueId', 'season')
    .where((row) => row.leagueId.in([...new Set(results.map(({ leagueId }) => leagueId))]))
    .where((row) => row.season.in([...new Set(results.map(({ season }) => season))]))
    .where((row) => or(row.forfeit.eq(true), and(row.status.eq('ft'), row.htHome.isNull())))
    .distinct('leagueId', 'season')
    .all();

  for (const season of seasonsInDoubt) {
    const rows = new Map(
      (await Match.where(season).all()).map((row) => [accountOf(row).match, row]),
    );
    const forfeits = forfeitsAmong([...rows.keys()]);
    await writeMatches(
      q,
      [...rows].map(([match, before]) => ({
        before,
        after: { ...before, forfeit: forfeits.has(match) },
      })),
    );
  }
}
