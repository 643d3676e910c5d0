import { DAY } from '@fmp/server/features/feed/timing';
import type { Clock } from '@fmp/server/ports/clock';
import type { Coverage, Feed } from '@fmp/server/ports/feed';
import { seasonAt } from './calendar.ts';
import { squadOf, stadiumOf, transfersOf } from './clubs.ts';
import {
  type Club,
  clubByKey,
  LEAGUES,
  leagueByKey,
  leagueRecord,
  type SampleLeague,
  teamRecord,
} from './leagues.ts';
import { playerRatingsOf, scorersOf, tableOf } from './rankings.ts';
import { hasEnded, reportOf, summaryOf } from './report.ts';
import { matchByKey, matchesOf } from './season.ts';

const PAST_SEASONS = 2;
const EVERYTHING: Coverage[] = [
  'events',
  'lineups',
  'statistics',
  'standings',
  'scorers',
  'players',
  'absences',
  'odds',
];

/** Invented leagues that are always in play. What it answers depends on the clock alone. */
export function sampleFeed(clock: Clock): Feed {
  const now = (): number => clock.now().getTime();

  /** Answers with nothing for the league of which only scores are known. */
  async function ofLeague<Fact>(
    key: string,
    facts: (league: SampleLeague) => Fact[],
  ): Promise<Fact[]> {
    const league = leagueByKey(key);
    return league.scoresOnly ? [] : facts(league);
  }

  async function ofClub<Fact>(
    key: string,
    facts: (club: Club, currentSeason: number) => Fact[],
  ): Promise<Fact[]> {
    const club = clubByKey(key);
    return ofLeague(club.league.key, (league) => facts(club, seasonAt(league, now())));
  }

  return {
    source: { name: 'sample', kind: 'feed', sample: true },

    leagues: async () =>
      LEAGUES.map((league) => ({
        ...leagueRecord(league),
        cup: false,
        seasons: Array.from({ length: PAST_SEASONS + 1 }, (_, index) => ({
          year: seasonAt(league, now()) - PAST_SEASONS + index,
          current: index === PAST_SEASONS,
          covers: league.scoresOnly ? [] : EVERYTHING,
        })),
      })),

    fixtures: async ({ league, season }) =>
      matchesOf(leagueByKey(league), season).map((match) => summaryOf(match, now())),

    async live(leagues) {
      const time = now();
      return leagues
        .map(leagueByKey)
        .flatMap((league) => matchesOf(league, seasonAt(league, time)))
        .filter((match) => match.kickoff <= time && !hasEnded(match, time))
        .map((match) => ({ ...summaryOf(match, time), events: reportOf(match, time).events }));
    },

    matches: async (keys) => keys.map((key) => reportOf(matchByKey(key), now())),

    async odds(key) {
      const { league, odds } = matchByKey(key);
      return league.scoresOnly ? undefined : odds;
    },

    async absences(key) {
      const match = matchByKey(key);
      if (match.league.scoresOnly || now() < match.kickoff - DAY) return [];
      return match.absences.map(({ side, ...absence }) => ({
        ...absence,
        team: teamRecord(match[side]),
      }));
    },

    standings: ({ league: key, season }) =>
      ofLeague(key, (league) => [{ group: null, rows: tableOf(league, season, now()) }]),
    scorers: ({ league: key, season }) =>
      ofLeague(key, (league) => scorersOf(league, season, now())),
    stadiums: ({ league: key }) =>
      ofLeague(key, ({ clubs }) =>
        clubs.map((club) => ({ ...stadiumOf(club), team: teamRecord(club) })),
      ),

    squad: (key) => ofClub(key, squadOf),
    playerRatings: (key, season) => ofClub(key, (club) => playerRatingsOf(club, season, now())),
    transfers: (key) => ofClub(key, transfersOf),
  };
}
