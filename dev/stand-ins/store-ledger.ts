import { randomInt } from 'node:crypto';
import { PAID_TIERS } from '@fmp/contract/entitlements';
import { withLock } from '@fmp/server/db/lock';
import { setting } from '@fmp/server/db/settings';
import { found } from '@fmp/server/http/api-error';
import type { Services } from '@fmp/server/services';
import * as v from 'valibot';

const DAY_MS = 86_400_000;
export const TRIAL_MS: number = 3 * DAY_MS;
export const MONTH_MS: number = 30 * DAY_MS;
const GRACE_MS = 7 * DAY_MS;

const Sale = v.object({
  id: v.string(),
  tier: v.picklist(PAID_TIERS),
  status: v.picklist([
    'pending',
    'active',
    'cancelled',
    'grace',
    'hold',
    'expired',
    'refunded',
    'replaced',
  ]),
  endsAt: v.number(),
  isTrial: v.boolean(),
  isAcknowledged: v.boolean(),
  userId: v.optional(v.string()),
  replaces: v.optional(v.string()),
  /** A downgrade that waits for the next renewal. */
  nextTier: v.optional(v.picklist(PAID_TIERS)),
});
export type Sale = v.InferOutput<typeof Sale>;

export const Order = v.object({
  tier: v.picklist(PAID_TIERS),
  userId: v.optional(v.string()),
  withTrial: v.optional(v.boolean()),
  isPending: v.optional(v.boolean()),
});
export type Order = v.InferOutput<typeof Order>;

/** What can befall a subscription. */
const EVENTS = {
  renew: ({ tier, nextTier = tier, status, endsAt }, now) => ({
    status: 'active',
    tier: nextTier,
    isTrial: false,
    endsAt: (status === 'active' ? Math.max(endsAt, now) : now) + MONTH_MS,
  }),
  cancel: () => ({ status: 'cancelled' }),
  grace: (_, now) => ({ status: 'grace', endsAt: now + GRACE_MS }),
  hold: (_, now) => ({ status: 'hold', endsAt: now }),
  lapse: (_, now) => ({ status: 'expired', endsAt: now }),
  refund: () => ({ status: 'refunded' }),
} satisfies Record<string, (sale: Sale, now: number) => Partial<Sale>>;
export type SaleEvent = keyof typeof EVENTS;

/** A subscription that is left alone renews whenever its period ends. */
function asOf(now: number, sale: Sale): Sale {
  if (sale.status !== 'active' || sale.endsAt > now) return sale;
  return asOf(now, { ...sale, ...EVENTS.renew(sale, sale.endsAt) });
}

/** A store's own records. They are kept in the database, and so outlast `npm run dev`. */
export interface Ledger {
  all(): Promise<Sale[]>;
  find(id: string): Promise<Sale | undefined>;
  /** A buyer who has a subscription changes plan: upwards at once, downwards at its renewal. */
  sell(order: Order): Promise<string>;
  apply(id: string, event: SaleEvent): Promise<void>;
  acknowledge(id: string): Promise<void>;
}

export function createLedger(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  { name, keepsIdOnChange }: { name: string; keepsIdOnChange: boolean },
): Ledger {
  const stored = setting(`standIn.${name}`, v.record(v.string(), Sale));
  const now = (): number => clock.now().getTime();

  function write(make: (sales: Record<string, Sale>) => Sale[]): Promise<Sale[]> {
    return withLock(db, stored.key, async (tx) => {
      const sales = (await stored.read(tx)) ?? {};
      const changed = make(sales);
      for (const sale of changed) sales[sale.id] = sale;
      await stored.write(tx, sales);
      return changed;
    });
  }

  async function change(id: string, to: (sale: Sale, now: number) => Partial<Sale>): Promise<void> {
    await write((sales) => [{ ...found(sales[id]), ...to(found(sales[id]), now()) }]);
  }

  function sell({ tier, userId, withTrial = false, isPending }: Order, sales: Sale[]): Sale[] {
    const sale: Sale = {
      id: String(randomInt(10 ** 13, 10 ** 14)),
      userId,
      tier,
      status: isPending ? 'pending' : 'active',
      endsAt: now() + (withTrial ? TRIAL_MS : MONTH_MS),
      isTrial: withTrial,
      isAcknowledged: false,
    };
    const old = sales.find(
      (other) =>
        userId &&
        other.userId === userId &&
        ['active', 'cancelled', 'grace'].includes(other.status),
    );
    if (!old) return [sale];
    if (isPending) return [{ ...sale, replaces: old.id }];

    const isDowngrade = old.tier === 'vip' && tier === 'premium';
    const next = isDowngrade
      ? { ...sale, tier: old.tier, nextTier: tier, endsAt: old.endsAt }
      : sale;
    if (keepsIdOnChange) return [{ ...next, id: old.id }];
    return [
      { ...next, replaces: old.id },
      { ...old, status: 'replaced', endsAt: now() },
    ];
  }

  async function all(): Promise<Sale[]> {
    return Object.values((await stored.read(db)) ?? {}).map((sale) => asOf(now(), sale));
  }

  return {
    all,
    find: async (id) => (await all()).find((sale) => sale.id === id),
    async sell(order) {
      const [sale] = await write((sales) => sell(order, Object.values(sales)));
      return found(sale).id;
    },
    apply: (id, event) => change(id, EVENTS[event]),
    acknowledge: (id) => change(id, () => ({ isAcknowledged: true })),
  };
}
