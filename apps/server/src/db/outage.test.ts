import { runSql } from '@fmp/dev/postgres';
import { folderOf } from '@fmp/dev/testing/match-records';
import { throwawayDatabase } from '@fmp/dev/testing/throwaway-database';
import { afterAll, expect, inject, test } from 'vitest';
import { isOutage } from './outage.ts';

const database = await throwawayDatabase(inject('templateUrl'));
afterAll(() => database.drop());

test('a missing Unix socket is an outage', async () => {
  const url = `postgresql://localhost/football?host=${folderOf({})}`;

  await expect(runSql(url, 'select 1')).rejects.toSatisfy(isOutage);
});

test('a write to a read-only server is an outage', async () => {
  const write = runSql(database.url, 'begin read only; delete from "User"');

  await expect(write).rejects.toSatisfy(isOutage);
});

test('an invalid query is not an outage', async () => {
  await expect(runSql(database.url, 'select from missing_table')).rejects.not.toSatisfy(isOutage);
});
