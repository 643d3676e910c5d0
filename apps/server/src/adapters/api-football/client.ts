import { FeedError, type Quota } from '../../ports/feed.ts';
import { LimitError, readReply } from './reply.ts';

const TIMEOUT_MS = 12_000;
/** A club's players fill two or three. */
const MAX_PAGES = 10;

const QUOTA_HEADERS: [keyof Quota, string][] = [
  ['dayLimit', 'x-ratelimit-requests-limit'],
  ['dayLeft', 'x-ratelimit-requests-remaining'],
  ['minuteLimit', 'x-ratelimit-limit'],
  ['minuteLeft', 'x-ratelimit-remaining'],
];

/** Assumed for whatever no reply has stated yet. */
const SMALLEST_PLAN: Quota = { dayLimit: 100, dayLeft: 100, minuteLimit: 10, minuteLeft: 10 };

export type Query = Record<string, string | number>;

interface Client {
  /** The rows of every page. */
  get(path: string, query: Query): Promise<unknown[]>;
  quota: () => Quota | undefined;
}

export function createClient(baseUrl: string, key: string): Client {
  let quota: Quota | undefined;

  function note(figure: keyof Quota, value: number): void {
    if (Number.isFinite(value)) quota = { ...(quota ?? SMALLEST_PLAN), [figure]: value };
  }

  async function getPage(path: string, query: Query): Promise<ReturnType<typeof readReply>> {
    const url = new URL(path, baseUrl);
    for (const [name, value] of Object.entries(query)) url.searchParams.set(name, String(value));
    try {
      const response = await fetch(url, {
        headers: { 'x-apisports-key': key },
        // A redirect would carry the key to another host.
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      for (const [figure, header] of QUOTA_HEADERS) {
        note(figure, Number.parseInt(response.headers.get(header) ?? '', 10));
      }
      const body = await response.text();
      if (response.status === 204) return { rows: [], pages: 1 };
      if (response.status === 429) throw new LimitError(quota?.dayLeft === 0 ? 'day' : 'minute');
      if (response.ok) return readReply(JSON.parse(body));
      throw new FeedError('unavailable', `API-Football answered with HTTP ${response.status}.`);
    } catch (cause) {
      // A refusal may come without the headers.
      if (cause instanceof LimitError) note(`${cause.period}Left`, 0);
      if (cause instanceof FeedError) throw cause;
      throw new FeedError('unavailable', `API-Football gave no usable answer (${String(cause)}).`, {
        cause,
      });
    }
  }

  return {
    quota: () => quota,
    async get(path, query) {
      // Endpoints that have no pages refuse the parameter, so the first page goes without it.
      const { rows, pages } = await getPage(path, query);
      if (pages > MAX_PAGES) {
        throw new FeedError(
          'refused',
          `API-Football has ${pages} pages of ${path}, over the limit of ${MAX_PAGES}.`,
        );
      }
      for (let page = 2; page <= pages; page++) {
        rows.push(...(await getPage(path, { ...query, page })).rows);
      }
      return rows;
    },
  };
}
