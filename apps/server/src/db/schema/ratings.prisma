// use prisma-8

/// What the engine knew of a match on the morning of its date. Every forecast starts here.
model MatchRating {
  matchId    String @id
  match      Match  @relation(fields: [matchId], references: [id], onDelete: Cascade)
  /// The fixture that was rated. The row is out of date when the match no longer agrees.
  date       Date
  homeTeamId String
  awayTeamId String
  preMatch   Jsonb
  /// The update that last wrote this row. Updates commit in this order, so a reader can follow them.
  revision   Int

  @@index([revision])
}

/// The ratings on the morning of a date, so that a change replays from near it and not from the start.
model RatingCheckpoint {
  date      Date    @id
  /// The first of its quarter. The others are dropped as newer ones come.
  permanent Boolean
  states    Jsonb
}

/// Written with every change to what the ratings read, and removed once they have caught up.
model RatingChange {
  id   Int  @id @default(autoincrement())
  /// The earliest date that the change touches.
  date Date
}
