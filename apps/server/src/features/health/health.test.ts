import { connect } from 'node:net';
import { getHealth, getReadiness } from '@fmp/contract/health';
import { getMatch } from '@fmp/contract/match-detail';
import { backendForFile } from '@fmp/dev/testing/backend-for-file';
import { createClient } from '@fmp/dev/testing/client';
import { startTestServer } from '@fmp/dev/testing/test-server';
import { POLL_OPTIONS } from '@fmp/dev/testing/wait-until';
import { expect, onTestFinished, test, vi } from 'vitest';
import { API_FOOTBALL } from '../../adapters/api-football/source.ts';
import { startWorker } from '../../worker/start-worker.ts';
import { feedFreshness } from '../matches/freshness.ts';

const api = await backendForFile();
const fetchMetrics = async ({ metricsUrl }) => (await fetch(metricsUrl)).text();

test('a process that is stopping is alive and no longer ready', async () => {
  const server = await startTestServer(api);
  const probe = createClient(server.url);
  expect(await probe.call(getReadiness)).toEqual({ status: 'ok' });

  const stopped = server.stop(3000);
  const replies = await Promise.all([probe.send(getHealth), probe.send(getReadiness)]);

  expect(replies.map(({ status }) => status)).toEqual([200, 503]);
  await stopped;
});

test('metrics are not served on the public port', async () => {
  const server = await startTestServer(api);

  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
});

test('latency is recorded by route pattern', async () => {
  const server = await startTestServer(api);
  for (const id of ['m_1', 'm_2'])
    await createClient(server.url).send(getMatch, { params: { id } });
  await fetch(`${server.url}/nowhere`);

  expect((await fetchMetrics(server)).match(/^http_request_duration_seconds_count.*/gm)).toEqual([
    'http_request_duration_seconds_count{method="GET",route="/matches/:id",status="401"} 2',
    'http_request_duration_seconds_count{method="GET",route="unknown",status="404"} 1',
  ]);
});

test('an aborted upload is not recorded as a server error', async () => {
  const server = await startTestServer(api);
  const headers = 'Host: test\r\nContent-Type: application/json\r\nContent-Length: 100';

  connect(server.port, '127.0.0.1')
    .end(`POST /auth/refresh HTTP/1.1\r\n${headers}\r\n\r\n{`)
    .resume();

  await expect
    .poll(() => fetchMetrics(server), POLL_OPTIONS)
    .toMatch(/route="\/auth\/refresh",status="4\d\d"/);
});

test("the feed's age and quota are unknown until it has answered", async () => {
  const server = await startTestServer(api);
  const fetchFeedGauges = async () => (await fetchMetrics(server)).match(/^feed_.*/gm);
  expect((await fetchFeedGauges()).join()).toMatch(/^(\w+ nan,?){3}$/i);

  await feedFreshness.write(api.db, {
    answeredAt: '2027-01-09T15:05:00Z',
    staleAfter: '2027-01-09T15:08:00Z',
  });
  await api.db.orm.public.FeedQuota.create({
    source: API_FOOTBALL.name,
    dayLimit: 7500,
    dayLeft: 1234,
    minuteLimit: 300,
    minuteLeft: 299,
    readAt: api.clock.now(),
  });

  expect(await fetchFeedGauges()).toEqual([
    'feed_age_seconds 300',
    'feed_stale_seconds 120',
    'feed_requests_left 1234',
  ]);
});

test("a worker's failing job shows until it succeeds", async () => {
  const server = await startTestServer(api);
  const run = vi.fn().mockRejectedValue(new Error('broken'));
  const jobs = [{ name: 'fragile', everySeconds: 1, run }];
  const worker = await startWorker({ databaseUrl: api.databaseUrl, jobs, log: api.services.log });
  onTestFinished(() => worker.stop());
  const pollMetrics = () =>
    expect.poll(() => fetchMetrics(server), { timeout: 25_000, interval: 250 });

  await pollMetrics().toMatch(/^job_failures\{name="fragile"\} [1-9]/m);
  run.mockResolvedValue();
  await pollMetrics().not.toContain('fragile');
});
