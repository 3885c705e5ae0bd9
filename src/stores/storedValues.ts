import * as v from 'valibot';

import type { KeyValueStorage } from '../services/services';

/** Returns null when the value at `key` is missing, unreadable or does not match `schema`. */
export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): Promise<Value | null> {
  const text = await storage.getItem(key).catch(() => null);
  const { success, output } = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  return success ? output : null;
}
