export function MatchScreen(): null {
  return null;
}
