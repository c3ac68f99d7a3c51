import { countCharacters, GRADE_COUNTS, type SchoolSystem } from '@inkgrid/core';
import { z } from 'zod';
import {
  countSchema,
  gradeSchema,
  idSchema,
  lessonIdSchema,
  MAX_TITLE_LENGTH,
  schoolSystemSchema,
  timestampSchema,
} from '../../store/fieldSchemas';

export const MAX_PROFILE_NAME_LENGTH = 20;

export type ProfileNameError = 'empty' | 'tooLong';

const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

/** Judges `name` as typed: surrounding white space does not count. Null means valid. */
export function validateProfileName(name: string): ProfileNameError | null {
  const trimmedName = name.trim();
  if (!VISIBLE_CHARACTER.test(trimmedName)) return 'empty';
  // One character can carry any number of combining marks, so the length in UTF-16 units has a limit too.
  const isTooLong =
    trimmedName.length > MAX_TITLE_LENGTH || countCharacters(trimmedName) > MAX_PROFILE_NAME_LENGTH;
  return isTooLong ? 'tooLong' : null;
}

/** False for grade 6 in the 5-4 system, where the user must choose another grade. */
export function isGradeInSystem(grade: number | null, system: SchoolSystem): boolean {
  return grade === null || grade <= GRADE_COUNTS[system];
}

export const profileSchema = z
  .object({
    id: idSchema,
    name: z
      .string()
      .trim()
      .refine(
        (name) => validateProfileName(name) === null,
        `name must have 1 to ${MAX_PROFILE_NAME_LENGTH} characters`,
      ),
    system: schoolSystemSchema,
    grade: gradeSchema.nullable(),
    createdAt: timestampSchema,
    /** Null until the learner chooses a lesson. */
    currentLesson: lessonIdSchema.nullable(),
    /** Raised by a reset, which thereby replaces the whole history in one write. */
    historyGeneration: countSchema,
  })
  .refine(({ grade, system }) => isGradeInSystem(grade, system), 'grade is out of range for system');

export type Profile = z.infer<typeof profileSchema>;

/** The owner id of the profile's attempts, totals and tests. It is nested under the profile's own id. */
export function getHistoryId({ id, historyGeneration }: Pick<Profile, 'id' | 'historyGeneration'>): string {
  return `${id}/history-${historyGeneration}`;
}
