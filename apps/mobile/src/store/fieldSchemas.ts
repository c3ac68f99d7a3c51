import { GRADE_COUNTS, type LessonId, type ListItem, type Word } from '@inkgrid/core';
import { z } from 'zod';

/** Length limits, in UTF-16 units, that keep any row far below the limit of a stored value. */
export const MAX_TITLE_LENGTH = 500;
const MAX_WORD_LENGTH = 60;
const MAX_SYLLABLE_LENGTH = 12;

/** Validates several times faster than `schema`, after a compilation on first use. Only for bulk data. */
export function compileLazily<Data>(schema: z.ZodType<Data>): z.ZodType<Data> {
  return z.lazy(() => z.compile(schema));
}

export const idSchema = z.uuid();
export const timestampSchema = z.number();
export const countSchema = z.int().nonnegative();
export const scoreSchema = z.int().min(0).max(100);
export const titleSchema = z.string().max(MAX_TITLE_LENGTH);
/** One code point. */
export const codeSchema = z.string().regex(/^[^]$/u);
export const readingSchema = z.string().max(MAX_SYLLABLE_LENGTH);
export const gridSchema = z.enum(['mi', 'tian']);
export const modeSchema = z.enum(['follow', 'stroke', 'trace']);
export const schoolSystemSchema = z.enum(['5-4', '6-3']);
export const gradeSchema = z.int().min(1).max(GRADE_COUNTS['6-3']);

export const lessonIdSchema: z.ZodType<LessonId> = z.object({
  system: schoolSystemSchema,
  grade: gradeSchema,
  term: z.literal([1, 2]),
  order: z.int().positive(),
});

export const wordSchema: z.ZodType<Word> = z.object({
  text: z.string().min(1).max(MAX_WORD_LENGTH),
  pinyin: z.array(readingSchema).max(MAX_WORD_LENGTH),
});

export const listItemSchema = z.object({
  code: codeSchema,
  reading: readingSchema.optional(),
  word: wordSchema.optional(),
}) satisfies z.ZodType<ListItem>;
