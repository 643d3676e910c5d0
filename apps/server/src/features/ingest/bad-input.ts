/** Why a file is refused, in words that follow its name and line. */
export class BadInput extends Error {
  readonly line?: number;

  constructor(cause: string, line?: number) {
    super(cause);
    this.line = line;
  }
}

/** Text from a file, made short and safe to print. */
export function printable(text: string, maxLength = 300): string {
  const short = text.length > maxLength ? `${text.slice(0, maxLength)}…` : text;
  return short.replace(/\p{Cc}/gu, '�');
}

export function quoted(text: string): string {
  return `"${printable(text, 40)}"`;
}

/** The line that tells the operator why a file was refused. Any other failure is thrown on. */
export function refusalOf(path: string, error: unknown): string {
  if (!(error instanceof BadInput)) throw error;
  return `${path}${error.line ? `, line ${error.line}` : ''}: ${printable(error.message)}`;
}
