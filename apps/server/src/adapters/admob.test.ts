import { randomUUID } from 'node:crypto';
import { AD_UNIT_ID, createAdMobStandIn } from '@fmp/dev/stand-ins/admob';
import { fetchFrom } from '@fmp/dev/stand-ins/local-service';
import { testClock } from '@fmp/dev/testing/test-clock';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { adMob } from './admob.ts';

const viewer = { userId: randomUUID(), ticketId: randomUUID() };

function setUp() {
  const clock = testClock();
  const google = createAdMobStandIn(clock);
  const fetch = vi.fn(google.fetch);
  return { clock, google, fetch, ...adMob([AD_UNIT_ID], { fetch, clock }) };
}

test('reads a callback whatever its reward is called', async () => {
  const { google, confirmedBy } = setUp();

  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), async (name) => {
      const query = google.callback(viewer, { reward_item: name, transaction_id: 'a1' });
      expect(await confirmedBy(query)).toEqual({ ...viewer, transactionId: 'a1' });
    }),
    { seed: 1 },
  );
});

test('accepts the signature over a space and JSON, until a character is changed', async () => {
  const { google, confirmedBy } = setUp();
  const query = google.callback(viewer, { reward_item: 'one credit', custom_data: '{"a":"b c"}' });

  expect(await confirmedBy(query)).toBeNull();
  expect(await confirmedBy(query.replaceAll('%20', '+'))).toBeNull();
  await expect(confirmedBy(query.replace('one', 'ona'))).rejects.toThrow('invalid_signature');
});

test('refuses a callback that is unsigned, added to, or signed by somebody else', async () => {
  const { clock, google, confirmedBy } = setUp();

  for (const query of [
    `transaction_id=1&user_id=${viewer.userId}`,
    `${google.callback(viewer)}&user_id=${randomUUID()}`,
    `%E0%A4%A${google.callback(viewer)}`,
    createAdMobStandIn(clock).callback(viewer),
  ]) {
    await expect(confirmedBy(query)).rejects.toThrow('invalid_signature');
  }
});

test("another publisher's reward name cannot pose as our ad unit", async () => {
  const { google, confirmedBy } = setUp();
  const fields = { ad_unit: '999', reward_item: `x&ad_unit=${AD_UNIT_ID.split('/')[1]}` };

  expect(await confirmedBy(google.callback(viewer, fields))).toBeNull();
});

test('keeps the keys for a day', async () => {
  const { clock, google, fetch, confirmedBy } = setUp();
  const query = google.callback(viewer);

  await Promise.all([confirmedBy(query), confirmedBy(query)]);
  clock.advance({ hours: 23 });
  await confirmedBy(query);
  expect(fetch).toHaveBeenCalledTimes(1);
  clock.advance({ hours: 1 });
  await confirmedBy(query);
  expect(fetch).toHaveBeenCalledTimes(2);
});

test('looks for an unknown key, but not twice in half a minute', async () => {
  const { clock, google, fetch, confirmedBy } = setUp();
  await confirmedBy(google.callback(viewer));
  const rotated = createAdMobStandIn(clock, 7);
  fetch.mockImplementation(rotated.fetch);

  await expect(confirmedBy(rotated.callback(viewer))).rejects.toThrow('invalid_signature');
  clock.advance({ seconds: 30 });
  expect(await confirmedBy(rotated.callback(viewer))).toMatchObject(viewer);
});

test("a failing key server is an outage, and AdMob's next try succeeds", async () => {
  const { google, fetch, confirmedBy } = setUp();
  fetch.mockImplementationOnce(fetchFrom((_request, response) => response.writeHead(500).end()));

  await expect(confirmedBy(google.callback(viewer))).rejects.toThrow('unavailable');
  expect(await confirmedBy(google.callback(viewer))).toMatchObject(viewer);
});
