// use prisma-8

enum Locale {
  @@type("pg/text@1")
  en = "en"
  tr = "tr"
  es = "es"
  fr = "fr"
  it = "it"
  pt = "pt"
}

/// Every row of a user's cascades from here, so deleting this one leaves nothing behind.
model User {
  id                  Uuid          @id
  googleSub           String        @unique
  locale              Locale
  timeZone            String
  credits             Int
  firstFreeUsed       Boolean       @default(false)
  adultConfirmedAt    DateTime
  /// Set by the account's one trial, and never cleared.
  trialEndsAt         DateTime?
  createdAt           DateTime
  deletionRequestedAt DateTime?
  sessions            Session[]
  entitlements        Entitlement[]
  days                DailyUsage[]

  @@check(expression: sql`credits >= 0`, name: "credits_not_negative")
}

/// One signed-in device. Its refresh token carries the generation, which rises with each use.
model Session {
  id         Uuid     @id
  userId     Uuid
  user       User     @relation(fields: [userId], references: [id], onDelete: Cascade)
  generation Int
  rotatedAt  DateTime
  expiresAt  DateTime

  @@index([userId])
}

/// A user's local day. Its end is fixed when it opens, so a change of zone cannot move it.
model DailyUsage {
  userId        Uuid
  user          User     @relation(fields: [userId], references: [id], onDelete: Cascade, index: false)
  date          Date
  timeZone      String
  endsAt        DateTime
  analysesUsed  Int
  videosWatched Int
  infoMatchIds  String[]

  @@id([userId, date])
}
