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

/// One store subscription. A user's plan is the best of theirs that has not expired.
model Entitlement {
  purchaseId String            @id
  userId     Uuid
  user       User              @relation(fields: [userId], references: [id], onDelete: Cascade)
  tier       PaidTier
  source     EntitlementSource
  expiresAt  DateTime

  @@index([userId])
}
