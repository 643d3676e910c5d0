// use prisma-8

model HappyHour {
  id              Int      @id @default(autoincrement())
  startsAt        DateTime
  endsAt          DateTime
  creditsPerVideo Int

  @@check(expression: sql`"creditsPerVideo" >= 2`, name: "happy_hour_pays_more")
}

model RewardGrant {
  id              Uuid     @id
  userId          Uuid
  user            User     @relation(fields: [userId], references: [id], onDelete: Cascade)
  adTransactionId String   @unique
  credits         Int
  grantedAt       DateTime

  @@index([userId])
}
