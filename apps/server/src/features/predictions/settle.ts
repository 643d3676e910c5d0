import type { Transaction } from '../../db/database.ts';
import { loadMatches } from '../ingest/store/match-rows.ts';
import { heldUntil, type Publication, verdictOn } from './verdict.ts';

/** The publications whose match has changed, or whose wait for a missing score is over. */
async function readDue(tx: Transaction, now: Date): Promise<Publication[]> {
  const rows = await tx.query(
    tx.raw.sql`
      select p."matchId", p.date, p."homeTeamId", p."awayTeamId", p."kickoffAt", p."publishedAt", (
        select coalesce(json_agg(json_build_object('market', market, 'line', line, 'outcome', outcome)), '[]')
        from "PublishedPrediction" where ("matchId", date) = (p."matchId", p.date)
      ) as predictions
      from "Publication" p join "Match" m on m.id = p."matchId"
      where m.revision <> p."matchRevision" or p."heldUntil" <= ${now.toISOString()}::timestamptz`
      .returnsRow({
        matchId: 'pg/text@1',
        date: 'pg/date-string@1',
        homeTeamId: 'pg/text@1',
        awayTeamId: 'pg/text@1',
        kickoffAt: 'pg/timestamptz-date@1',
        publishedAt: 'pg/timestamptz-date@1',
        predictions: 'pg/json@1',
      })
      .build(),
  );
  const matches = await loadMatches(
    tx,
    rows.map(({ matchId }) => matchId),
  );
  const matchesById = new Map(matches.map((match) => [match.id, match]));
  return rows.flatMap((row) => {
    const match = matchesById.get(row.matchId);
    return match
      ? [{ ...row, match, predictions: row.predictions as Publication['predictions'] }]
      : [];
  });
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
