import { Argument, Command } from 'commander';
import { createIntegerParser } from './integer-parser.ts';

const load = () => import('./run-offers.ts');

const WEEK_MINUTES = 7 * 24 * 60;

function happyHourCommand(): Command {
  const command = new Command('happy-hour').description('manage the times when videos pay more');
  command
    .command('list', { isDefault: true })
    .description('show the windows that have not ended')
    .action(async () => (await load()).runListHappyHours());
  command
    .command('add')
    .description('add a window; where two overlap, the better paying one counts')
    .argument('<start>', '"now", or a time with its offset, such as 2027-03-14T19:00+03:00')
    .option('--minutes <n>', 'how long it lasts', createIntegerParser(1, WEEK_MINUTES), 60)
    .option('--credits <n>', 'what each video pays', createIntegerParser(2, 100), 2)
    .action(async (start, options) => (await load()).runAddHappyHour(start, options));
  command
    .command('remove')
    .description('remove a window; credits already earned are kept')
    .argument('<id>', 'as "list" shows it', createIntegerParser(1, 2 ** 31 - 1))
    .action(async (id) => (await load()).runRemoveHappyHour(id));
  return command;
}

export function offerCommands(): Command[] {
  return [
    happyHourCommand(),
    new Command('trial')
      .summary('show or switch the offer of a Premium trial')
      .description(
        'Show or switch the offer of a Premium trial. Trials under way run their course.',
      )
      .addArgument(new Argument('[switch]').choices(['on', 'off']))
      .action(async (wanted) => (await load()).runTrial(wanted)),
  ];
}
