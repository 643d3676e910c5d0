import type { Database } from '../../db/database.ts';
import { printable, refusalOf } from './bad-input.ts';
import { applyCalendarSeasons } from './calendar-seasons.ts';
import type { MatchFile, ReadOptions } from './files/match-file.ts';
import { readMatchFile } from './files/read-files.ts';
import { loadHistory } from './import-history.ts';
import { namedRows } from './store/keys.ts';
import { saveLeagues, saveTeams } from './store/names.ts';
import { type SavedMatch, type SaveOptions, saveMatches } from './store/save-matches.ts';

export interface ImportSummary {
  matches: Record<SavedMatch['outcome'], number>;
  newLeagues: string[];
  newTeams: string[];
  notes: string[];
  refusals: string[];
}

function saveFile(
  db: Database,
  { source, records, leagues, teams, lacksSeasons }: MatchFile,
  options: SaveOptions,
): Promise<SavedMatch[]> {
  return db.transaction(async (tx) => {
    if (leagues) await saveLeagues(tx, source, leagues);
    if (teams) await saveTeams(tx, source, teams);
    const matches = lacksSeasons ? await applyCalendarSeasons(tx, source, records) : records;
    return saveMatches(tx, source, matches, options);
  });
}

/** Gives a way to ask, later, for the names of the leagues or teams stored from now on. */
async function watchForNew(
  db: Database,
  kind: 'league' | 'team',
): Promise<() => Promise<string[]>> {
  const rows = namedRows(db, kind).orderBy((row) => row.name.asc());
  const old = new Set((await rows.all()).map(({ id }) => id));
  return async () => (await rows.all()).flatMap(({ id, name }) => (old.has(id) ? [] : name));
}

/** Stores each file whole or not at all, holding one at a time in memory. */
export async function importFiles(
  db: Database,
  paths: string[],
  options: ReadOptions = {},
  onProgress?: (filesDone: number) => void,
): Promise<ImportSummary> {
  const newLeagues = await watchForNew(db, 'league');
  const newTeams = await watchForNew(db, 'team');
  const matches = { added: 0, changed: 0, unchanged: 0 };
  const notes: string[] = [];
  const refusals: string[] = [];
  const history = await loadHistory(db, paths);
  for (const [index, { path, isOutdated, remember }] of history.entries()) {
    let filesDone = index;
    try {
      const file = await readMatchFile(path, options);
      const saved = await saveFile(db, file, {
        skip: isOutdated,
        onBatch(share) {
          filesDone += share;
          onProgress?.(filesDone);
        },
      });
      await remember(saved);
      for (const { outcome } of saved) matches[outcome]++;
      for (const note of file.notes) notes.push(`${path}: ${printable(note)}`);
    } catch (error) {
      refusals.push(refusalOf(path, error));
    }
  }
  return { matches, newLeagues: await newLeagues(), newTeams: await newTeams(), notes, refusals };
}
