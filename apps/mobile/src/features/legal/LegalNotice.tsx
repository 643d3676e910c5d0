export function LegalNotice(): null {
  return null;
}
