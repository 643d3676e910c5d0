const NONE: string[] = [];

export function useStarredLeagues(): string[] {
  return NONE;
}
