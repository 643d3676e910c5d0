// use prisma-8

capabilities {
  +postgres15
  +postgresDriver
}

/// One value that belongs to the whole installation. See db/settings.ts.
model Setting {
  key   String @id
  value Jsonb
}
