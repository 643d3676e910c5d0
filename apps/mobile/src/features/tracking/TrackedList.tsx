export function TrackedList(): null {
  return null;
}
