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
