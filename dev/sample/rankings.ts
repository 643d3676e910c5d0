import type { PlayerRating } from '@fmp/contract/club-facts';
import { type FormResult, formResult } from '@fmp/contract/league-facts';
import type { MatchEvent } from '@fmp/contract/match-facts';
import { SIDES } from '@fmp/contract/primitives';
import type { Feed } from '@fmp/server/ports/feed';
import { squadOf } from './clubs.ts';
import { type Club, leagueByKey, type SampleLeague, teamRecord } from './leagues.ts';
import { Random } from './random.ts';
import { eventsAt, hasEnded } from './report.ts';
import { matchesOf } from './season.ts';
import type { Selection } from './selection.ts';
import { scoreOf } from './statistics.ts';

type TableRow = Awaited<ReturnType<Feed['standings']>>[number]['rows'][number];
type Scorer = Awaited<ReturnType<Feed['scorers']>>[number];

const FORM_LENGTH = 5;
const TOP_SCORERS = 20;

/** A finished match from one club's side. */
interface Result {
  scored: number;
  conceded: number;
  lineup: Selection;
  events: MatchEvent[];
}

function resultsOf(club: Club, season: number, now: number): Result[] {
  return matchesOf(leagueByKey(club.league.key), season).flatMap((match) => {
    const side = SIDES.find((each) => match[each] === club);
    if (!side || !hasEnded(match, now)) return [];
    const events = eventsAt(match.play, match.play.fullTime);
    const [home, away] = scoreOf(events);
    return {
      scored: side === 'home' ? home : away,
      conceded: side === 'home' ? away : home,
      lineup: match.lineups[side],
      events: events.filter((event) => event.side === side),
    };
  });
}

export function tableOf(league: SampleLeague, season: number, now: number): TableRow[] {
  return league.clubs
    .map((club) => {
      const results = resultsOf(club, season, now);
      const form = results.map(({ scored, conceded }) => formResult(scored, conceded)).reverse();
      const count = (result: FormResult): number => form.filter((each) => each === result).length;
      return {
        team: teamRecord(club),
        played: results.length,
        won: count('win'),
        drawn: count('draw'),
        lost: count('loss'),
        scored: results.reduce((sum, { scored }) => sum + scored, 0),
        conceded: results.reduce((sum, { conceded }) => sum + conceded, 0),
        points: 3 * count('win') + count('draw'),
        form: form.slice(0, FORM_LENGTH),
      };
    })
    .sort(
      (a, b) =>
        b.points - a.points ||
        b.scored - b.conceded - (a.scored - a.conceded) ||
        b.scored - a.scored,
    )
    .map((row, index) => ({ rank: index + 1, ...row }));
}

/** Of those who have played, best first. */
export function playerRatingsOf(club: Club, season: number, now: number): PlayerRating[] {
  const results = resultsOf(club, season, now);
  const allGoals = results
    .flatMap(({ events }) => events)
    .filter(({ type, detail }) => type === 'goal' && detail !== 'own');

  return squadOf(club, season)
    .flatMap(({ name, position }) => {
      const played = results.filter(
        ({ lineup, events }) =>
          lineup.rows.flat().some((starter) => starter.name === name) ||
          events.some(({ type, player }) => type === 'sub' && player === name),
      );
      if (played.length === 0) return [];
      const goals = allGoals.filter(({ player }) => player === name).length;
      const assists = allGoals.filter(({ otherPlayer }) => otherPlayer === name).length;
      const margin = played.reduce((sum, { scored, conceded }) => sum + scored - conceded, 0);
      const merit = (goals + 0.6 * assists + 0.2 * margin) / played.length;
      const talent = new Random('talent', club.key, name).between(6.4, 7);
      const rating = Math.min(10, Math.round(100 * (talent + merit)) / 100);
      return { name, position, rating, appearances: played.length, goals, assists };
    })
    .sort((a, b) => b.rating - a.rating);
}

export function scorersOf(league: SampleLeague, season: number, now: number): Scorer[] {
  return league.clubs
    .flatMap((club) =>
      playerRatingsOf(club, season, now).map(({ name, goals, assists, appearances }) => ({
        name,
        team: teamRecord(club),
        goals,
        assists,
        appearances,
      })),
    )
    .filter(({ goals }) => goals > 0)
    .sort((a, b) => b.goals - a.goals || b.assists - a.assists)
    .slice(0, TOP_SCORERS);
}
