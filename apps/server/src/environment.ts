import * as v from 'valibot';
import { ExplainedError } from './explained-error.ts';

export const DatabaseUrl = v.pipe(
  v.string(),
  v.regex(/^postgres(ql)?:\/\//, 'must look like postgresql://user@host/database'),
);

export function integerBetween(min: number, max: number): v.GenericSchema<string, number> {
  const message = `must be an integer from ${min} to ${max}`;
  return v.pipe(
    v.string(),
    v.digits(message),
    v.transform(Number),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

export const Port = integerBetween(0, 65_535);

export function port(fallback: number): v.GenericSchema<string | undefined, number> {
  return v.optional(Port, String(fallback));
}

export const CommaList = v.pipe(
  v.string(),
  v.transform((list) => list.split(/[\s,]+/).filter(Boolean)),
  v.nonEmpty('must list at least one value'),
);

/** Reads settings from the environment, or throws one line that names every faulty one. */
export function readEnvironment<const Entries extends v.ObjectEntries>(
  entries: Entries,
  env: NodeJS.ProcessEnv = process.env,
): v.InferOutput<v.ObjectSchema<Entries, undefined>> {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = v.safeParse(v.object(entries, 'is not set'), given);
  if (result.success) return result.output;
  const faults = result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
  throw new ExplainedError(`${faults.join('; ')}. See Settings in docs/operating.md.`);
}
