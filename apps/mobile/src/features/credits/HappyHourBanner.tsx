export function HappyHourBanner(): null {
  return null;
}
