import { type Command, InvalidArgumentError, Option } from 'commander';
import { DATE_ORDERS } from '../features/ingest/files/match-file.ts';

function knownEncoding(name: string): string {
  try {
    return new TextDecoder(name).encoding;
  } catch {
    throw new InvalidArgumentError('Give a name such as windows-1254.');
  }
}

/** Adds the options of every command that reads match files. */
export function withReadOptions(command: Command): Command {
  return command
    .option(
      '--encoding <name>',
      'for text that is not UTF-8, UTF-16 or Windows-1252',
      knownEncoding,
    )
    .addOption(
      new Option(
        '--date-order <order>',
        'dmy reads 01/02/2025 as 1 February, and mdy as 2 January',
      ).choices(DATE_ORDERS),
    );
}
