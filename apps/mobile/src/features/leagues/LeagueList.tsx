export function LeagueList(): null {
  return null;
}
