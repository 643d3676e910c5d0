export function AnalysisResultScreen(): null {
  return null;
}
