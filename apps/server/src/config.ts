import * as v from 'valibot';
import { CommaList, DatabaseUrl, port } from './environment.ts';

/** The settings of a deployment. None of them can turn a stand-in on. */
export const Config = v.object({
  DATABASE_URL: DatabaseUrl,
  TOKEN_SECRET: v.pipe(v.string(), v.minLength(32, 'must be at least 32 characters')),
  GOOGLE_CLIENT_IDS: CommaList,
  PORT: port(3000),
});
export type Config = v.InferOutput<typeof Config>;
