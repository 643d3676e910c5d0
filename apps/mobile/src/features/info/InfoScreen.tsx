export function InfoScreen(): null {
  return null;
}
