import pg from 'pg';
import { runSql } from '../postgres.ts';

/** Every row of any table that holds the text, by table. Tables with none are left out. */
export async function rowsMentioning(
  databaseUrl: string,
  text: string,
): Promise<Record<string, unknown>> {
  const tables = await runSql(
    databaseUrl,
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const searches = tables.map(
    ({ tablename }) => `
      select ${pg.escapeLiteral(String(tablename))} as name, array_agg(r::text order by r::text) as found
      from ${pg.escapeIdentifier(String(tablename))} r
      where strpos(r::text, ${pg.escapeLiteral(text)}) > 0 having count(*) > 0`,
  );
  const hits = await runSql(databaseUrl, searches.join(' union all '));
  return Object.fromEntries(hits.map(({ name, found }) => [name, found]));
}
