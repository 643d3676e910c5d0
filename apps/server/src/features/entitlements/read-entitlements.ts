import { type Entitlements, givesAccess, PAID_TIERS } from '@fmp/contract/entitlements';
import type { Queries, Row } from '../../db/database.ts';
import { found } from '../../http/api-error.ts';
import { trialOffer } from './trial-offer.ts';

type Entitlement = Row<'Entitlement'>;

/** The one that gives the user's plan, or else one that is waiting for a payment. */
function mostTelling(entitlements: Entitlement[], now: Date): Entitlement | undefined {
  const rank = ({ tier, state }: Entitlement): number =>
    givesAccess(state) ? PAID_TIERS.indexOf(tier) : -1;
  return entitlements
    .filter(({ state, expiresAt }) => expiresAt > now || state === 'hold' || state === 'pending')
    .sort((a, b) => rank(b) - rank(a) || +b.periodEndsAt - +a.periodEndsAt)[0];
}

export async function readEntitlements(
  q: Queries,
  userId: string,
  now: Date,
): Promise<Omit<Entitlements, 'stores'>> {
  const user = found(
    await q.orm.public.User.select('trialEndsAt').include('entitlements').first({ id: userId }),
  );
  const held = mostTelling(user.entitlements, now);
  if (!held) {
    const trialOffered = user.trialEndsAt === null && (await trialOffer.read(q)) === true;
    return { trialOffered, subscription: null };
  }
  const { store, tier, state, periodEndsAt } = held;
  return {
    trialOffered: false,
    subscription: { store, tier, state, periodEndsAt: periodEndsAt.toISOString() },
  };
}
