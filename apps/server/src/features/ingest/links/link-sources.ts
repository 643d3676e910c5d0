import type { Transaction } from '../../../db/database.ts';
import type { KeyedMatch } from '../match-record.ts';
import { findLinks } from '../rules/find-links.ts';
import { dateSpan } from '../rules/same-match.ts';
import { accountOf, type MatchRow } from '../store/match-rows.ts';
import { mergeLinked } from './merge.ts';
import { loadParties, sharedCountries } from './parties.ts';

/** Reaches across a summer break, for enough results on either side of a new one. */
const EVIDENCE_DAYS = 120;

/**
 * Links whatever these matches, with those around them, prove to be one club or league.
 * Gives the id that replaces each match that turned out to be a duplicate.
 */
export async function linkSources(q: Transaction, rows: MatchRow[]): Promise<Map<string, string>> {
  const countries: KeyedMatch[][] = [];
  for (const { leagueIds, sourceCount } of rows.length > 0 ? await sharedCountries(q) : []) {
    const own = rows.filter(({ leagueId }) => leagueIds.includes(leagueId));
    const parties = [
      ...(
        await loadParties(
          q,
          'league',
          own.map((row) => row.leagueId),
        )
      ).values(),
      ...(
        await loadParties(
          q,
          'team',
          own.flatMap((row) => [row.homeTeamId, row.awayTeamId]),
        )
      ).values(),
    ];
    if (parties.every(({ sources }) => sources.length >= sourceCount)) continue;

    const [first, last] = dateSpan(own, EVIDENCE_DAYS);
    const around = await q.orm.public.Match.where((row) => row.leagueId.in(leagueIds))
      .where((row) => row.date.gte(first))
      .where((row) => row.date.lte(last))
      .all();
    countries.push(around.map((row) => accountOf(row).match));
  }

  const matches = countries.flat();
  const links = findLinks(countries, {
    league: await loadParties(
      q,
      'league',
      matches.map(({ league }) => league.key),
    ),
    team: await loadParties(
      q,
      'team',
      matches.flatMap(({ home, away }) => [home.key, away.key]),
    ),
  });
  return mergeLinked(q, links);
}
