import { and, or } from '@prisma/orm-postgres/orm-client';
import type { Queries } from '../../../db/database.ts';
import { forfeitsAmong } from '../rules/forfeits.ts';
import { accountOf, type Edit, writeMatches } from './match-rows.ts';

/** Judges again the seasons whose results were edited, since a forfeit is told from the rest. */
export async function markForfeits(q: Queries, edits: Edit[]): Promise<void> {
  const seasons = new Map(
    edits
      .filter(({ before, after }) => before?.status === 'ft' || after.status === 'ft')
      .map(({ after: { leagueId, season } }) => [`${leagueId} ${season}`, { leagueId, season }]),
  );
  for (const season of seasons.values()) {
    const matches = q.orm.public.Match.where(season);
    const inDoubt = await matches
      .select('id')
      .where((row) => or(row.forfeit.eq(true), and(row.status.eq('ft'), row.htHome.isNull())))
      .first();
    if (!inDoubt) continue;

    const rows = new Map((await matches.all()).map((row) => [accountOf(row).match, row]));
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
