import { Argument, Command } from 'commander';
import { KIND_NAMES } from '../features/feed/kinds.ts';

const load = () => import('./run-feed.ts');

const EXAMPLE = `
To start:
  npm run operator -- feed find england premier
  npm run operator -- feed follow 39
  npm run worker`;

export function feedCommands(): Command[] {
  const feed = new Command('feed')
    .summary('choose leagues of the live feed, and sync them now')
    .description(
      'Choose leagues of the live feed, and sync them now. The key is read from API_FOOTBALL_KEY.',
    )
    .showHelpAfterError()
    .addHelpText('after', EXAMPLE);

  feed
    .command('find')
    .description("look up leagues' ids, and what the feed covers of each")
    .argument('[words...]', "parts of a league's name or of its country's")
    .action(async (words) => (await load()).runFind(words));
  feed
    .command('follow')
    .description('keep leagues up to date, starting with their last three seasons')
    .argument('<ids...>', 'as "feed find" shows them')
    .action(async (ids) => (await load()).runFollow(ids));
  feed
    .command('unfollow')
    .description('stop updating leagues; all that is stored of them stays')
    .argument('<ids...>', 'as "status" shows them')
    .action(async (ids) => (await load()).runUnfollow(ids));
  feed
    .command('sync')
    .description('fetch all that is due now, without waiting for the worker')
    .addArgument(
      new Argument('[kinds...]', 'the data to fetch even if it is fresh')
        .choices(KIND_NAMES)
        .default(['live', 'leagues', 'fixtures', 'tables']),
    )
    .action(async (kinds) => (await load()).runSync(kinds));

  const status = new Command('status')
    .description(
      'show followed leagues, the age of each kind of data, requests left and failing jobs',
    )
    .action(async () => (await import('./run-status.ts')).runStatus());

  return [feed, status];
}
