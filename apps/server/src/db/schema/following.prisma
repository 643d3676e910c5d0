// use prisma-8

model FavouriteLeague {
  userId   Uuid
  user     User   @relation(fields: [userId], references: [id], onDelete: Cascade, index: false)
  leagueId String
  league   League @relation(fields: [leagueId], references: [id], onDelete: Cascade)

  @@id([userId, leagueId])
}

model TrackedMatch {
  userId  Uuid
  user    User     @relation(fields: [userId], references: [id], onDelete: Cascade, index: false)
  matchId String
  match   Match    @relation(fields: [matchId], references: [id], onDelete: Cascade)
  addedAt DateTime

  @@id([userId, matchId])
}
