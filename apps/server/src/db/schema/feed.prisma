// use prisma-8

// Each Jsonb column holds the shape of the same name in the contract's *-facts.ts files.
// Null means that the feed has sent nothing.

enum EventType {
  @@type("pg/text@1")
  goal          = "goal"
  card          = "card"
  sub           = "sub"
  var           = "var"
  missedPenalty = "missedPenalty"
}

enum Side {
  @@type("pg/text@1")
  home = "home"
  away = "away"
}

model MatchEvent {
  matchId     String
  match       Match     @relation(fields: [matchId], references: [id], onDelete: Cascade, index: false)
  /// Its place in the match's story, from 0.
  position    Int
  minute      Int
  added       Int?
  side        Side
  type        EventType
  detail      String?
  player      String?
  otherPlayer String?

  @@id([matchId, position])
}

model MatchFacts {
  matchId    String @id
  match      Match  @relation(fields: [matchId], references: [id], onDelete: Cascade)
  lineups    Jsonb?
  statistics Jsonb?
  pressure   Jsonb?
  absences   Jsonb?
}

model ClubFacts {
  teamId    String @id
  team      Team   @relation(fields: [teamId], references: [id], onDelete: Cascade)
  stadium   Jsonb?
  squad     Jsonb?
  ratings   Jsonb?
  transfers Jsonb?
}

model LeagueFacts {
  leagueId String
  league   League @relation(fields: [leagueId], references: [id], onDelete: Cascade, index: false)
  season   Int
  tables   Jsonb?
  scorers  Jsonb?

  @@id([leagueId, season])
}

/// A match's running statistics at one minute, kept until the next have been compared with them.
model LiveReading {
  matchId    String
  match      Match    @relation(fields: [matchId], references: [id], onDelete: Cascade, index: false)
  minute     Int
  takenAt    DateTime
  statistics Jsonb

  @@id([matchId, minute])
}

/// A league that the operator has chosen, as its feed last described it.
model FollowedLeague {
  source  String
  key     String
  name    String
  country String
  cup     Boolean
  seasons Jsonb

  @@id([source, key])
}

/// When one piece of a feed's data was last fetched. See features/feed/syncs.ts.
model FeedSync {
  source   String
  kind     String
  key      String
  syncedAt DateTime?
  /// Overrides the usual schedule, after a failure or on request.
  dueAt    DateTime?
  error    String?

  @@id([source, kind, key])
}

/// What a feed last said of its plan, shared by every process that spends requests.
model FeedQuota {
  source      String   @id
  readAt      DateTime
  dayLimit    Int
  dayLeft     Int
  minuteLimit Int
  minuteLeft  Int
}
