import { ExplainedError } from '../explained-error.ts';

export function explainConnectionError(cause: unknown): ExplainedError {
  const { message, code } = cause as NodeJS.ErrnoException;
  return new ExplainedError(
    `Cannot use PostgreSQL (${message || code}). Start it, or set DATABASE_URL to a database that you can use.`,
    { cause },
  );
}
