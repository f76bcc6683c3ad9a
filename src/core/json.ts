import * as v from 'valibot';

/** The value that the text holds, or null where it is missing, malformed or of another shape. */
export function parseJson<Schema extends v.GenericSchema>(
  schema: Schema,
  json: string | null | undefined,
): v.InferOutput<Schema> | null {
  // Most starts find nothing, and a throw is slow.
  if (!json) return null;
  try {
    return v.parse(schema, JSON.parse(json));
  } catch {
    return null;
  }
}

/** JSON without the nulls, which the schemas put back. */
export function compactJson(value: unknown): string {
  return JSON.stringify(value, (_key, field: unknown) => field ?? undefined);
}

export function isSameJson(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}
