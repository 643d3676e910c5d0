import postgres, {
  type PostgresClient,
  type PostgresTransactionContext,
} from '@prisma/orm-postgres/runtime';
import { contractFromJson } from '@prisma/orm-postgres/static';
import type { Pool } from 'pg';
import type { Contract, FieldOutputTypes } from './generated/contract.d.ts';
import contractJson from './generated/contract.json' with { type: 'json' };

export type Database = PostgresClient<Contract>;
export type Transaction = PostgresTransactionContext<Contract>;

/** For a query that is right both inside and outside a transaction. */
export type Queries = Pick<Transaction, 'orm' | 'sql' | 'raw' | 'prepare' | 'query' | 'execute'>;

/** A table's row as the ORM reads it: `Row<'Match'>`. */
export type Row<Model extends keyof FieldOutputTypes['public']> = FieldOutputTypes['public'][Model];

export function createDatabase(pool: Pool, timeout: number): Database {
  const contract = contractFromJson<Contract>(contractJson);
  return postgres({ contract, pg: pool, transactionOptions: { timeout } });
}
