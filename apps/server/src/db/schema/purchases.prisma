// use prisma-8

enum PaidTier {
  @@type("pg/text@1")
  premium = "premium"
  vip     = "vip"
}

enum EntitlementSource {
  @@type("pg/text@1")
  trial = "trial"
  store = "store"
}

enum StoreId {
  @@type("pg/text@1")
  google = "google"
  apple  = "apple"
}

enum SubscriptionState {
  @@type("pg/text@1")
  renewing  = "renewing"
  cancelled = "cancelled"
  grace     = "grace"
  hold      = "hold"
  pending   = "pending"
  ended     = "ended"
  replaced  = "replaced"
}

/// One store subscription. A user's plan is the best of theirs that has not expired.
model Entitlement {
  purchaseId   String            @id
  store        StoreId
  userId       Uuid
  user         User              @relation(fields: [userId], references: [id], onDelete: Cascade)
  tier         PaidTier
  source       EntitlementSource
  state        SubscriptionState
  /// As the store gives it.
  periodEndsAt DateTime
  /// When the plan stops unless the store says more. See features/entitlements/terms.ts.
  expiresAt    DateTime
  /// Bought by a tester or a store's reviewer, so no money was paid.
  isTest       Boolean
  checkedAt    DateTime
  nextCheckAt  DateTime?

  @@index([userId])
  @@index([nextCheckAt])
}
