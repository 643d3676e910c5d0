import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Queries } from '../../db/database.ts';
import type { SavedMatch } from './store/save-matches.ts';
import { inBatches } from './store/writing.ts';

function versionOf(path: string): string {
  try {
    const { size, mtimeMs } = statSync(path);
    return `${resolve(path)} ${size} ${mtimeMs}`;
  } catch {
    // Reading it will say what is wrong.
    return path;
  }
}

interface FileHistory {
  path: string;
  /** The file was imported before, and one that follows it here has since corrected this match. */
  isOutdated: (matchId: string) => boolean;
  remember: (saved: SavedMatch[]) => Promise<void>;
}

/** Without this, two files that disagree would each undo the other at every repeat. */
export async function loadHistory(q: Queries, paths: string[]): Promise<FileHistory[]> {
  const { ImportedFile } = q.orm.public;
  const files = paths.map((path) => ({ path, version: versionOf(path) }));
  const rows = await inBatches(
    files.map(({ version }) => version),
    (batch) => ImportedFile.where((file) => file.version.in(batch)).all(),
  );
  const changedBy = new Map(rows.map(({ version, changed }) => [version, changed]));
  const lastChanger = new Map(
    files.flatMap(
      ({ version }, index) => changedBy.get(version)?.map((id) => [id, index] as const) ?? [],
    ),
  );

  return files.map(({ path, version }, index) => ({
    path,
    isOutdated: (matchId) => changedBy.has(version) && (lastChanger.get(matchId) ?? 0) > index,
    async remember(saved) {
      const ids = saved.flatMap(({ id, outcome }) => (outcome === 'changed' ? id : []));
      if (ids.length === 0 && changedBy.has(version)) return;
      const changed = [...new Set([...(changedBy.get(version) ?? []), ...ids])];
      await ImportedFile.upsert({ create: { version, changed }, update: { changed } });
    },
  }));
}
