import { hash } from 'node:crypto';
import { type AnalysisInputs, INPUT_LIMITS, type PastMatch } from '@fmp/contract/analyses';
import { ODDS_RANGE, type Odds, type TypedOdds } from '@fmp/contract/odds';
import type { PreMatch } from '@fmp/model/ratings/pre-match';
import { createCache } from '../../db/cache.ts';
import type { Queries } from '../../db/database.ts';
import { found } from '../../http/api-error.ts';
import type { Services } from '../../services.ts';
import { readMatch } from '../matches/match-view.ts';
import { readPreMatch } from '../ratings/stored-ratings.ts';

const PREFILLED_ROWS = 5;

/** All that analysing a listed match needs. None of it depends on who asks. */
export interface Subject {
  inputs: AnalysisInputs;
  sample: boolean;
  preMatch?: PreMatch;
}

async function recentMatches(q: Queries, teamId: string, before: string): Promise<PastMatch[]> {
  const played = q.orm.public.Match.select('kickoffAt', 'ftHome', 'ftAway')
    .include('home')
    .include('away')
    .where({ status: 'ft', forfeit: false })
    .where((match) => match.ftHome.isNotNull())
    .where((match) => match.date.lt(before))
    .orderBy((match) => match.date.desc());
  // Two queries, so that each reads only the end of its own index however long the history is.
  const sides = await Promise.all([
    played.where({ homeTeamId: teamId }).limit(PREFILLED_ROWS).all(),
    played.where({ awayTeamId: teamId }).limit(PREFILLED_ROWS).all(),
  ]);

  const typeable = (goals: number | null): number => Math.min(Number(goals), INPUT_LIMITS.maxGoals);
  return sides
    .flat()
    .sort((a, b) => +b.kickoffAt - +a.kickoffAt)
    .slice(0, PREFILLED_ROWS)
    .map(({ home, away, ftHome, ftAway }) =>
      home.id === teamId
        ? {
            opponent: away.name,
            atHome: true,
            scored: typeable(ftHome),
            conceded: typeable(ftAway),
          }
        : {
            opponent: home.name,
            atHome: false,
            scored: typeable(ftAway),
            conceded: typeable(ftHome),
          },
    );
}

function prefilledOdds(odds: Odds | null): TypedOdds {
  const [home, draw, away, over, under] = [...(odds?.result ?? []), ...(odds?.total ?? [])].map(
    (price) => Math.min(Math.max(price, ODDS_RANGE.min), ODDS_RANGE.max),
  );
  return { home, draw, away, over, under };
}

async function readSubject(q: Queries, id: string): Promise<Subject> {
  const row = found(
    await q.orm.public.Match.select('id', 'date', 'homeTeamId', 'awayTeamId', 'odds').first({ id }),
  );
  const [{ match, league }, preMatch, home, away] = await Promise.all([
    readMatch(q, id),
    readPreMatch(q, row),
    recentMatches(q, row.homeTeamId, row.date),
    recentMatches(q, row.awayTeamId, row.date),
  ]);
  const rows = { home, away };
  const basis = hash('sha1', JSON.stringify(rows), 'base64url');
  return {
    inputs: { match, rows, basis, odds: prefilledOdds(row.odds as Odds | null) },
    sample: league.sample,
    preMatch,
  };
}

export function createSubjectReader({
  db,
  changes,
}: Pick<Services, 'db' | 'changes'>): (matchId: string) => Promise<Subject> {
  const subjects = createCache<Subject>(changes, {
    max: 5000,
    keyedBy: 'match',
    clearedBy: ['ratings'],
  });
  return (matchId) => subjects(matchId, () => readSubject(db, matchId));
}
