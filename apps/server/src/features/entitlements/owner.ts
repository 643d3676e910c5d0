import { Uuid } from '@fmp/contract/primitives';
import * as v from 'valibot';
import type { Queries } from '../../db/database.ts';
import type { Subscription } from '../../ports/store.ts';

/**
 * The one account that a purchase belongs to, if it has one yet. The buyer comes first, because the
 * App Store keeps a purchase's id when another of our accounts later subscribes on that Apple ID.
 */
export async function ownerOf(
  q: Queries,
  purchaseId: string,
  { buyerId, replaces }: Subscription,
): Promise<string | undefined> {
  const { User, Entitlement } = q.orm.public;
  const holderOf = async (id?: string): Promise<string | undefined> =>
    id && (await Entitlement.select('userId').first({ purchaseId: id }))?.userId;

  const buyer = v.is(Uuid, buyerId) ? await User.select('id').first({ id: buyerId }) : null;
  return buyer?.id ?? (await holderOf(purchaseId)) ?? (await holderOf(replaces));
}
