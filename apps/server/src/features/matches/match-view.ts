import type { League, Match, Score } from '@fmp/contract/matches';
import type { Pair } from '@fmp/contract/primitives';
import type { Row } from '../../db/database.ts';

/** The two columns of a figure as one value, which is missing unless both are known. */
export function pair(home: number | null, away: number | null): Pair | undefined {
  return home === null || away === null ? undefined : [home, away];
}

type ScoreColumn = `${keyof Score}${'Home' | 'Away'}`;

function scoreOf(row: Pick<Row<'Match'>, ScoreColumn>): Score {
  return {
    now: pair(row.nowHome, row.nowAway),
    ht: pair(row.htHome, row.htAway),
    ft: pair(row.ftHome, row.ftAway),
    et: pair(row.etHome, row.etAway),
    shootOut: pair(row.shootOutHome, row.shootOutAway),
  };
}

export const MATCH_VIEW_COLUMNS = [
  'id',
  'leagueId',
  'kickoffAt',
  'timeKnown',
  'status',
  'minute',
  'added',
  'revision',
  'nowHome',
  'nowAway',
  'htHome',
  'htAway',
  'ftHome',
  'ftAway',
  'etHome',
  'etAway',
  'shootOutHome',
  'shootOutAway',
] as const;

type MatchViewRow = Pick<Row<'Match'>, (typeof MATCH_VIEW_COLUMNS)[number]> &
  Pick<Match, 'home' | 'away'>;

export function toMatch(row: MatchViewRow): Match {
  return {
    id: row.id,
    league: row.leagueId,
    home: row.home,
    away: row.away,
    kickoffAt: row.kickoffAt.toISOString(),
    timeUnknown: row.timeKnown ? undefined : true,
    status: row.status,
    minute: row.minute ?? undefined,
    added: row.added ?? undefined,
    score: scoreOf(row),
    revision: row.revision,
  };
}

export function toLeague({ id, name, country, sample }: Row<'League'>): League {
  return { id, name, country, sample };
}
