import { levelStrings } from '../../locales/levels';
import { useStrings } from '../../locales/stringTable';
import { testStrings } from '../../locales/tests';
import type { TestSource } from './testsSlice';

/** Returns the function that names a test's source in the current language. */
export function useTestSourceName(): (source: TestSource) => string {
  const strings = useStrings(testStrings);
  const { levelName } = useStrings(levelStrings);
  return (source) => {
    if (source.type === 'favorites') return strings.favorites;
    return source.type === 'level' ? levelName(source.levelId) : source.title;
  };
}
