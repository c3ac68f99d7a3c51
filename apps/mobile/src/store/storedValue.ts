import { z } from 'zod';

const SCHEMA_VERSION = 1;

/** Throws when the text is not a valid stored value. */
export type ValueParser<Data> = (text: string) => Data;

const envelopeSchema = z.strictObject({ version: z.literal(SCHEMA_VERSION), data: z.unknown() });

export function serializeValue(data: unknown): string {
  return JSON.stringify({ version: SCHEMA_VERSION, data });
}

/** The parser rejects any other version, so a value written by a newer release is preserved as unreadable. */
export function createValueParser<Data>(dataSchema: z.ZodType<Data>): ValueParser<Data> {
  return (text) => dataSchema.parse(envelopeSchema.parse(JSON.parse(text)).data);
}

/** The JSON of the rows in `text`, a page that a parser has accepted. */
export function sliceRowsJson(text: string): string {
  return text.slice(text.indexOf('['), text.lastIndexOf(']') + 1);
}
