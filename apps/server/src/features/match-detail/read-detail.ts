import type { LiveChances, MatchDetail } from '@fmp/contract/match-detail';
import type { Lineups, MatchEvent, Pressure, Statistics } from '@fmp/contract/match-facts';
import { expectedGoals } from '@fmp/model/ratings/pre-match';
import { createCache } from '../../db/cache.ts';
import type { Queries } from '../../db/database.ts';
import { found } from '../../http/api-error.ts';
import { PreparedReply } from '../../http/prepared-reply.ts';
import type { Services } from '../../services.ts';
import { createStaleSince } from '../matches/freshness.ts';
import { pair, readMatch } from '../matches/match-view.ts';
import { readPreMatch } from '../ratings/stored-ratings.ts';
import { chancesOf } from './chances.ts';

const MATCHES_KEPT = 2000;

interface Shared {
  /** As everybody without an analysis sees it. */
  reply: PreparedReply<MatchDetail>;
  chances: LiveChances | null;
}

async function loadShared(q: Queries, matchId: string): Promise<Shared> {
  const { Match, MatchEvent, MatchFacts } = q.orm.public;
  const row = found(await Match.first({ id: matchId }));
  const [head, preMatch, facts, events] = await Promise.all([
    readMatch(q, matchId),
    readPreMatch(q, row),
    MatchFacts.select('lineups', 'statistics', 'pressure').first({ matchId }),
    MatchEvent.select('minute', 'added', 'side', 'type', 'detail', 'player', 'otherPlayer')
      .where({ matchId })
      .orderBy((event) => event.position.asc())
      .all(),
  ]);
  const detail: MatchDetail = {
    ...head,
    events: events as MatchEvent[],
    lineups: (facts?.lineups ?? { home: null, away: null }) as Lineups,
    // A match from a file has only the figures in its own row.
    statistics: {
      xg: pair(row.xgHome, row.xgAway),
      shots: pair(row.shotsHome, row.shotsAway),
      shotsOnTarget: pair(row.onTargetHome, row.onTargetAway),
      redCards: pair(row.redCardsHome, row.redCardsAway),
      ...(facts?.statistics as Statistics | null),
    },
    pressure: (facts?.pressure ?? []) as Pressure,
    analysisId: null,
    chances: null,
    staleSince: null,
  };
  return {
    reply: new PreparedReply(detail),
    chances: preMatch ? chancesOf(detail, expectedGoals(preMatch)) : null,
  };
}

/** Live chances would give away the paid forecast, so they go only to those who have analysed it. */
export function createDetailReader(
  services: Pick<Services, 'db' | 'changes' | 'clock'>,
): (matchId: string, userId: string) => Promise<PreparedReply<MatchDetail>> {
  const { db, changes } = services;
  const readStaleSince = createStaleSince(services);
  const shared = createCache<Shared>(changes, {
    max: MATCHES_KEPT,
    keyedBy: ['match', 'matchFacts'],
    clearedBy: ['ratings'],
  });

  return async (matchId, userId) => {
    const [{ reply, chances }, staleSince, analysis] = await Promise.all([
      shared(matchId, () => loadShared(db, matchId)),
      readStaleSince(),
      db.orm.public.Analysis.select('id')
        .where({ matchId, userId })
        .orderBy((row) => row.createdAt.desc())
        .first(),
    ]);
    if (!analysis && !staleSince) return reply;
    const own = analysis && { analysisId: analysis.id, chances };
    return new PreparedReply({ ...reply.value, ...own, staleSince });
  };
}
