import type { Transaction } from '../../db/database.ts';
import { inBatches } from '../ingest/store/writing.ts';
import { heldUntil, type Publication, verdictOn } from './verdict.ts';

/** The publications whose match has changed, or whose wait for a missing score is over. */
async function readDue(tx: Transaction, now: Date): Promise<Publication[]> {
  const due = await tx.query(
    tx.raw.sql`
      select distinct m.id from "Publication" p join "Match" m on m.id = p."matchId"
      where m.revision <> p."matchRevision" or p."heldUntil" <= ${now.toISOString()}::timestamptz`
      .returnsRow({ id: 'pg/text@1' })
      .build(),
  );
  return inBatches(
    due.map(({ id }) => id),
    (ids) =>
      tx.orm.public.Publication.where((publication) => publication.matchId.in(ids))
        .include('match')
        .include('predictions', (predictions) => predictions.select('market', 'line', 'outcome'))
        .all(),
  );
}

/** Settles every publication that is due, for the first time or again. Returns how many. */
export async function settle(tx: Transaction, now: Date): Promise<number> {
  const due = await readDue(tx, now);
  if (due.length === 0) return 0;
  const publications = due.map(({ matchId, date, kickoffAt, match }) => ({
    matchId,
    date,
    kickoffAt: match.date === date ? match.kickoffAt : kickoffAt,
    matchRevision: match.revision,
    heldUntil: heldUntil(match, now),
  }));
  const verdicts = due.flatMap((publication) =>
    publication.predictions.map((prediction) => ({
      matchId: publication.matchId,
      date: publication.date,
      ...prediction,
      ...verdictOn(prediction, publication, now),
    })),
  );
  const { sql } = tx.raw;
  for (const statement of [
    sql`update "Publication" old
      set ("kickoffAt", "matchRevision", "heldUntil") = (new."kickoffAt", new."matchRevision", new."heldUntil")
      from json_populate_recordset(null::"Publication", ${JSON.stringify(publications)}::json) new
      where (old."matchId", old.date) = (new."matchId", new.date)`,
    sql`update "PublishedPrediction" old set (settled, winners) = (new.settled, new.winners)
      from json_populate_recordset(null::"PublishedPrediction", ${JSON.stringify(verdicts)}::json) new
      where (old."matchId", old.date, old.market, old.line) = (new."matchId", new.date, new.market, new.line)
        and (old.settled, old.winners) <> (new.settled, new.winners)`,
  ]) {
    await tx.execute(statement.affectedCount().build());
  }
  return due.length;
}
