import { decodeStrokeResults, ENCODED_STROKE_RESULTS, PASSING_SCORE, type StrokeResult } from '@inkgrid/core';
import { z } from 'zod';
import {
  codeSchema,
  countSchema,
  gridSchema,
  idSchema,
  listItemSchema,
  modeSchema,
  scoreSchema,
  timestampSchema,
} from '../../store/fieldSchemas';

/** Above 50 strokes of the longest encoded ink, and low enough that a page of records stays under 512 KB. */
const MAX_ENCODED_STROKES_LENGTH = 14_000;

/** The position of a finished attempt in its profile's history, from 1. It locates the attempt's record. */
export const attemptNumberSchema = z.int().positive();

export const startedAttemptSchema = z.object({
  id: idSchema,
  code: codeSchema,
  kind: z.enum(['practice', 'dictation', 'test']),
  grid: gridSchema,
  mode: modeSchema.optional(),
  /** The reading and word of the prompt, which a favourite keeps for its reviews. */
  reading: listItemSchema.shape.reading,
  word: listItemSchema.shape.word,
  testItem: z.object({ testId: idSchema, itemIndex: countSchema }).optional(),
  startedAt: timestampSchema,
});

export const finishedAttemptSchema = startedAttemptSchema.extend({
  number: attemptNumberSchema,
  state: z.enum(['completed', 'abandoned']),
  finishedAt: timestampSchema,
  /** The local day of `finishedAt` in the time zone of that moment. */
  localDay: z.int(),
  score: scoreSchema,
  structureScore: scoreSchema,
  misses: countSchema,
  /** The learner chose "I don't know". */
  isGivenUp: z.literal(true).optional(),
  encodedStrokes: z.string().max(MAX_ENCODED_STROKES_LENGTH).regex(ENCODED_STROKE_RESULTS),
});

export const attemptRecordSchema = finishedAttemptSchema.extend({
  /** The character's `latestNumbers` before this attempt, which link its records into a chain. */
  previousNumbers: z.array(attemptNumberSchema),
});

export type StartedAttempt = z.infer<typeof startedAttemptSchema>;
export type FinishedAttempt = z.infer<typeof finishedAttemptSchema>;
export type AttemptRecord = z.infer<typeof attemptRecordSchema>;

/** A finished attempt with its ink decoded. */
export interface Attempt extends Omit<FinishedAttempt, 'encodedStrokes'> {
  strokeResults: StrokeResult[];
}

export function decodeAttempt(record: AttemptRecord): Attempt {
  const { encodedStrokes, ...fields } = finishedAttemptSchema.parse(record);
  return { ...fields, strokeResults: decodeStrokeResults(encodedStrokes) };
}

/** Whether the attempt tests recall: a completed dictation or test item. */
export function isRecallAttempt({ state, kind }: FinishedAttempt): boolean {
  return state === 'completed' && kind !== 'practice';
}

export function isPassingAttempt({ score }: Pick<FinishedAttempt, 'score'>): boolean {
  return score >= PASSING_SCORE;
}
