export function AnalysisInputScreen(): null {
  return null;
}
