import { announce } from '../../../db/changes.ts';
import type { Queries } from '../../../db/database.ts';
import { BadInput } from '../bad-input.ts';
import type { LeagueRecord, Source, TeamRecord } from '../match-record.ts';
import { authorityOf } from '../rules/combine.ts';
import { idsOfKeys, isSampleId, keysOf, newIds, rememberKeys } from './keys.ts';
import { asSoleWriter, inBatches, type Writable } from './writing.ts';

interface Identified<Named, Stored> {
  record: Named;
  id: string;
  stored?: Stored;
  /** No source that is trusted more has named it. */
  mayRename: boolean;
}

/** Finds the stored row of each league or team, or gives it a new id. */
async function identify<Named extends TeamRecord, Stored extends { id: string; name: string }>(
  q: Queries,
  source: Source,
  kind: 'league' | 'team',
  records: Named[],
  load: (ids: string[]) => PromiseLike<Stored[]>,
): Promise<Identified<Named, Stored>[]> {
  const byKey = new Map(records.map((record) => [record.key, record]));
  const known = await idsOfKeys(q, source, kind, byKey.keys());
  const likelyIds = [...byKey.keys()].map((key) => known.get(key) ?? key);
  const rows = new Map((await inBatches(likelyIds, load)).map((row) => [row.id, row]));

  const ids = new Map<Named, string>();
  const missing = new Map<Named, string>();
  for (const [key, record] of byKey) {
    const namesake = source.keysAreIds && !isSampleId(key) ? rows.get(key) : undefined;
    const id =
      known.get(key) ?? (record.bare || namesake?.name === record.name ? namesake?.id : undefined);
    if (id) ids.set(record, id);
    else if (!record.bare) missing.set(record, key);
    else throw new BadInput(`no real ${kind} "${key}" is stored. Name it under "${kind}s".`);
  }
  for (const [record, id] of await newIds(q, source, kind, missing)) ids.set(record, id);

  const authority = authorityOf(source);
  const keys = await keysOf(q, kind, rows.keys());
  // Of equals the first to arrive gives the name, so that linked files do not take turns.
  keys.sort((a, b) => a.authority - b.authority || b.arrival - a.arrival);
  const namers = new Map(keys.map((row) => [row.storedId, row]));
  const learnt = [...ids].filter(([{ key, bare }]) => !bare && !known.has(key));
  await rememberKeys(q, source, kind, new Map(learnt.map(([{ key }, id]) => [key, id])));

  // A saved reply may be old, and a CSV file only ever respells a name.
  const renames = source.keysAreIds ?? (source.kind === 'feed' && !source.saved);
  return [...ids].map(([record, id]) => {
    const namer = namers.get(id);
    const isNamer = namer?.source === source.name && namer.key === record.key;
    const outranks = namer?.source !== source.name && authority > (namer?.authority ?? -1);
    const mayRename = !record.bare && (isNamer ? renames : outranks);
    return { record, id, stored: rows.get(id), mayRename };
  });
}

export async function storeTeams(
  q: Queries,
  source: Source,
  records: TeamRecord[],
): Promise<Map<string, string>> {
  const { Team } = q.orm.public;
  const teams = await identify(q, source, 'team', records, (ids) =>
    Team.where((team) => team.id.in(ids)).all(),
  );
  const added = teams.filter(({ stored }) => !stored);
  await inBatches(added, (batch) =>
    Team.createAll(batch.map(({ id, record }) => ({ id, name: record.name }))),
  );
  for (const { id, record, stored, mayRename } of teams) {
    if (!stored || !mayRename || stored.name === record.name) continue;
    await Team.where({ id }).updateAndCount({ name: record.name });
    await announce(q, 'match');
  }
  return new Map(teams.map(({ record, id }) => [record.key, id]));
}

type LeagueSeason = LeagueRecord & { season: number };

export async function storeLeagues(
  q: Queries,
  source: Source,
  records: LeagueSeason[],
): Promise<Map<string, string>> {
  const { League } = q.orm.public;
  const newestLast = records.toSorted((a, b) => a.season - b.season);
  const leagues = await identify(q, source, 'league', newestLast, (ids) =>
    League.where((league) => league.id.in(ids)).all(),
  );
  for (const { id, record, stored, mayRename } of leagues) {
    const { name, country } = stored && !mayRename ? stored : record;
    const season = Math.max(record.season, stored?.season ?? 0);
    const sameName = stored?.name === name && stored.country === country;
    if (sameName && stored.season === season) continue;
    const update = { name, country, season };
    await League.upsert({ create: { id, ...update, sample: source.sample }, update });
    await announce(q, 'league', [id]);
    // Lists of matches carry their leagues' names.
    if (stored && !sameName) await announce(q, 'match');
  }
  return new Map(leagues.map(({ record, id }) => [record.key, id]));
}

/** Stores teams that a source names outside a match, and gives each key's stored id. */
export function saveTeams(
  db: Writable,
  source: Source,
  teams: TeamRecord[],
): Promise<Map<string, string>> {
  return asSoleWriter(db, (tx) => storeTeams(tx, source, teams));
}

/** Stores leagues that a source names outside a match, and gives each key's stored id. */
export function saveLeagues(
  db: Writable,
  source: Source,
  leagues: LeagueSeason[],
): Promise<Map<string, string>> {
  return asSoleWriter(db, (tx) => storeLeagues(tx, source, leagues));
}
