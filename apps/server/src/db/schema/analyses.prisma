// use prisma-8

enum AnalysisEngine {
  @@type("pg/text@1")
  stat    = "stat"
  odds    = "odds"
  compare = "compare"
}

enum AnalysisSource {
  @@type("pg/text@1")
  provider = "provider"
  manual   = "manual"
}

model Analysis {
  /// Made from the user's id and the idempotency key, so a retry meets the row of its first try.
  id                 String         @id
  userId             Uuid
  user               User           @relation(fields: [userId], references: [id], onDelete: Cascade, index: false)
  /// Null for a match that was typed in whole.
  matchId            String?
  match              Match?         @relation(fields: [matchId], references: [id], index: false)
  /// The sides as analysed: the feed sometimes swaps them afterwards.
  homeTeamId         String?
  awayTeamId         String?
  homeName           String
  awayName           String
  engine             AnalysisEngine
  source             AnalysisSource
  sample             Boolean        @default(false)
  inputs             Jsonb
  /// Per engine: expected goals, the match result and its reasons.
  headlines          Jsonb
  marketEstimates    Jsonb
  scorelineEstimates Jsonb
  createdAt          DateTime

  @@index([userId, createdAt])
  @@index([matchId, userId])
}
