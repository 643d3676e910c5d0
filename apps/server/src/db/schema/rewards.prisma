// use prisma-8

model HappyHour {
  id              Int      @id @default(autoincrement())
  startsAt        DateTime
  endsAt          DateTime
  creditsPerVideo Int

  @@check(expression: sql`"creditsPerVideo" >= 2`, name: "happy_hour_pays_more")
}

/// Permission to earn from one video, taken while the user's plan has ads.
model RewardTicket {
  id       Uuid     @id
  userId   Uuid
  user     User     @relation(fields: [userId], references: [id], onDelete: Cascade)
  issuedAt DateTime

  @@index([userId])
}

model RewardGrant {
  /// Its ticket's id, so that a ticket pays once.
  id              Uuid     @id
  userId          Uuid
  user            User     @relation(fields: [userId], references: [id], onDelete: Cascade)
  adTransactionId String   @unique
  credits         Int
  grantedAt       DateTime

  @@index([userId])
}
