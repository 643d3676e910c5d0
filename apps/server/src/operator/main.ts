import { Command } from 'commander';
import { runEntry } from '../explained-error.ts';
import { feedCommands } from './feed-commands.ts';
import { importCommands } from './import-commands.ts';
import { modelCommands } from './model-commands.ts';
import { offerCommands } from './offers-commands.ts';

// Each command loads its code only when it runs, so that none waits for another's libraries.
const program = new Command('npm run operator --')
  .description('Look after the data. Commands that use the database find it in DATABASE_URL.')
  .showHelpAfterError();
for (const command of [
  ...importCommands(),
  ...feedCommands(),
  ...offerCommands(),
  ...modelCommands(),
]) {
  program.addCommand(command);
}

// npm runs scripts from the package's folder, but paths are typed from wherever the operator is.
process.chdir(process.env.INIT_CWD ?? '.');
await runEntry(() => program.parseAsync());
