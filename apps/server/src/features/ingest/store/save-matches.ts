import type { Queries } from '../../../db/database.ts';
import { linkSources } from '../links/link-sources.ts';
import type { KeyedMatch, MatchRecord, Source } from '../match-record.ts';
import { authorityOf } from '../rules/combine.ts';
import { type Entry, keyOf, MatchBook } from '../rules/match-book.ts';
import { pairingOf } from '../rules/same-match.ts';
import { idsOfKeys, keysOf, newIds, rememberKeys } from './keys.ts';
import { markForfeits } from './mark-forfeits.ts';
import {
  accountOf,
  type Edit,
  loadCandidates,
  loadMatches,
  rowOf,
  touchesRatings,
  writeMatches,
} from './match-rows.ts';
import { storeLeagues, storeTeams } from './names.ts';
import { asSoleWriter, inBatches, type Writable } from './writing.ts';

export interface SavedMatch {
  id: string;
  outcome: 'added' | 'changed' | 'unchanged';
}

export interface SaveOptions {
  /** Whether to leave this stored match as it is. */
  skip?: (matchId: string) => boolean;
  onBatch?: (shareOfRecords: number) => void;
}

/** Stores the records' leagues and teams, and puts their stored ids in place of their keys. */
async function withStoredIds(
  q: Queries,
  source: Source,
  records: MatchRecord[],
): Promise<KeyedMatch[]> {
  const leagues = await storeLeagues(
    q,
    source,
    records.map(({ league, season }) => ({ ...league, season })),
  );
  const teams = await storeTeams(
    q,
    source,
    records.flatMap(({ home, away }) => [home, away]),
  );
  const stored = (ids: Map<string, string>, key: string) => ({ key: ids.get(key) ?? key });
  return records.map((record) => ({
    ...record,
    league: stored(leagues, record.league.key),
    home: stored(teams, record.home.key),
    away: stored(teams, record.away.key),
  }));
}

/** Works out what each record makes of the stored matches. Records of one match share an edit. */
async function planEdits(q: Queries, source: Source, records: KeyedMatch[]): Promise<Edit[]> {
  const known = await idsOfKeys(
    q,
    source,
    'match',
    records.flatMap((record) => keyOf(record) ?? []),
  );
  const candidates = await loadCandidates(
    q,
    records.filter(({ key }) => key === undefined || !known.has(key)),
  );
  if (records.some(({ key }) => key !== undefined)) {
    for (const row of await keysOf(
      q,
      'match',
      candidates.map(({ id }) => id),
    )) {
      if (row.source === source.name) known.set(row.key, row.storedId);
    }
  }
  const rows = new Map(candidates.map((row) => [row.id, row]));
  const notLoaded = [...known.values()].filter((id) => !rows.has(id));
  for (const row of await loadMatches(q, notLoaded)) rows.set(row.id, row);

  const book = new MatchBook();
  const stored = new Map([...rows].map(([id, row]) => [id, book.add(accountOf(row))]));
  for (const record of source.keysAreIds ? records : []) {
    const entry = stored.get(record.key ?? '');
    if (entry && pairingOf(entry.match) === pairingOf(record)) {
      book.rememberKey(source.name, record.key, entry);
    }
  }
  for (const [key, id] of known) book.rememberKey(source.name, key, stored.get(id));

  const entries = book.enter(source.name, authorityOf(source), records);
  const added = book.entries.slice(stored.size);
  const seedOf = ({ match }: Entry) => match.key ?? `${pairingOf(match)}|${match.date}`;
  const ids = await newIds(
    q,
    source,
    'match',
    new Map(added.map((entry) => [entry, seedOf(entry)])),
  );
  for (const [id, entry] of stored) ids.set(entry, id);

  const edits = new Map<Entry, Edit>();
  for (const [entry, id] of ids) {
    const before = rows.get(id);
    edits.set(entry, { before, after: rowOf(id, entry, before) });
  }
  const planned = entries.flatMap((entry) => edits.get(entry) ?? []);

  const learnt = new Map<string, string>();
  const keys = records.map(keyOf);
  for (const [index, { after }] of planned.entries()) {
    const key = keys[index];
    if (key !== undefined && !known.has(key)) learnt.set(key, after.id);
  }
  await rememberKeys(q, source, 'match', learnt);
  return planned;
}

/**
 * Stores matches with their leagues and teams, all or none, and says what became of each record,
 * in the records' order. A record that changes nothing writes nothing.
 */
export function saveMatches(
  db: Writable,
  source: Source,
  records: MatchRecord[],
  { skip, onBatch }: SaveOptions = {},
): Promise<SavedMatch[]> {
  return asSoleWriter(db, async (tx) => {
    const written = new Set<Edit>();
    const edits = await inBatches(records, async (batch) => {
      const planned = await planEdits(tx, source, await withStoredIds(tx, source, batch));
      const wanted = [...new Set(planned)].filter(({ before }) => !before || !skip?.(before.id));
      for (const edit of await writeMatches(tx, wanted)) written.add(edit);
      onBatch?.(batch.length / records.length);
      return planned;
    });
    const rated = [...written].filter(touchesRatings);
    await markForfeits(tx, rated);
    const duplicates = await linkSources(
      tx,
      rated.map(({ after }) => after),
    );

    return edits.map((edit) => {
      const original = duplicates.get(edit.after.id);
      const outcome = edit.before || original ? 'changed' : 'added';
      // Of several records for one match, only the first counts.
      return {
        id: original ?? edit.after.id,
        outcome: written.delete(edit) ? outcome : 'unchanged',
      };
    });
  });
}

type Amendment = Partial<Omit<KeyedMatch, 'key' | 'league' | 'home' | 'away'>>;

/** Sets some fields of stored matches, by id, where there is no whole record to save. */
export function amendMatches(db: Writable, amendments: Map<string, Amendment>): Promise<void> {
  return asSoleWriter(db, async (tx) => {
    const edits = (await loadMatches(tx, amendments.keys())).map((before) => {
      const { match, authority } = accountOf(before);
      const amended = { match: { ...match, ...amendments.get(before.id) }, authority };
      return { before, after: rowOf(before.id, amended, before) };
    });
    await markForfeits(tx, await writeMatches(tx, edits));
  });
}
