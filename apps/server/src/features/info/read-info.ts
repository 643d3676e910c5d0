import type { PlayerRating, SquadPlayer, Stadium, Transfer } from '@fmp/contract/club-facts';
import type { ClubInfo, Info, RecentResult } from '@fmp/contract/info';
import type { Table } from '@fmp/contract/league-facts';
import type { Absence } from '@fmp/contract/match-facts';
import type { Side } from '@fmp/contract/primitives';
import type { Queries } from '../../db/database.ts';
import { localDate } from '../../time/local-day.ts';
import { type Played, readFixture, readLastYear, yearsBefore } from '../insights/history.ts';
import { readSeason } from '../leagues/season.ts';
import { reportOn } from './report.ts';

const RECENT_RESULTS = 5;

function asResult({ matchId, kickoffAt, side, opponent, scored, conceded }: Played): RecentResult {
  return { matchId, kickoffAt: kickoffAt.toISOString(), side, opponent, scored, conceded };
}

/** Each player's latest move in and out: the feed often lists one move under several dates. */
function movesInYearTo(date: string, transfers: Transfer[]): Transfer[] {
  const from = yearsBefore(date, 1);
  const moves = transfers.filter((move) => move.date >= from && move.date <= date);
  return moves.filter(
    (move) =>
      move ===
      moves.find(({ player, direction }) => player === move.player && direction === move.direction),
  );
}

/** The groups that these clubs are in, or all of them when they are in none. */
function tablesOf(clubIds: string[], tables: Table[]): Table[] {
  const theirs = tables.filter(({ rows }) => rows.some(({ team }) => clubIds.includes(team.id)));
  return theirs.length > 0 ? theirs : tables;
}

export async function readInfo(q: Queries, matchId: string, now: Date): Promise<Info> {
  const match = await readFixture(q, matchId);
  const { season, date, neutral } = match;
  const { season: newestSeason, ...league } = match.league;
  const clubIds = [match.home.id, match.away.id];
  const [{ standings }, lastYear, clubFacts, matchFacts] = await Promise.all([
    readSeason(q, { leagueId: league.id, season }),
    readLastYear(q, match),
    q.orm.public.ClubFacts.where((club) => club.teamId.in(clubIds)).all(),
    q.orm.public.MatchFacts.select('absences').first({ matchId }),
  ]);
  const pastSeason = season < newestSeason || date < yearsBefore(localDate(now, 'UTC'), 1);
  const absences = (matchFacts?.absences ?? []) as Absence[];
  const factsOf = (side: Side) => clubFacts.find(({ teamId }) => teamId === match[side].id);

  function clubOn(side: Side): ClubInfo {
    const present = pastSeason ? undefined : factsOf(side);
    return {
      ...match[side],
      report: reportOn(
        lastYear[side].filter((past) => past.leagueId === league.id && past.season === season),
      ),
      recent: lastYear[side].slice(0, RECENT_RESULTS).map(asResult),
      squad: (present?.squad ?? []) as SquadPlayer[],
      ratings: (present?.ratings ?? []) as PlayerRating[],
      transfers: movesInYearTo(date, (factsOf(side)?.transfers ?? []) as Transfer[]),
      absences: absences.filter((absence) => absence.side === side),
    };
  }

  return {
    league,
    standings: { ...standings, tables: tablesOf(clubIds, standings.tables) },
    home: clubOn('home'),
    away: clubOn('away'),
    pastSeason,
    neutral,
    stadium: neutral ? null : ((factsOf('home')?.stadium ?? null) as Stadium | null),
  };
}
