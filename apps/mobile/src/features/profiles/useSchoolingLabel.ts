import { profileStrings } from '../../locales/profiles';
import { useStrings } from '../../locales/stringTable';
import { textbookStrings } from '../../locales/textbook';
import type { Profile } from './profileSchema';

/** Returns a formatter of a profile's grade and school system, such as `Grade 2 · 6-3`. */
export function useSchoolingLabel(): (profile: Pick<Profile, 'system' | 'grade'>) => string {
  const { noGrade } = useStrings(profileStrings);
  const textbook = useStrings(textbookStrings);
  return ({ system, grade }) =>
    grade === null ? noGrade : `${textbook.grade(grade)} · ${textbook.systems[system]}`;
}
