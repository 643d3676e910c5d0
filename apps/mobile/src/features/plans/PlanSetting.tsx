export function PlanSetting(): null {
  return null;
}
