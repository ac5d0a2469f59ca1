import { z } from 'zod';

/** Accepts `1200`, `1.200`, `1,200` and `1 200`. Anything else becomes `NaN`, which a number schema refuses. */
function parseInteger(text: string): number {
  return /^(?:\d+|[1-9]\d{0,2}([.,\s])\d{3}(?:\1\d{3})*)$/.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
}

/** A form field for a whole number. Pipe it into the field's number schema. */
export const integerTextSchema = z.string().trim().min(1).transform(parseInteger);
