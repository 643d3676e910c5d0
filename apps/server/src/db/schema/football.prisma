// use prisma-8

model League {
  id      String  @id
  name    String
  country String
  /// The starting year of the newest season stored.
  season  Int
  /// Invented for development. Samples and real matches never share a rating or a statistic.
  sample  Boolean @default(false)
}

model Team {
  id   String @id
  name String
}

enum MatchStatus {
  @@type("pg/text@1")
  scheduled = "scheduled"
  live      = "live"
  ht        = "ht"
  ft        = "ft"
  postponed = "postponed"
  cancelled = "cancelled"
}

model Match {
  id           String      @id
  leagueId     String
  league       League      @relation(fields: [leagueId], references: [id], index: false)
  season       Int
  homeTeamId   String
  home         Team        @relation("home", fields: [homeTeamId], references: [id], index: false)
  awayTeamId   String
  away         Team        @relation("away", fields: [awayTeamId], references: [id], index: false)
  kickoffAt    DateTime
  timeKnown    Boolean     @default(true)
  /// The source's own date. A forecast learns from earlier dates only.
  date         Date
  /// On a ground that is neither side's.
  neutral      Boolean     @default(false)
  /// A result that nobody played for: it counts in the table, and not in ratings or Insights.
  forfeit      Boolean     @default(false)
  status       MatchStatus
  minute       Int?
  added        Int?
  revision     Int         @default(1)
  /// Who last set it: 0 a file, 1 a saved reply of the feed, 2 the live feed.
  authority    Int         @default(0)
  nowHome      Int?
  nowAway      Int?
  htHome       Int?
  htAway       Int?
  ftHome       Int?
  ftAway       Int?
  etHome       Int?
  etAway       Int?
  shootOutHome Int?
  shootOutAway Int?
  xgHome       Float?
  xgAway       Float?
  shotsHome    Int?
  shotsAway    Int?
  onTargetHome Int?
  onTargetAway Int?
  redCardsHome Int?
  redCardsAway Int?
  /// The last reading before kick-off.
  odds         Jsonb?

  @@index([kickoffAt])
  @@index([date])
  @@index([leagueId, season])
  @@index([homeTeamId, date])
  @@index([awayTeamId, date])
}
