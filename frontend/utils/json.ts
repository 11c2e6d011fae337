import type { ZodMiniType } from 'zod/mini';

/** Returns stored JSON if it matches `schema`, and null if it is absent or corrupt. */
export function parseStored<Value>(text: string | null, schema: ZodMiniType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}
