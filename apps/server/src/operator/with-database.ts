import { BATCH_TIMEOUT_MS, type Connection, connect } from '../db/connection.ts';
import { DatabaseUrl, readEnvironment } from '../environment.ts';

export async function withDatabase<Result>(
  work: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  const { DATABASE_URL } = readEnvironment({ DATABASE_URL: DatabaseUrl });
  const connection = await connect(DATABASE_URL, BATCH_TIMEOUT_MS);
  try {
    return await work(connection);
  } finally {
    await connection.close();
  }
}
