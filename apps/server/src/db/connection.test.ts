import { startDatabaseProxy } from '@fmp/dev/testing/cluster/database-proxy';
import { throwawayDatabase } from '@fmp/dev/testing/throwaway-database';
import { expect, inject, onTestFinished, test } from 'vitest';
import { connect } from './connection.ts';
import { isOutage } from './outage.ts';

test('a pooled connection that a failover left silent is not reused', async () => {
  const database = await throwawayDatabase(inject('templateUrl'));
  onTestFinished(() => database.drop());
  const proxy = await startDatabaseProxy(database.url);
  onTestFinished(() => proxy.stop());
  const { db, changes, close } = await connect(proxy.url, 2000, 1);
  onTestFinished(close);
  const readUsers = async () => db.orm.public.User.all();
  await Promise.all([readUsers(), changes.caughtUp()]);

  proxy.blackhole();
  proxy.restore();
  const [firstRead] = await Promise.allSettled([readUsers(), changes.caughtUp()]);

  expect(firstRead.reason).toSatisfy(isOutage);
  await expect.poll(readUsers, { timeout: 20_000 }).toEqual([]);
});
