import { hash } from 'node:crypto';
import { Id } from '@fmp/contract/primitives';
import * as v from 'valibot';
import type { Queries, Row } from '../../../db/database.ts';
import type { Source } from '../match-record.ts';
import { authorityOf } from '../rules/combine.ts';
import { inBatches } from './writing.ts';

type Kind = Row<'SourceKey'>['kind'];

/** A source's keys as stored ids. A key that is not stored is left out. */
export async function idsOfKeys(
  q: Queries,
  source: Source,
  kind: Kind,
  keys: Iterable<string>,
): Promise<Map<string, string>> {
  const rows = await inBatches(new Set(keys), (batch) =>
    q.orm.public.SourceKey.select('key', 'storedId')
      .where({ source: source.name, kind })
      .where((row) => row.key.in(batch))
      .all(),
  );
  return new Map(rows.map(({ key, storedId }) => [key, storedId]));
}

/** Every source's keys for these stored ids. */
export function keysOf(q: Queries, kind: Kind, ids: Iterable<string>): Promise<Row<'SourceKey'>[]> {
  return inBatches(new Set(ids), (batch) =>
    q.orm.public.SourceKey.where({ kind })
      .where((row) => row.storedId.in(batch))
      .all(),
  );
}

/** Stored ids as a source's keys. An id that the source does not know is left out. */
export async function keysOfIds(
  q: Queries,
  source: Source,
  kind: Kind,
  ids: Iterable<string>,
): Promise<Map<string, string>> {
  const own = (await keysOf(q, kind, ids)).filter((row) => row.source === source.name);
  return new Map(own.map(({ key, storedId }) => [storedId, key]));
}

export async function rememberKeys(
  q: Queries,
  source: Source,
  kind: Kind,
  ids: Map<string, string>,
): Promise<void> {
  if (ids.size === 0) return;
  await q.execute(
    q.raw.sql`
      insert into "SourceKey" (source, kind, authority, key, "storedId")
      select ${source.name}, ${kind}, ${authorityOf(source)}, pair ->> 0, pair ->> 1
      from jsonb_array_elements(${JSON.stringify([...ids])}::jsonb) pair`
      .affectedCount()
      .build(),
  );
}

/** A sample's id starts with `sl_`, `st_` or `sm_`, and no other id does. */
export function isSampleId(id: string): boolean {
  return /^s[ltm]_/.test(id);
}

function proposedId(source: Source, kind: Kind, key: string, attempt: number): string {
  const prefix = `${source.sample ? 's' : ''}${kind.charAt(0)}_`;
  const readable = source.keysAreIds ? key : prefix + key.replace(/^[ltm]_/, '');
  const usable = v.is(Id, readable) && isSampleId(readable) === source.sample;
  if (attempt === 0 && usable) return readable;
  return prefix + hash('sha1', `${source.name} ${key} ${attempt}`).slice(0, 8);
}

const MODELS = { league: 'League', team: 'Team', match: 'Match' } as const;
type Teams = Queries['orm']['public']['Team'];

/** Leagues or teams, by the columns that they share. */
export function namedRows(q: Queries, kind: 'league' | 'team'): Teams {
  return q.orm.public[MODELS[kind]] as Teams;
}

export async function loadNames(
  q: Queries,
  kind: 'league' | 'team',
  ids: string[],
): Promise<Map<string, string>> {
  const rows = await inBatches(new Set(ids), (batch) =>
    namedRows(q, kind)
      .where((row) => row.id.in(batch))
      .all(),
  );
  return new Map(rows.map(({ id, name }) => [id, name]));
}

async function takenIds(q: Queries, kind: Kind, ids: string[]): Promise<string[]> {
  const rows = (q.orm.public[MODELS[kind]] as Teams).select('id');
  const taken = await inBatches(ids, (batch) => rows.where((row) => row.id.in(batch)).all());
  return taken.map(({ id }) => id);
}

/** A free id for each item, given its key: `m_9012` for 9012 if it can be, or else a short hash. */
export async function newIds<Item>(
  q: Queries,
  source: Source,
  kind: Kind,
  keys: Map<Item, string>,
): Promise<Map<Item, string>> {
  const ids = new Map<Item, string>();
  for (let attempt = 0; ids.size < keys.size; attempt++) {
    const proposals = [...keys]
      .filter(([item]) => !ids.has(item))
      .map(([item, key]) => ({ item, id: proposedId(source, kind, key, attempt) }));
    const stored = await takenIds(
      q,
      kind,
      proposals.map(({ id }) => id),
    );
    const taken = new Set([...stored, ...ids.values()]);
    for (const { item, id } of proposals) {
      if (!taken.has(id)) ids.set(item, id);
      taken.add(id);
    }
  }
  return ids;
}
