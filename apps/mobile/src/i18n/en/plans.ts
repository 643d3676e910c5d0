export const plans = {
  title: 'Plans',
  yours: 'Your plan',
  reason: {
    premiumMarket:
      'That market is part of Premium and VIP. Upgrading unlocks it in your past analyses too.',
    vipMarket: 'That market is part of VIP. Upgrading unlocks it in your past analyses too.',
    engine: 'The Odds engine and Compare are part of VIP.',
    dailyLimit: 'Daily limit reached. It resets at midnight.',
    tracking: 'You are tracking as many matches as Free allows. Premium and VIP track more.',
    info: 'You have opened all of today’s free Info and Insights. Premium and VIP have no limit.',
    commentary: 'Coloured commentary is part of VIP.',
    filter: 'The Filter, which ranks the day’s matches by chance, is part of VIP.',
    widget: 'The home-screen widget is part of Premium and VIP.',
  },
  state: {
    renewing: 'Next payment: {{date}}',
    cancelled: 'Does not renew. Last day: {{date}}',
    grace:
      'A payment failed. Update your payment method in the store to keep your plan. Last day: {{date}}',
    hold: 'Your subscription is paused or unpaid. Resume it in the store.',
    pending: 'Your new plan starts once the store has taken its first payment.',
    ended: 'Your subscription has ended.',
    replaced: 'Your change of plan is on its way.',
  },
  otherStore: 'Billed through {{store}}. Change or cancel it there.',
  monthly: '{{price}} a month',
  pitch: {
    premium: '{{analyses}} analyses a day, Premium markets, the widget and no ads.',
    vip: 'All of Premium, with {{analyses}} analyses a day, every market, the Odds engine, Compare, the Filter and coloured commentary.',
  },
  buy: 'Buy {{plan}}',
  trial: {
    name: 'Trial',
    start: 'Try {{days}} days free',
    terms:
      '{{analyses}} analyses a day for {{days}} days, then Premium at {{price}} a month. Cancel in the store at least 24 hours before the end to pay nothing.',
  },
  renewalTerms:
    'Plans renew automatically each month at the price shown, until you cancel in the store. The app also works without one.',
  noPrices: 'The store’s prices could not be loaded.',
  notOnSale: 'Plans are not on sale in this store yet.',
  compare: 'Compare plans',
  feature: {
    analyses: 'Analyses a day',
    tracking: 'Tracked matches',
    info: 'Info and Insights, matches a day',
    noAds: 'No ads',
    widget: 'Home-screen widget',
    premiumMarkets: 'Premium markets',
    vipMarkets: 'VIP markets',
    vipTools: 'Odds engine, Compare and Filter',
  },
  cell: {
    included: 'included',
    excluded: 'not included',
    unlimited: 'unlimited',
    withCredits: 'with credits',
  },
  freeUsesCredits: 'On Free, each analysis costs one credit, earned by watching a video.',
  restore: 'Restore purchases',
  manage: 'Manage subscription',
  outcome: {
    bought: 'Your new plan is active.',
    downgraded: 'You keep VIP until the next payment, and then move to Premium.',
    pending: 'The payment is pending.',
    restored: 'Your subscription is restored.',
    nothingToRestore: 'This store account has no active subscription.',
    failed: 'That did not go through',
    unchecked:
      'We could not check your purchase just now. Anything you paid for is safe, and we will check again when you next open the app.',
  },
} as const;
