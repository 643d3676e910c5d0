export function AnalysesScreen(): null {
  return null;
}
