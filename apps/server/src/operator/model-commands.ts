import { CalendarDate } from '@fmp/contract/primitives';
import { Command, InvalidArgumentError } from 'commander';
import * as v from 'valibot';
import { createIntegerParser } from './integer-parser.ts';
import { withReadOptions } from './read-options.ts';

const MAX_ROUNDS = 50;

function calendarDate(text: string): string {
  const { issues } = v.safeParse(CalendarDate, text);
  if (issues) throw new InvalidArgumentError(`${issues[0].message}.`);
  return text;
}

function readingMatches(name: string): Command {
  return withReadOptions(new Command(name))
    .argument('<paths...>', 'files or folders, as for import')
    .option('--timelines <file.csv>', 'xG and the minutes of goals and red cards of some matches');
}

export function modelCommands(): Command[] {
  return [
    readingMatches('backtest')
      .summary('measure the forecasts on past matches')
      .description(
        'Forecast every finished match from a date on, each from earlier dates only, and print the accuracy by market and by league. It needs no database.',
      )
      .requiredOption('--from <YYYY-MM-DD>', 'the first date to forecast', calendarDate)
      .option('--out <file.csv>', 'write each forecast')
      .option('--plot <file.svg>', 'draw the calibration')
      .option('--goals-only', 'learn from full-time scores alone')
      .option('--no-odds', "learn nothing from earlier matches' odds")
      .option('--no-league-strength', 'take all leagues to be equally strong')
      .action(async (paths, options) =>
        (await import('../features/backtest/run-backtest.ts')).runBacktest(paths, options),
      ),

    readingMatches('fit')
      .summary("fit the model's constants again")
      .description(
        "Fit the model's constants on matches before a date, starting from those in use, and print both. With --timelines, fit the xG and in-play constants instead. It needs no database.",
      )
      .requiredOption('--before <YYYY-MM-DD>', 'the first date to leave out', calendarDate)
      .option('--rounds <count>', 'steps of the search', createIntegerParser(1, MAX_ROUNDS), 5)
      .action(async (paths, options) =>
        (await import('../features/backtest/run-fit.ts')).runFit(paths, options),
      ),
  ];
}
