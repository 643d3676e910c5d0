import type { KeyedMatch } from '../match-record.ts';
import { type Account, combine } from './combine.ts';
import { findMoved, isUnplayed, pairingOf, withinADay } from './same-match.ts';

const FIXTURE_MARK = '@';

/** A fixture with no id is remembered by its date, so that its row is known after it has moved. */
export function keyOf(record: KeyedMatch): string | undefined {
  if (record.key !== undefined || !isUnplayed(record)) return record.key;
  return `${FIXTURE_MARK}${record.date}|${pairingOf(record)}`;
}

export function isFixtureKey(key: string): boolean {
  return key.startsWith(FIXTURE_MARK);
}

export interface Entry<Match extends KeyedMatch = KeyedMatch> extends Account<Match> {
  /** The sources that have an id for this match. Their other ids are other matches. */
  identifiedBy?: Set<string>;
}

/** Matches in memory, each held once however many records describe it. */
export class MatchBook<Match extends KeyedMatch = KeyedMatch> {
  readonly entries: Entry<Match>[] = [];
  readonly #byKey = new Map<string, Entry<Match>>();
  readonly #byPairing = new Map<string, Entry<Match>[]>();

  /** Adds a match that is known to be none of the others. */
  add(entry: Entry<Match>, meetings: Entry<Match>[] = this.#meetings(entry.match)): Entry<Match> {
    this.entries.push(entry);
    meetings.push(entry);
    return entry;
  }

  rememberKey(source: string, key: string | undefined, entry: Entry<Match> | undefined): void {
    if (key === undefined || !entry) return;
    this.#byKey.set(`${source} ${key}`, entry);
    if (!isFixtureKey(key)) entry.identifiedBy = new Set(entry.identifiedBy).add(source);
  }

  /** Enters the records of one file or reply, and gives each one's entry. */
  enter(source: string, authority: number, records: Match[]): Entry<Match>[] {
    const listed = new Set<Entry<Match>>();
    const settle = (record: Match, entry: Entry<Match>): Entry<Match> => {
      this.rememberKey(source, keyOf(record), entry);
      listed.add(entry);
      return entry;
    };
    const update = (record: Match, entry?: Entry<Match>): Entry<Match> | undefined =>
      entry && settle(record, Object.assign(entry, combine(entry, { match: record, authority })));
    const open = (record: Match, meetings: Entry<Match>[]): Entry<Match>[] =>
      record.key === undefined
        ? meetings
        : meetings.filter((entry) => !entry.identifiedBy?.has(source));

    const recognise = (record: Match, meetings: Entry<Match>[]): Entry<Match> | undefined => {
      const key = keyOf(record);
      const keyed = key === undefined ? undefined : this.#byKey.get(`${source} ${key}`);
      if (keyed && record.key !== undefined) return update(record, keyed);
      const sameDay = open(record, meetings).find(({ match }) => withinADay(match, record));
      // A fixture's row from before it moved has nothing to add.
      return update(record, sameDay) ?? keyed;
    };

    // Certain matches come first, so that no fixture is taken for moved while it is still listed.
    return records
      .map((record) => {
        const meetings = this.#meetings(record);
        return { record, meetings, entry: recognise(record, meetings) };
      })
      .map(
        ({ record, meetings, entry }) =>
          entry ??
          recognise(record, meetings) ??
          update(record, findMoved(record, open(record, meetings), listed)) ??
          settle(record, this.add({ match: record, authority }, meetings)),
      );
  }

  #meetings(match: Match): Entry<Match>[] {
    const pairing = pairingOf(match);
    const meetings = this.#byPairing.get(pairing) ?? [];
    if (meetings.length === 0) this.#byPairing.set(pairing, meetings);
    return meetings;
  }
}
