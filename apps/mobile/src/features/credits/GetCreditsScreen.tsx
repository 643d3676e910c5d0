export function GetCreditsScreen(): null {
  return null;
}
