import type { Queries, Row } from './database.ts';

type SqlCondition = Parameters<Queries['raw']['sql']>[1];

/**
 * Reads whole Match rows in bulk, ordered by date and then by id. Each arrives as one JSON value,
 * because the ORM takes several times as long to decode the columns one by one.
 */
export async function selectMatches(q: Queries, condition: SqlCondition): Promise<Row<'Match'>[]> {
  const rows = await q.query(
    q.raw.sql`
      select to_json("Match") as columns, (extract(epoch from "kickoffAt") * 1000)::float8 as "kickoffMs"
      from "Match" where ${condition} order by date, id`
      .returnsRow({ columns: 'pg/json@1', kickoffMs: 'pg/float8@1' })
      .build(),
  );
  return rows.map(({ columns, kickoffMs }) => ({
    ...(columns as Omit<Row<'Match'>, 'kickoffAt'>),
    kickoffAt: new Date(kickoffMs),
  }));
}
