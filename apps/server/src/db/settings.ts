import * as v from 'valibot';
import { announce } from './changes.ts';
import type { Queries, Row } from './database.ts';

export interface Setting<Value> {
  key: string;
  read(q: Queries): Promise<Value | undefined>;
  write(q: Queries, value: Value): Promise<void>;
}

/** A value that belongs to the whole installation. The feature that owns it declares it. */
export function setting<Value extends Row<'Setting'>['value']>(
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): Setting<Value> {
  return {
    key,
    async read(q) {
      const row = await q.orm.public.Setting.first({ key });
      return row ? v.parse(schema, row.value) : undefined;
    },
    async write(q, value: Row<'Setting'>['value']) {
      await q.orm.public.Setting.upsert({ create: { key, value }, update: { value } });
      await announce(q, 'setting', [key]);
    },
  };
}
