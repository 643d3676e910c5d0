import { type Context, use } from 'react';

/** The value of a context that has no sensible default. */
export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('A component was rendered outside its provider');
  return value;
}
