// use prisma-8

/// The predictions for a match on one date. A match that moves to another date gets a new one.
model Publication {
  matchId        String
  match          Match                 @relation(fields: [matchId], references: [id], onDelete: Cascade, index: false)
  date           Date
  /// The sides as they were predicted, since a feed may swap them later.
  homeTeamId     String
  awayTeamId     String
  kickoffAt      DateTime
  sample         Boolean
  publishedAt    DateTime
  modelVersion   String
  /// The revision of the match's rating that it was priced from.
  ratingRevision Int
  /// The revision of the match that it was last settled against.
  matchRevision  Int
  /// When to stop waiting for a half-time score.
  heldUntil      DateTime?
  predictions    PublishedPrediction[]

  @@id([matchId, date])
  @@index([kickoffAt])
}

enum Settlement {
  @@type("pg/text@1")
  pending = "pending"
  hit     = "hit"
  miss    = "miss"
  void    = "void"
}

model PublishedPrediction {
  matchId     String
  date        Date
  publication Publication @relation(fields: [matchId, date], references: [matchId, date], onDelete: Cascade, onUpdate: Cascade, index: false)
  market      String
  /// 0 in a market without lines.
  line        Float
  outcome     String
  probability Float
  /// Of every outcome, in the market's order.
  chances     Float[]
  settled     Settlement
  /// The outcomes that came true.
  winners     String[]

  @@id([matchId, date, market, line])
}

/// How the walk-forward estimates of one month's finished matches turned out.
model MonthTally {
  /// The month's first day.
  month       Date   @id
  /// Differs once any of the month's results or ratings has changed.
  fingerprint String
  tallies     Jsonb
}
