import express, { type Express } from 'express';
import { collectDefaultMetrics, Gauge, type Registry } from 'prom-client';
import { API_FOOTBALL } from '../../adapters/api-football/source.ts';
import { getStackTraces } from '../../http/error-handler.ts';
import type { Services } from '../../services.ts';
import { troubledJobs } from '../../worker/troubled-jobs.ts';
import { readQuota } from '../feed/budget.ts';
import { feedFreshness } from '../matches/freshness.ts';

type MetricsServices = Pick<Services, 'db' | 'clock' | 'log'>;

/**
 * Registers the gauges that come from the database, and returns the function that updates them.
 * The API reports them, so they are available even when no worker is running.
 */
function registerDatabaseGauges(
  { db, clock, log }: MetricsServices,
  registry: Registry,
): () => Promise<void> {
  function addGauge(name: string, help: string, labelNames: string[] = []): Gauge {
    return new Gauge({ name, help, labelNames, registers: [registry] });
  }
  const databaseUp = addGauge('database_up', '1 if this scrape could read the database');
  const feedAge = addGauge('feed_age_seconds', 'Time since the feed last returned live scores');
  const feedStale = addGauge('feed_stale_seconds', 'Time since the app began to mark scores stale');
  const requestsLeft = addGauge('feed_requests_left', "Remaining requests of the feed's day");
  const jobFailures = addGauge('job_failures', "Attempts since a job's last success", ['name']);
  const jobOverdue = addGauge('job_overdue', '1 if a job has waited over 60 s to start', ['name']);

  function getSecondsSince(timestamp: string): number {
    return (clock.now().getTime() - Date.parse(timestamp)) / 1000;
  }

  async function updateFeedGauges(): Promise<void> {
    const freshness = await feedFreshness.read(db);
    const quota = await readQuota({ db, clock, feed: { source: API_FOOTBALL } });
    feedAge.set(freshness ? getSecondsSince(freshness.answeredAt) : Number.NaN);
    feedStale.set(freshness ? Math.max(getSecondsSince(freshness.staleAfter), 0) : Number.NaN);
    requestsLeft.set(quota?.dayLeft ?? Number.NaN);
  }

  async function updateJobGauges(): Promise<void> {
    const jobs = (await troubledJobs(db)) ?? [];
    jobFailures.reset();
    jobOverdue.reset();
    for (const { name, attempts, error, overdue } of jobs) {
      jobFailures.set({ name }, error ? attempts : 0);
      jobOverdue.set({ name }, overdue ? 1 : 0);
    }
  }

  return async () => {
    try {
      await Promise.all([updateFeedGauges(), updateJobGauges()]);
      databaseUp.set(1);
    } catch (error) {
      databaseUp.set(0);
      log.warn({ stacks: getStackTraces(error) }, 'cannot read metrics from the database');
    }
  };
}

/** Serves `/metrics` for Prometheus. It has no authentication, so it listens on a private port. */
export function createMetricsApp(services: MetricsServices, registry: Registry): Express {
  collectDefaultMetrics({ register: registry });
  const updateGauges = registerDatabaseGauges(services, registry);
  return express().get('/metrics', async (_request, response) => {
    await updateGauges();
    response.setHeader('Content-Type', registry.contentType).end(await registry.metrics());
  });
}
