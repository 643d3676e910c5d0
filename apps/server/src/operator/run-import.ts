import { SingleBar } from 'cli-progress';
import type { Database } from '../db/database.ts';
import type { ReadOptions } from '../features/ingest/files/match-file.ts';
import { findMatchFiles } from '../features/ingest/files/read-files.ts';
import { type ImportSummary, importFiles } from '../features/ingest/import-files.ts';
import { linkByHand } from '../features/ingest/links/link-by-hand.ts';
import { findUnlinked } from '../features/ingest/links/unlinked.ts';
import { updateTrackRecord } from '../features/predictions/update-track-record.ts';
import { updateRatings } from '../features/ratings/update-ratings.ts';
import { withDatabase } from './with-database.ts';

const NAMES_SHOWN = 12;
/** A shorter run is over before anyone would wonder. */
const PROGRESS_AFTER_MS = 2000;
const HOW_TO_LINK = 'npm run operator -- link <league|team> <id or name> <id or name>';

function counted(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? one : many}`;
}

function printNew(kind: string, names: string[]): void {
  if (names.length === 0) return;
  const more = names.length > NAMES_SHOWN ? ', …' : '';
  console.log(
    `${counted(names.length, `new ${kind}`)}: ${names.slice(0, NAMES_SHOWN).join(', ')}${more}`,
  );
}

function printSummary(fileCount: number, summary: ImportSummary): void {
  const { matches, refusals } = summary;
  for (const note of summary.notes) console.warn(`Note on ${note}`);
  for (const refusal of refusals) console.error(`Refused ${refusal}`);
  const outcomes = Object.entries(matches).map(([outcome, count]) =>
    counted(count, outcome, outcome),
  );
  console.log(
    `Imported ${fileCount - refusals.length} of ${counted(fileCount, 'file')}. Matches: ${outcomes.join(', ')}.`,
  );
  printNew('league', summary.newLeagues);
  printNew('team', summary.newTeams);
}

async function catchUpRatings(db: Database): Promise<void> {
  process.stdout.write('Updating the ratings and the track record… ');
  await updateRatings(db);
  await updateTrackRecord(db);
  console.log('done.');
}

export function runImport(paths: string[], options: ReadOptions): Promise<void> {
  return withDatabase(async ({ db }) => {
    const files = findMatchFiles(paths);
    const bar = new SingleBar({
      format: 'Importing [{bar}] {percentage}%',
      noTTYOutput: true,
      clearOnComplete: true,
    });
    const showFrom = performance.now() + PROGRESS_AFTER_MS;
    const summary = await importFiles(db, files, options, (done) => {
      if (bar.isActive) bar.update(done);
      else if (performance.now() > showFrom) bar.start(files.length, done);
    }).finally(() => bar.stop());
    printSummary(files.length, summary);
    if (summary.refusals.length > 0) process.exitCode = 1;

    const { length } = await findUnlinked(db);
    if (length > 0) {
      console.log(
        `${counted(length, 'name')} may be stored twice. See: npm run operator -- unlinked`,
      );
    }
    await catchUpRatings(db);
  });
}

export async function runUnlinked(): Promise<void> {
  const unlinked = await withDatabase(({ db }) => findUnlinked(db));
  if (unlinked.length === 0) return console.log('Nothing is waiting to be linked.');
  console.table(unlinked);
  console.log(`Where two are the same: ${HOW_TO_LINK}`);
}

export function runLink(kind: 'league' | 'team', first: string, second: string): Promise<void> {
  return withDatabase(async ({ db }) => {
    const { mergedMatches } = await linkByHand(db, kind, first, second);
    console.log(
      `Linked, and merged ${counted(mergedMatches, 'duplicate match', 'duplicate matches')}.`,
    );
    await catchUpRatings(db);
  });
}
