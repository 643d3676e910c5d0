import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { ensureString } from 'ensure-string';
import { BadInput, refusalOf } from '../bad-input.ts';
import { readFootballData } from './football-data.ts';
import type { MatchFile, ReadOptions } from './match-file.ts';

const MAX_MEGABYTES = 50;

function matchFilesIn(folder: string): string[] {
  try {
    return readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((name) => /\.(csv|tsv|json)$/i.test(name) && !/(^|[\\/])\./.test(name))
      .sort()
      .map((name) => join(folder, name));
  } catch {
    // It is no folder. If it is no file either, reading it says why.
    return [];
  }
}

/** The given files, with each folder replaced by the CSV and JSON files under it. */
export function findMatchFiles(paths: string[]): string[] {
  const found = paths.flatMap((path) => {
    const files = matchFilesIn(path);
    return files.length > 0 ? files : path;
  });
  return [...new Set(found)];
}

function readBytes(path: string): Buffer {
  try {
    const stats = statSync(path);
    if (!stats.isFile()) throw new BadInput('no CSV or JSON file was found there.');
    if (stats.size > MAX_MEGABYTES * 2 ** 20) {
      throw new BadInput(`it is larger than ${MAX_MEGABYTES} MB. Split it into smaller files.`);
    }
    return readFileSync(path);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (!code) throw error;
    throw new BadInput(code === 'ENOENT' ? 'no such file or folder.' : `cannot read it (${code}).`);
  }
}

/** Reads one file whole, or throws `BadInput`. */
export async function readMatchFile(path: string, options: ReadOptions = {}): Promise<MatchFile> {
  const text = ensureString(readBytes(path), { encoding: options.encoding });
  const start = text.trimStart().slice(0, 4);
  if (start === '') throw new BadInput('it is empty.');
  if (start.startsWith('<')) {
    throw new BadInput('it is an HTML page, not match data. Download it again.', 1);
  }
  if (start === 'PK\x03\x04') {
    throw new BadInput('it is a workbook or a zip archive. Save it as CSV, or unpack it.');
  }
  // Loaded only now, so that reading CSV files does not wait for its libraries.
  if (/^[[{]/.test(start) || /\.json$/i.test(path))
    return (await import('./json.ts')).readJson(text);
  return readFootballData(text, options);
}

/** Reads files and folders. Each refusal is a line that names a bad file and the cause. */
export async function readMatchFiles(
  paths: string[],
  options: ReadOptions = {},
): Promise<{ files: MatchFile[]; refusals: string[] }> {
  const files: MatchFile[] = [];
  const refusals: string[] = [];
  for (const path of findMatchFiles(paths)) {
    try {
      files.push(await readMatchFile(path, options));
    } catch (error) {
      refusals.push(refusalOf(path, error));
    }
  }
  return { files, refusals };
}
