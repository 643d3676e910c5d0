export function GoalCelebrations(): null {
  return null;
}
