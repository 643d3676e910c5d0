export function DeleteAccountSetting(): null {
  return null;
}
