import type { Command } from 'commander';

export function offerCommands(): Command[] {
  return [];
}
