import type { Command } from 'commander';

export function feedCommands(): Command[] {
  return [];
}
