import type { ZodType } from "zod";

/** Returns the validated value, or undefined when `text` is not JSON that matches `schema`. */
export function parseJson<Value>(text: string, schema: ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
