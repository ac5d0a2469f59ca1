import { z } from 'zod';

/** A text field that may be left blank, which gives `null`. Other text must satisfy `schema`. */
export function makeOptionalText(schema: z.ZodType<string, string>): z.ZodType<string | null, string> {
  return z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(schema.nullable());
}
