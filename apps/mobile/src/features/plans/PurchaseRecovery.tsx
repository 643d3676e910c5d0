export function PurchaseRecovery(): null {
  return null;
}
