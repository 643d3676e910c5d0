import { PLAN_IDS, type PlanId } from '@fmp/contract/plans';
import type { Queries, Row } from '../../db/database.ts';

export type Grant = Pick<Row<'Entitlement'>, 'tier' | 'source' | 'expiresAt'>;

export interface CurrentPlan {
  id: PlanId;
  endsAt: Date | null;
}

/** The best plan that has not expired, and of two alike the longer lasting. */
export function currentPlan(grants: Grant[], now: Date): CurrentPlan {
  const [best] = grants
    .filter(({ expiresAt }) => expiresAt > now)
    .map(({ tier, source, expiresAt }) => ({
      id: source === 'trial' ? source : tier,
      endsAt: expiresAt,
    }))
    .sort((a, b) => PLAN_IDS.indexOf(b.id) - PLAN_IDS.indexOf(a.id) || +b.endsAt - +a.endsAt);
  return best ?? { id: 'free', endsAt: null };
}

export async function readPlan(q: Queries, userId: string, now: Date): Promise<CurrentPlan> {
  const grants = await q.orm.public.Entitlement.select('tier', 'source', 'expiresAt')
    .where({ userId })
    .all();
  return currentPlan(grants, now);
}
