import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { explainConnectionError } from '@fmp/server/db/connection-error';
import pg from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';

/** A database of the local PostgreSQL, as the OS user. Over its socket that needs no password. */
export function localDatabaseUrl(name: string): string {
  const socket = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.5432`));
  const user = encodeURIComponent(userInfo().username);
  return `postgresql://${user}@localhost/${name}${socket ? `?host=${socket}` : ''}`;
}

/** Another database of the same server. */
export function siblingUrl(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: name }).href;
}

export function databaseName(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

export async function runSql(url: string, sql: string): Promise<pg.QueryResultRow[]> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return (await client.query(sql)).rows;
  } catch (error) {
    throw explainConnectionError(error);
  } finally {
    await client.end();
  }
}

export async function createDatabase(url: string, template: string = 'template0'): Promise<void> {
  const [name, source] = [databaseName(url), template].map(pg.escapeIdentifier);
  await runSql(
    siblingUrl(url, 'postgres'),
    `create database ${name} template ${source} encoding 'UTF8'`,
  );
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  await runSql(url, 'select 1').catch((error: Error) => {
    if (!(error.cause instanceof pg.DatabaseError) || error.cause.code !== NO_SUCH_DATABASE)
      throw error;
    return createDatabase(url);
  });
}
