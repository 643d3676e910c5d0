import { Argument, Command } from 'commander';
import { withReadOptions } from './read-options.ts';

const load = () => import('./run-import.ts');

export function importCommands(): Command[] {
  return [
    withReadOptions(new Command('import'))
      .summary('store matches from files')
      .description(
        'Store the matches of Football-Data CSV files, JSON match records and saved API-Football "fixtures" replies, then bring the ratings up to date. It is safe to repeat. A bad file is refused whole while the others load.',
      )
      .argument('<paths...>', 'files or folders')
      .action(async (paths, options) => (await load()).runImport(paths, options)),

    new Command('unlinked')
      .description('list the leagues and teams that may be stored twice, under different names')
      .action(async () => (await load()).runUnlinked()),

    new Command('link')
      .summary('make one league or team of two')
      .description(
        'Make one league or team of two, and merge the matches that they share. Analyses, tracked matches and stars are kept. It cannot be undone.',
      )
      .addArgument(new Argument('<kind>').choices(['league', 'team']))
      .argument('<first>', 'the id or exact name of the one whose id stays')
      .argument('<second>', 'the id or exact name of the other')
      .action(async (kind, first, second) => (await load()).runLink(kind, first, second)),
  ];
}
