import { z } from 'zod';

/** Null if the text is not JSON of that shape. */
export function parseJson<Value>(text: string | null, shape: z.ZodType<Value>): Value | null {
  try {
    return text === null ? null : shape.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Looks into a record that has not been validated. */
export const peek = (raw: unknown, key: string): unknown =>
  typeof raw === 'object' && raw !== null ? (raw as Record<string, unknown>)[key] : undefined;

/** A field that a warning can do without, so a bad value counts as a missing one. */
export const inessential = <Value>(shape: z.ZodType<Value>): z.ZodOptional<z.ZodType<Value | undefined>> =>
  shape.optional().catch(undefined).optional();

export const freeText = inessential(z.string());

/** Ids end up in the log and in feedback, so they are held to plain, short words. */
export const providerId = z.union([z.string().regex(/^[!-~]{1,100}$/), z.int()]);

export const instantMs = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));

/** Joins the parts that are there, each once. */
export const joinTexts = (parts: (string | null | undefined)[], separator = '\n'): string =>
  [...new Set(parts.map((part) => part?.trim()).filter(Boolean))].join(separator);
