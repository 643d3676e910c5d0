export function FilterScreen(): null {
  return null;
}
