export const TIERS = ['free', 'premium', 'vip'] as const;
export type Tier = (typeof TIERS)[number];

/** From least to most generous. The trial is Premium with a smaller allowance. */
export const PLAN_IDS = ['free', 'trial', 'premium', 'vip'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export interface Plan {
  tier: Tier;
  /** Analyses a day that cost no credit. */
  dailyAnalyses: number;
  trackedMatches: number;
  /** Matches a day whose Info and Insights may be opened. Null is no limit. */
  dailyInfoMatches: number | null;
  dailyVideos: number;
  widget: boolean;
}

const paid = { trackedMatches: 10, dailyInfoMatches: null, dailyVideos: 0, widget: true };

export const PLANS: Record<PlanId, Plan> = {
  free: {
    tier: 'free',
    dailyAnalyses: 0,
    trackedMatches: 3,
    dailyInfoMatches: 10,
    dailyVideos: 10,
    widget: false,
  },
  trial: { ...paid, tier: 'premium', dailyAnalyses: 25 },
  premium: { ...paid, tier: 'premium', dailyAnalyses: 50 },
  vip: { ...paid, tier: 'vip', dailyAnalyses: 100 },
};

export const WELCOME_CREDITS = 1;

export function unlocks(plan: PlanId, tier: Tier): boolean {
  return TIERS.indexOf(PLANS[plan].tier) >= TIERS.indexOf(tier);
}
