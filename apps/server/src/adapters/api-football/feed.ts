import type { Logger } from 'pino';
import * as v from 'valibot';
import type { Feed, FeedMatch } from '../../ports/feed.ts';
import { Injury } from './absences.ts';
import { createClient, type Query } from './client.ts';
import { readFixture } from './fixture.ts';
import { Club, isNeutral, toStadium } from './grounds.ts';
import { League, Standings } from './leagues.ts';
import { Bets, toOdds } from './odds.ts';
import { PlayerSeason, Squad, toRating, toScorer } from './players.ts';
import { API_FOOTBALL } from './source.ts';
import { PlayerTransfers, toTransfers } from './transfers.ts';
import { readRows, type Warn } from './values.ts';

interface Options {
  key: string;
  log: Pick<Logger, 'warn'>;
  url?: string;
}

/** API-Football v3. */
export function apiFootball({
  key,
  log,
  url = 'https://v3.football.api-sports.io',
}: Options): Feed {
  const client = createClient(url, key);

  async function get<Row>(
    path: string,
    query: Query,
    read: (row: unknown, warn: Warn) => Row,
  ): Promise<Row[]> {
    const warn: Warn = (problem) => log.warn({ path, query }, problem);
    return readRows(await client.get(path, query), (row) => read(row, warn), warn);
  }

  return {
    source: API_FOOTBALL,
    quota: client.quota,
    leagues: () => get('leagues', {}, v.parser(League)),

    async fixtures({ league, season, cup }) {
      const clubs = cup ? await get('teams', { league, season }, v.parser(Club)) : [];
      return get('fixtures', { league, season }, (row, warn): FeedMatch => {
        const match = readFixture(row, warn);
        return { ...match, neutral: isNeutral(row, match, clubs) };
      });
    },

    // Both filters are documented only as lists of several ids.
    async live(leagues) {
      const live = leagues.length > 1 ? leagues.join('-') : 'all';
      const matches = await get('fixtures', { live }, readFixture);
      return matches.filter(({ league }) => leagues.includes(league.key));
    },
    matches: (keys) =>
      get('fixtures', { [keys.length > 1 ? 'ids' : 'id']: keys.join('-') }, readFixture),

    odds: async (fixture) => toOdds((await get('odds', { fixture }, v.parser(Bets))).flat()),
    absences: (fixture) => get('injuries', { fixture }, v.parser(Injury)),

    standings: async ({ league, season }) =>
      (await get('standings', { league, season }, v.parser(Standings))).flat(),
    scorers: async ({ league, season }) =>
      (await get('players/topscorers', { league, season }, v.parser(PlayerSeason)))
        .flatMap(toScorer)
        .sort((a, b) => b.goals - a.goals),
    stadiums: async ({ league, season }) =>
      (await get('teams', { league, season }, v.parser(Club))).flatMap(toStadium),

    squad: async (team) => (await get('players/squads', { team }, v.parser(Squad))).flat(),
    playerRatings: async (team, season) =>
      (await get('players', { team, season }, v.parser(PlayerSeason)))
        .flatMap((player) => toRating(player, team))
        .sort((a, b) => b.rating - a.rating),
    transfers: async (team) =>
      toTransfers(await get('transfers', { team }, v.parser(PlayerTransfers)), team),
  };
}
