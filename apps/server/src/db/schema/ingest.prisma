// use prisma-8

enum KeyKind {
  @@type("pg/text@1")
  league = "league"
  team   = "team"
  match  = "match"
}

/// What a source calls a stored league, team or match. Linked keys share a `storedId`.
model SourceKey {
  source    String
  kind      KeyKind
  key       String
  storedId  String
  /// As in Match. The highest names the league or team.
  authority Int
  /// Order of arrival. Of two records that turn out to be one, the older keeps its id.
  arrival   Int     @default(autoincrement())

  @@id([source, kind, key])
  @@index([storedId])
}

/// Lets a repeated import know which matches a later file is going to correct again.
model ImportedFile {
  /// Its path, size and time of last change.
  version String   @id
  /// The ids of the stored matches that it changed.
  changed String[]
}
