import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createAnalysis } from '@fmp/contract/analyses';
import { listMatches } from '@fmp/contract/matches';
import { takeRewardTicket, verifyReward } from '@fmp/contract/rewards';
import { listTracked, trackMatch } from '@fmp/contract/tracking';
import { grantPlan } from '../../stand-ins/ready-accounts.ts';
import { type Cluster, MAX_PROPAGATION_MS } from './cluster.ts';
import { type ClusterUser, sendWithRetries, signUp } from './cluster-user.ts';

const CONCURRENT_USERS = 8;
const FREE_ROUNDS = 5;
const PREMIUM_ROUNDS = 3;
/** Leaves CPU time for the test files that run in parallel. */
const THINK_TIME_MS = 500;

/** The writes that the API acknowledged to one user. */
interface AcknowledgedWrites {
  userId: string;
  analysisIds: string[];
  rewardIds: string[];
}

interface TrafficReport {
  users: AcknowledgedWrites[];
  /** Every failure other than a 503 or a lost connection, which are retried. */
  errors: unknown[];
}

export interface Traffic {
  /** Lets every started scenario finish, so that no write is left with an unknown outcome. */
  stop(): Promise<TrafficReport>;
}

/** Returns the reward's id once the API has answered AdMob's callback with 200. */
async function earnReward(cluster: Cluster, user: ClusterUser): Promise<string> {
  const ticket = await user.call(takeRewardTicket);
  const query = cluster.external.adMob.callback({ userId: user.id, ticketId: ticket.id });
  await sendWithRetries(cluster, async (url) => {
    const response = await fetch(`${url}${verifyReward.path}?${query}`);
    const body = await response.text();
    if (!response.ok) throw Object.assign(new Error(body), { status: response.status });
  });
  return ticket.id;
}

/** A new user earns and spends credits on Free, then spends Premium's daily allowance. */
async function runScenario(cluster: Cluster): Promise<AcknowledgedWrites> {
  const { id: matchId, date } = cluster.liveMatch;
  const user = await signUp(cluster);
  const writes: AcknowledgedWrites = { userId: user.id, analysisIds: [], rewardIds: [] };

  async function analyseAndPoll(): Promise<void> {
    const body = { matchId, idempotencyKey: randomUUID() };
    writes.analysisIds.push((await user.call(createAnalysis, { body })).id);
    await user.call(listMatches, { query: { date } });
    await user.call(listTracked);
    await sleep(THINK_TIME_MS);
  }

  await user.call(trackMatch, { params: { id: matchId } });
  for (let round = 0; round < FREE_ROUNDS; round++) {
    writes.rewardIds.push(await earnReward(cluster, user));
    await analyseAndPoll();
  }
  await grantPlan(cluster.services, user.id, 'premium');
  await sleep(MAX_PROPAGATION_MS);
  for (let round = 0; round < PREMIUM_ROUNDS; round++) await analyseAndPoll();
  return writes;
}

/** Runs `CONCURRENT_USERS` scenarios at a time against the cluster until it is stopped. */
export function startTraffic(cluster: Cluster): Traffic {
  const report: TrafficReport = { users: [], errors: [] };
  const shutdown = new AbortController();

  async function runScenarios(): Promise<void> {
    try {
      while (!shutdown.signal.aborted) report.users.push(await runScenario(cluster));
    } catch (error) {
      report.errors.push(error);
    }
  }

  const finished = Promise.all(Array.from({ length: CONCURRENT_USERS }, runScenarios));
  return {
    async stop() {
      shutdown.abort();
      await finished;
      return report;
    },
  };
}
