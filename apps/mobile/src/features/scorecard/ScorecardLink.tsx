export function ScorecardLink(): null {
  return null;
}
