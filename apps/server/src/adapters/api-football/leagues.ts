import type { FormResult } from '@fmp/contract/league-facts';
import * as v from 'valibot';
import { countryCode } from '../../features/ingest/country-code.ts';
import type { Coverage, FeedLeague, FeedTable } from '../../ports/feed.ts';
import { Key, maybe, Team, Text, Total, Year } from './values.ts';

const Flag = v.fallback(v.boolean(), false);

const Covers = v.pipe(
  v.object({
    fixtures: v.object({
      events: Flag,
      lineups: Flag,
      statistics_fixtures: Flag,
    }),
    standings: Flag,
    players: Flag,
    top_scorers: Flag,
    injuries: Flag,
    odds: Flag,
  }),
  v.transform(({ fixtures, ...coverage }) => {
    const flags: [Coverage, boolean][] = [
      ['events', fixtures.events],
      ['lineups', fixtures.lineups],
      ['statistics', fixtures.statistics_fixtures],
      ['standings', coverage.standings],
      ['scorers', coverage.top_scorers],
      ['players', coverage.players],
      ['absences', coverage.injuries],
      ['odds', coverage.odds],
    ];
    return flags.filter(([, isCovered]) => isCovered).map(([name]) => name);
  }),
);

export const League = v.pipe(
  v.object({
    league: v.object({ id: Key, name: Text, type: v.string() }),
    country: v.object({ name: Text }),
    seasons: v.array(v.object({ year: Year, current: Flag, coverage: Covers })),
  }),
  v.transform(
    ({ league, country, seasons }): FeedLeague => ({
      key: league.id,
      name: league.name,
      country: countryCode(country.name),
      countryName: country.name.replaceAll('-', ' '),
      cup: league.type.toLowerCase() === 'cup',
      seasons: seasons
        .map(({ year, current, coverage }) => ({ year, current, covers: coverage }))
        .sort((a, b) => a.year - b.year),
    }),
  ),
);

const FORM: Record<string, FormResult> = { W: 'win', D: 'draw', L: 'loss' };

const Row = v.object({
  rank: v.number(),
  team: Team,
  points: Total,
  group: maybe(Text),
  form: v.nullish(v.string(), ''),
  all: v.object({
    played: Total,
    win: Total,
    draw: Total,
    lose: Total,
    goals: v.object({ for: Total, against: Total }),
  }),
});

export const Standings = v.pipe(
  v.object({ league: v.object({ standings: v.array(v.array(Row)) }) }),
  v.transform(({ league }): FeedTable[] =>
    league.standings
      .filter((rows) => rows.length > 0)
      .map((rows, _index, tables) => ({
        // A lone table's group is only the league's name again.
        group: tables.length > 1 ? (rows[0]?.group ?? null) : null,
        rows: rows.map(({ rank, team, points, form, all }) => ({
          rank,
          team,
          played: all.played,
          won: all.win,
          drawn: all.draw,
          lost: all.lose,
          scored: all.goals.for,
          conceded: all.goals.against,
          points,
          form: form.split('').flatMap((letter) => FORM[letter] ?? []),
        })),
      })),
  ),
);
