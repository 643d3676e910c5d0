import type { Database, Queries } from './database.ts';

interface Statement<Params, Result> {
  query(target: Pick<Queries, 'query' | 'execute'>, params: Params): PromiseLike<Result>;
}

export type PreparedQuery<Params, Result> = (q: Queries, params: Params) => Promise<Result>;

function isDatabase(q: Queries): q is Database {
  return 'runtime' in q;
}

/**
 * Declares a query for a hot path. `prepare` runs once per process, so later calls skip the ORM's
 * compilation and PostgreSQL's parsing. The query runs inside `q` if that is a transaction.
 */
export function definePreparedQuery<Params, Result>(
  prepare: (q: Queries) => Promise<Statement<Params, Result>>,
): PreparedQuery<Params, Result> {
  let statement: Promise<Statement<Params, Result>> | undefined;
  return async (q, params) => {
    statement ??= prepare(q);
    return (await statement).query(isDatabase(q) ? q.runtime() : q, params);
  };
}

/** Parameter declarations for `field.in(list)`. */
export const TEXT_LIST = { codecId: 'pg/text@1', many: { elementNullable: false } } as const;
export const UUID_LIST = { codecId: 'pg/uuid@1', many: { elementNullable: false } } as const;
