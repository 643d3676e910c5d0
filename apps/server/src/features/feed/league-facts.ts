import type { Scorer, Table } from '@fmp/contract/league-facts';
import { announce } from '../../db/changes.ts';
import type { Coverage } from '../../ports/feed.ts';
import type { FeedContext } from './context.ts';
import { followedLeagues, matchesBetween } from './followed.ts';
import { refresh, type Want } from './refresh.ts';
import { resolveTeams } from './stored-teams.ts';
import { seasonKey } from './syncs.ts';
import { DAY, lastCheckpoint } from './timing.ts';

interface SeasonWant extends Want {
  leagueId: string;
  league: string;
  season: number;
}

/** Current seasons: daily, and at these hours after the kick-off of their latest result. */
async function seasonWants(
  context: FeedContext,
  coverage: Coverage,
  hours: number[],
): Promise<SeasonWant[]> {
  const now = context.clock.now().getTime();
  const leagues = (await followedLeagues(context)).filter(({ current }) =>
    current.covers.includes(coverage),
  );
  const matches = await matchesBetween(context, leagues, [now - DAY, now]);
  return leagues.map(({ id, key, current }) => {
    const latest = matches.findLast(({ leagueId, status }) => leagueId === id && status === 'ft');
    return {
      key: seasonKey(key, current.year),
      since: Math.max(now - DAY, latest ? lastCheckpoint(latest.kickoff, hours, now) : 0),
      leagueId: id,
      league: key,
      season: current.year,
    };
  });
}

function store(
  { db }: FeedContext,
  { leagueId, season }: SeasonWant,
  update: { tables: Table[] } | { scorers: Scorer[] },
): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.orm.public.LeagueFacts.upsert({ create: { leagueId, season, ...update }, update });
    await announce(tx, 'league', [leagueId]);
  });
}

/** A result makes its table due at once, but the provider may take another hour to count it. */
export async function refreshTables(context: FeedContext): Promise<void> {
  await refresh(
    context,
    'tables',
    await seasonWants(context, 'standings', [2.5, 3.25, 5]),
    async (want) => {
      const tables: Table[] = [];
      for (const { group, rows } of await context.feed.standings(want)) {
        tables.push({ group, rows: await resolveTeams(context, rows) });
      }
      if (tables.length > 0) await store(context, want, { tables });
    },
  );
}

export async function refreshScorers(context: FeedContext): Promise<void> {
  await refresh(context, 'scorers', await seasonWants(context, 'scorers', [2, 5]), async (want) => {
    const scorers = await resolveTeams(context, await context.feed.scorers(want));
    if (scorers.length > 0) await store(context, want, { scorers });
  });
}
