import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import type { Pair } from '@fmp/contract/primitives';
import { BATCH_TIMEOUT_MS, type Connection, connect } from '@fmp/server/db/connection';
import type { MatchRecord } from '@fmp/server/features/ingest/match-record';
import { afterAll, beforeEach, inject, onTestFinished } from 'vitest';
import { runSql } from '../postgres.ts';
import { throwawayDatabase } from './throwaway-database.ts';

/** A record from a line such as "2026-03-14 Ayr v Brig 2-1". With no score it is a fixture. */
export function matchRecord(line: string, rest: Partial<MatchRecord> = {}): MatchRecord {
  const [, date = '', home = '', away = '', score] =
    /^(\S+) (.+) v (.+?)(?: (\d+-\d+))?$/.exec(line) ?? [];
  return {
    league: { key: '39', name: 'Test League', country: 'PT' },
    season: 2025,
    home: { key: home, name: home },
    away: { key: away, name: away },
    kickoffAt: new Date(`${date}T15:00Z`),
    timeKnown: true,
    date,
    status: score ? 'ft' : 'scheduled',
    score: { ft: score?.split('-').map(Number) as Pair | undefined },
    ...rest,
  };
}

/** One database for all of a file's tests, with no football in it at the start of each. */
export async function databaseWithoutFootball(): Promise<Connection & { url: string }> {
  const database = await throwawayDatabase(inject('templateUrl'));
  const connection = await connect(database.url, BATCH_TIMEOUT_MS);
  const tables = ['User', 'Match', 'Team', 'League', 'SourceKey', 'RatingChange'];
  beforeEach(async () => {
    await runSql(database.url, tables.map((table) => `delete from "${table}"`).join(';'));
  });
  afterAll(async () => {
    await connection.close();
    await database.drop();
  });
  return { ...connection, url: database.url };
}

/** A folder that holds these files until the test ends. */
export function folderOf(files: Record<string, string | Uint8Array>): string {
  const folder = mkdtempSync(join(tmpdir(), 'match-files-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), content);
  }
  return folder;
}
