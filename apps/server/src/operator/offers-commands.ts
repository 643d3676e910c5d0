import { Argument, Command, InvalidArgumentError } from 'commander';

const load = () => import('./run-offers.ts');

const WEEK_MINUTES = 7 * 24 * 60;

function wholeNumber(min: number, max: number): (text: string) => number {
  return (text) => {
    if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) return Number(text);
    throw new InvalidArgumentError(`Give a whole number from ${min} to ${max}.`);
  };
}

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
    .option('--minutes <n>', 'how long it lasts', wholeNumber(1, WEEK_MINUTES), 60)
    .option('--credits <n>', 'what each video pays', wholeNumber(2, 100), 2)
    .action(async (start, options) => (await load()).runAddHappyHour(start, options));
  command
    .command('remove')
    .description('remove a window; credits already earned are kept')
    .argument('<id>', 'as "list" shows it', wholeNumber(1, 2 ** 31 - 1))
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
