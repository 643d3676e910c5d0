import type { Team } from '@fmp/contract/matches';
import { SIDES, type Side } from '@fmp/contract/primitives';
import { or } from '@prisma/orm-postgres/orm-client';
import type { Queries, Row } from '../../db/database.ts';
import { found } from '../../http/api-error.ts';
import { addDays } from '../../time/local-day.ts';
import { type Goals, goalsOf, RESULT_COLUMNS } from '../leagues/tally.ts';
import { pair } from '../matches/match-view.ts';

const MEETING_YEARS = 10;

/** The match that Info and Insights look back from. */
interface Fixture extends Pick<Row<'Match'>, 'season' | 'date' | 'kickoffAt' | 'neutral'> {
  league: Row<'League'>;
  home: Team;
  away: Team;
}

/** An earlier match from one club's side. */
export interface Played
  extends Goals,
    Pick<Row<'Match'>, 'leagueId' | 'season' | 'date' | 'kickoffAt' | 'neutral'> {
  matchId: string;
  side: Side;
  opponent: string;
  atBreak?: Goals;
  xgFor: number | null;
  xgAgainst: number | null;
  shotsOnTarget: number | null;
}

export async function readFixture(q: Queries, id: string): Promise<Fixture> {
  return found(
    await q.orm.public.Match.select('season', 'date', 'kickoffAt', 'neutral')
      .include('league')
      .include('home')
      .include('away')
      .first({ id }),
  );
}

export function yearsBefore(date: string, years: number): string {
  return addDays(date, -365 * years);
}

const SUFFIXES = { home: ['Home', 'Away'], away: ['Away', 'Home'] } as const;

/** Each club's share of these matches that were played out before kick-off, newest first. */
async function readPlayed(
  matches: Pick<Queries['orm']['public']['Match'], 'select'>,
  fixture: Fixture,
  years: number,
): Promise<Record<Side, Played[]>> {
  const rows = await matches
    .select(
      'id',
      'leagueId',
      'season',
      'date',
      'kickoffAt',
      'neutral',
      'htHome',
      'htAway',
      'xgHome',
      'xgAway',
      'onTargetHome',
      'onTargetAway',
      ...RESULT_COLUMNS,
    )
    .include('home')
    .include('away')
    .where({ status: 'ft', forfeit: false })
    .where((match) => match.date.gte(yearsBefore(fixture.date, years)))
    .where((match) => match.date.lte(fixture.date))
    .where((match) => match.kickoffAt.lt(fixture.kickoffAt))
    .orderBy((match) => match.kickoffAt.desc())
    .all();

  function playedBy(club: Team): Played[] {
    return rows.flatMap((row) => {
      const side = SIDES.find((each) => row[each].id === club.id);
      const goals = side && goalsOf(row, side);
      if (!side || !goals) return [];
      const [own, other] = SUFFIXES[side];
      const ht = pair(row[`ht${own}`], row[`ht${other}`]);
      return {
        ...goals,
        matchId: row.id,
        leagueId: row.leagueId,
        season: row.season,
        date: row.date,
        kickoffAt: row.kickoffAt,
        neutral: row.neutral,
        side,
        opponent: (side === 'home' ? row.away : row.home).name,
        atBreak: ht && { scored: ht[0], conceded: ht[1] },
        xgFor: row[`xg${own}`],
        xgAgainst: row[`xg${other}`],
        shotsOnTarget: row[`onTarget${own}`],
      };
    });
  }
  return { home: playedBy(fixture.home), away: playedBy(fixture.away) };
}

/** A year is too short for a run to span a season that a club spent in a league we do not hold. */
export function readLastYear(q: Queries, fixture: Fixture): Promise<Record<Side, Played[]>> {
  const clubs = [fixture.home.id, fixture.away.id];
  const ofEither = q.orm.public.Match.where((match) =>
    or(match.homeTeamId.in(clubs), match.awayTeamId.in(clubs)),
  );
  return readPlayed(ofEither, fixture, 1);
}

export function readMeetings(q: Queries, fixture: Fixture): Promise<Record<Side, Played[]>> {
  const clubs = [fixture.home.id, fixture.away.id];
  const ofBoth = q.orm.public.Match.where((match) => match.homeTeamId.in(clubs)).where((match) =>
    match.awayTeamId.in(clubs),
  );
  return readPlayed(ofBoth, fixture, MEETING_YEARS);
}
