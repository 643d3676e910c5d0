import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { PLAN_IDS } from './plans.ts';
import { Count, Instant, Uuid } from './primitives.ts';

export const LOCALES = ['en', 'tr', 'es', 'fr', 'it', 'pt'] as const;
export const Locale = v.picklist(LOCALES);
export type Locale = v.InferOutput<typeof Locale>;

/** An IANA name. The server alone checks that it exists: a phone's own list has gaps. */
export const TimeZone = v.pipe(v.string(), v.regex(/^[\w+/-]{1,64}$/, 'Expected an IANA zone'));

export const Account = v.object({
  id: Uuid,
  locale: Locale,
  timeZone: v.string(),
  plan: v.picklist(PLAN_IDS),
  planEndsAt: v.nullable(Instant),
  credits: Count,
  today: v.object({
    analysesUsed: Count,
    videosWatched: Count,
    infoMatchIds: v.array(v.string()),
    resetsAt: Instant,
  }),
});
export type Account = v.InferOutput<typeof Account>;

export const getAccount = endpoint({
  method: 'get',
  path: '/me',
  summary: "The caller's plan, credits and use of today's limits",
  access: 'user',
  response: Account,
});

export const updateAccount = endpoint({
  method: 'patch',
  path: '/me',
  summary: 'Set the language or time zone. Daily limits follow a new zone from their next reset',
  access: 'user',
  body: v.object({ locale: v.optional(Locale), timeZone: v.optional(TimeZone) }),
  response: Account,
});
