import type { Command } from 'commander';

export function modelCommands(): Command[] {
  return [];
}
