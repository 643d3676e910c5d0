import Papa from 'papaparse';
import { BadInput } from '../bad-input.ts';

const MAX_LINES = 500_000;
const MAX_LINE_LENGTH = 50_000;

function checkSize(text: string): void {
  for (let start = 0, line = 1; start < text.length; line++) {
    const end = text.indexOf('\n', start) + 1 || text.length;
    if (line > MAX_LINES) throw new BadInput(`it has over ${MAX_LINES} lines. Split it.`);
    if (end - start > MAX_LINE_LENGTH)
      throw new BadInput(`the line has over ${MAX_LINE_LENGTH} characters.`, line);
    start = end;
  }
}

/**
 * Hands over a table's rows one at a time, so that none outlives its turn, and adds the line to
 * any `BadInput`.
 */
export function eachRow(saved: string, delimiter: string, onRow: (row: string[]) => void): void {
  // One file may mix line ends. A carriage return before a line feed goes when a cell is trimmed.
  const text = saved.replace(/\r(?!\n)/g, '\n');
  checkSize(text);
  let rowStart = 0;
  let previousWidth = 0;

  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data: row, errors, meta: { cursor } }) {
      try {
        if (errors.length > 0) throw new BadInput('a quotation mark is not closed.');
        if (
          cursor >= text.length &&
          !text.endsWith('\n') &&
          row.length > 1 &&
          row.length < previousWidth
        ) {
          throw new BadInput(
            'the file stops in the middle of a row. Download it again, or end the line.',
          );
        }
        onRow(row);
      } catch (error) {
        if (!(error instanceof BadInput)) throw error;
        throw new BadInput(error.message, text.slice(0, rowStart).split('\n').length);
      }
      rowStart = cursor;
      previousWidth = row.length;
    },
  });
}
