import { listen } from '@fmp/server/http/listen';
import type { Clock } from '@fmp/server/ports/clock';
import express, { type Express } from 'express';
import { LOOPBACK } from '../loopback.ts';

const KEY = 'local-key';
const IN_PLAY = ['1H', 'HT', '2H', 'ET', 'BT', 'P', 'LIVE', 'INT', 'SUSP'];
const PAGE_SIZES: Record<string, number> = { players: 20, odds: 10 };

type Query = Record<string, string | undefined>;

export interface FixtureRow {
  fixture: { id: number; status: { short: string } };
  league: { id: number; season: number };
  events?: unknown[];
  lineups?: unknown[];
  statistics?: unknown[];
}

/** Rows to put in an envelope, or a whole reply as it is to be sent. */
type Answer = unknown[] | { status?: number; body: string | Buffer };

export interface ApiFootballServer {
  app: Express;
  url: string;
  key: string;
  plan: { day: number; minute: number };
  /** Each one's path and query, such as `fixtures?id=1`. */
  requests: string[];
  /** How many of them went past one of the plan's limits. */
  overLimit: number;
  /** Every match that the provider knows, as it stands now. */
  fixtures: () => FixtureRow[];
  /** By path. What has no answer gets an empty list, or for `fixtures` the matching rows. */
  answers: Record<string, (query: Query) => Answer | undefined>;
  stop(): Promise<void>;
}

function envelope(response: unknown[], errors: object = [], paging = { current: 1, total: 1 }) {
  return JSON.stringify({
    get: '',
    parameters: [],
    errors,
    results: response.length,
    paging,
    response,
  });
}

/** A failure as the provider sends it: with HTTP 200. */
export function refusal(errors: Record<string, string>): { body: string } {
  return { body: envelope([], errors) };
}

function selectFixtures(rows: FixtureRow[], { id, ids = id, live, league, season }: Query): Answer {
  const bare = (row: FixtureRow) => ({
    ...row,
    events: undefined,
    lineups: undefined,
    statistics: undefined,
  });
  if (ids) {
    const wanted = ids.split('-').map(Number);
    if (wanted.length > 20) return refusal({ ids: 'Too many ids' });
    return rows
      .filter(({ fixture }) => wanted.includes(fixture.id))
      .map((row) => ({ events: [], lineups: [], statistics: [], ...row }));
  }
  if (live) {
    return rows
      .filter((row) => live === 'all' || live.split('-').includes(String(row.league.id)))
      .filter(({ fixture }) => IN_PLAY.includes(fixture.status.short))
      .map((row) => ({ ...bare(row), events: row.events ?? [] }));
  }
  return rows
    .filter((row) => row.league.id === Number(league) && row.league.season === Number(season))
    .map(bare);
}

/** A local server that behaves as API-Football's documents and recorded replies say that it does. */
export async function startApiFootball(clock: Clock): Promise<ApiFootballServer> {
  const spent = new Map<string, number>();
  function spend(period: 'day' | 'minute'): number {
    const name = clock
      .now()
      .toISOString()
      .slice(0, period === 'day' ? 10 : 16);
    const count = (spent.get(name) ?? 0) + 1;
    spent.set(name, count);
    return provider.plan[period] - count;
  }

  function answer(path: string, query: Query): Exclude<Answer, unknown[]> {
    const size = PAGE_SIZES[path];
    if (query.page && !size) return refusal({ page: 'No such field' });
    const rows =
      provider.answers[path]?.(query) ??
      (path === 'fixtures' ? selectFixtures(provider.fixtures(), query) : []);
    if (!Array.isArray(rows)) return rows;
    if (!size) return { body: envelope(rows) };
    const paging = { current: Number(query.page ?? 1), total: Math.ceil(rows.length / size) };
    return {
      body: envelope(rows.slice((paging.current - 1) * size, paging.current * size), [], paging),
    };
  }

  const app = express().use((request, response) => {
    provider.requests.push(request.url.slice(1));
    response.type('json');
    if (request.get('x-apisports-key') !== KEY)
      return response.send(refusal({ token: 'Wrong key' }).body);

    const [dayLeft, minuteLeft] = [spend('day'), spend('minute')];
    if (dayLeft < 0 || minuteLeft < 0) {
      provider.overLimit += 1;
      return response.send(refusal({ [dayLeft < 0 ? 'requests' : 'rateLimit']: 'Too many' }).body);
    }
    response.set({
      'x-ratelimit-requests-limit': provider.plan.day,
      'x-ratelimit-requests-remaining': dayLeft,
      'X-RateLimit-Limit': provider.plan.minute,
      'X-RateLimit-Remaining': minuteLeft,
    });
    const { status = 200, body } = answer(request.path.slice(1), request.query as Query);
    return response.status(status).send(body);
  });

  const server = await listen(app, { port: 0, host: LOOPBACK });
  const provider: ApiFootballServer = {
    app,
    url: `http://${LOOPBACK}:${server.port}`,
    key: KEY,
    plan: { day: 7500, minute: 300 },
    requests: [],
    overLimit: 0,
    fixtures: () => [],
    answers: {},
    stop: () => server.stop(),
  };
  return provider;
}
