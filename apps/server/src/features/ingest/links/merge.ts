import { or } from '@prisma/orm-postgres/orm-client';
import { announce } from '../../../db/changes.ts';
import type { Queries, Transaction } from '../../../db/database.ts';
import { withLock } from '../../../db/lock.ts';
import type { KeyedMatch } from '../match-record.ts';
import { type Links, relinked } from '../rules/find-links.ts';
import { type Entry, isFixtureKey, MatchBook } from '../rules/match-book.ts';
import { keysOf } from '../store/keys.ts';
import { markForfeits } from '../store/mark-forfeits.ts';
import {
  accountOf,
  loadCandidates,
  type MatchRow,
  rowOf,
  writeMatches,
} from '../store/match-rows.ts';
import { loadParties } from './parties.ts';
import { replaceLeagues, replaceMatches, replaceTeams } from './replace.ts';

/** Gives the linked matches their new league and clubs, and folds those that are then the same. */
async function mergeMatches(q: Queries, links: Links): Promise<Map<string, string>> {
  const [leagues, teams] = [[...links.league.keys()], [...links.team.keys()]];
  const moving = await q.orm.public.Match.where((row) =>
    or(row.leagueId.in(leagues), row.homeTeamId.in(teams), row.awayTeamId.in(teams)),
  )
    .orderBy((row) => row.date.asc())
    .all();
  const records = new Map(moving.map((row) => [row, relinked(accountOf(row).match, links)]));
  const movingIds = new Set(moving.map(({ id }) => id));
  const staying = (await loadCandidates(q, [...records.values()])).filter(
    ({ id }) => !movingIds.has(id),
  );
  const keys = await keysOf(q, 'match', [...movingIds, ...staying.map(({ id }) => id)]);
  const permanentKeys = keys.filter(({ key }) => !isFixtureKey(key));

  const book = new MatchBook();
  const survivors = new Map(staying.map((row) => [book.add(accountOf(row)), row]));
  const entries = new Map([...survivors].map(([entry, { id }]) => [id, entry]));
  for (const { source, key, storedId } of permanentKeys)
    book.rememberKey(source, key, entries.get(storedId));

  // The moving matches are entered again, as if each source had just sent its own.
  const identities = new Map(permanentKeys.map((row) => [row.storedId, row]));
  const batches = new Map<
    string,
    { source: string; authority: number; sent: Map<KeyedMatch, MatchRow> }
  >();
  for (const [row, record] of records) {
    const { source = '', key } = identities.get(row.id) ?? {};
    const name = `${source} ${row.authority}`;
    const batch = batches.get(name) ?? { source, authority: row.authority, sent: new Map() };
    batch.sent.set({ ...record, key }, row);
    batches.set(name, batch);
  }
  const duplicates = new Map<string, string>();
  for (const { source, authority, sent } of batches.values()) {
    const entered = book.enter(source, authority, [...sent.keys()]);
    for (const [index, row] of [...sent.values()].entries()) {
      const entry = entered[index] as Entry;
      const survivor = survivors.get(entry);
      if (survivor) duplicates.set(row.id, survivor.id);
      else survivors.set(entry, row);
    }
  }

  await replaceMatches(q, duplicates);
  const edits = [...survivors].map(([entry, before]) => ({
    before,
    after: rowOf(before.id, entry, before),
  }));
  await markForfeits(q, await writeMatches(q, edits));
  if (moving[0]) await q.orm.public.RatingChange.create({ date: moving[0].date });
  return duplicates;
}

/** The names that stay: of each two that are linked, that of the source which is trusted more. */
async function trustedNames(
  q: Queries,
  kind: keyof Links,
  links: Links,
): Promise<Map<string, string>> {
  const parties = await loadParties(q, kind, [...links[kind]].flat());
  const mostTrustedLast = [...parties].reverse().sort(([, a], [, b]) => a.authority - b.authority);
  return new Map(mostTrustedLast.map(([id, { name }]) => [links[kind].get(id) ?? id, name]));
}

/**
 * Makes one record of each linked pair of clubs or leagues, and of the matches that they share.
 * Gives the id that replaces each duplicate match.
 */
export async function mergeLinked(writer: Transaction, links: Links): Promise<Map<string, string>> {
  if (links.league.size + links.team.size === 0) return new Map();
  // An update of the ratings must not be writing rows for matches that are about to go.
  return withLock(writer, 'ratings', async (q) => {
    const { League, Team } = q.orm.public;
    for (const [id, name] of await trustedNames(q, 'team', links))
      await Team.where({ id }).updateAndCount({ name });
    for (const [id, name] of await trustedNames(q, 'league', links))
      await League.where({ id }).updateAndCount({ name });

    const duplicates = await mergeMatches(q, links);
    await replaceTeams(q, links.team);
    await replaceLeagues(q, links.league);
    for (const topic of ['match', 'matchFacts', 'league', 'predictions', 'user'] as const) {
      await announce(q, topic);
    }
    return duplicates;
  });
}
