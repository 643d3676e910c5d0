import {
  findNodeAtLocation,
  type JSONPath,
  parseTree,
  printParseErrorCode,
  visit,
} from 'jsonc-parser';
import * as v from 'valibot';
import { readFixture } from '../../../adapters/api-football/fixture.ts';
import { readReply } from '../../../adapters/api-football/reply.ts';
import { API_FOOTBALL } from '../../../adapters/api-football/source.ts';
import { ExplainedError } from '../../../explained-error.ts';
import { BadInput, quoted } from '../bad-input.ts';
import { readJsonRecords } from './json-records.ts';
import type { MatchFile } from './match-file.ts';

const MAX_DEPTH = 32;

/** Stops at the first fault, with its line, before any of the file is held in memory as objects. */
function checkSyntax(text: string): void {
  let depth = 0;
  const onBegin = (_offset: number, _length: number, line: number): void => {
    if (++depth > MAX_DEPTH)
      throw new BadInput(`it is nested over ${MAX_DEPTH} levels deep.`, line + 1);
  };
  const onEnd = (): number => depth--;
  visit(
    text,
    {
      onObjectBegin: onBegin,
      onArrayBegin: onBegin,
      onObjectEnd: onEnd,
      onArrayEnd: onEnd,
      onError(code, _offset, _length, line) {
        const fault = printParseErrorCode(code)
          .replace(/\B[A-Z]/g, ' $&')
          .toLowerCase();
        throw new BadInput(`it is not valid JSON (${fault}).`, line + 1);
      },
    },
    { disallowComments: true },
  );
}

/** The line of the value at a path, or of the nearest value around it that exists. */
function lineAt(text: string, path: JSONPath): number {
  let node = parseTree(text);
  for (const step of path) node = (node && findNodeAtLocation(node, [step])) ?? node;
  return text.slice(0, node?.offset).split('\n').length;
}

/** Reads the part of the file at `base`, and refuses the file at the place of any fault. */
function within<Value>(text: string, base: JSONPath, read: () => Value): Value {
  try {
    return read();
  } catch (error) {
    if (error instanceof ExplainedError) throw new BadInput(error.message, lineAt(text, base));
    if (!v.isValiError(error)) throw error;
    const [{ path = [], message, received }] = error.issues;
    const place = [...base, ...path.map(({ key }) => key as string | number)];
    const cause = received === 'undefined' ? ' is missing' : `: ${message}`;
    throw new BadInput(`${place.join('.') || 'the record'}${cause}.`, lineAt(text, place));
  }
}

function readSavedReply(text: string, body: { get?: unknown; response: unknown }): MatchFile {
  const { rows } = within(text, ['errors'], () => readReply(body));
  if (typeof body.get === 'string' && !/^\/?fixtures\/?(headtohead)?$/.test(body.get)) {
    throw new BadInput(
      `it is API-Football's reply to ${quoted(body.get)}, not to "fixtures".`,
      lineAt(text, ['get']),
    );
  }
  const notes: string[] = [];
  const records = rows.map((row, index) =>
    within(text, ['response', index], () => readFixture(row, (note) => notes.push(note))),
  );
  return { source: { ...API_FOOTBALL, saved: true }, records, notes };
}

/** Reads match records, or a saved reply of API-Football. */
export function readJson(text: string): MatchFile {
  checkSyntax(text);
  const body: unknown = JSON.parse(text);
  if (typeof body !== 'object' || !body) throw new BadInput('it holds no records.', 1);
  return 'response' in body
    ? readSavedReply(text, body)
    : within(text, [], () => readJsonRecords(body));
}
