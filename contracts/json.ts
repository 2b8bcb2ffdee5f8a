import type * as z from 'zod/mini';

/** Null when the text is missing, is not JSON, or does not fit the schema. */
export function parseJson<Value>(schema: z.ZodMiniType<Value>, text: string | null): Value | null {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}
