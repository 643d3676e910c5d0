import { hash, randomBytes } from 'node:crypto';
import type { Pair } from '@fmp/contract/primitives';
import { announce } from '@fmp/server/db/changes';
import type { Row } from '@fmp/server/db/database';
import type { Services } from '@fmp/server/services';

/** A match in a test's own words. One with a full-time score is finished. */
export interface MatchSketch extends Partial<Omit<Row<'Match'>, 'kickoffAt'>> {
  home: string;
  away: string;
  kickoffAt: string | Date;
  league?: string;
  ht?: Pair;
  ft?: Pair;
}

/** The same name always gives the same id. */
export function idOf(kind: 'l' | 't', name: string): string {
  return `${kind}_${hash('sha1', name).slice(0, 8)}`;
}

/** Writes matches, with their clubs and leagues, straight into the database. Returns their ids. */
export async function storeMatches(
  { db, changes }: Pick<Services, 'db' | 'changes'>,
  sketches: MatchSketch[],
): Promise<string[]> {
  const leagues = new Set<string>();
  const teams = new Set<string>();
  const rows = sketches.map(
    ({ league = 'Test League', home, away, kickoffAt, ht, ft, ...columns }) => {
      leagues.add(league);
      teams.add(home).add(away);
      return {
        id: `m_${randomBytes(5).toString('hex')}`,
        leagueId: idOf('l', league),
        season: 2026,
        homeTeamId: idOf('t', home),
        awayTeamId: idOf('t', away),
        kickoffAt: new Date(kickoffAt),
        date: new Date(kickoffAt).toISOString().slice(0, 10),
        status: ft ? ('ft' as const) : ('scheduled' as const),
        ...(ht && { htHome: ht[0], htAway: ht[1] }),
        ...(ft && { ftHome: ft[0], ftAway: ft[1], nowHome: ft[0], nowAway: ft[1] }),
        ...columns,
      };
    },
  );

  await db.transaction(async (tx) => {
    const { League, Team, Match, RatingChange } = tx.orm.public;
    await League.createAndCount(
      [...leagues].map((name) => ({ id: idOf('l', name), name, country: 'PT', season: 2026 })),
      { onConflict: 'skip' },
    );
    await Team.createAndCount(
      [...teams].map((name) => ({ id: idOf('t', name), name })),
      { onConflict: 'skip' },
    );
    await Match.createAndCount(rows);
    await RatingChange.createAndCount(rows.map(({ date }) => ({ date })));
    await announce(tx, 'match');
  });
  await changes.caughtUp();
  return rows.map(({ id }) => id);
}
