import * as v from 'valibot';

/** Returns stored JSON if it matches `schema`, and null if it is absent or corrupt. */
export function parseStored<Value>(
  text: string | null,
  schema: v.GenericSchema<unknown, Value>,
): Value | null {
  try {
    return v.parse(schema, JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}
