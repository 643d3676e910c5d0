export function AdPrivacySetting(): null {
  return null;
}
