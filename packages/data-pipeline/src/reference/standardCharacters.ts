import { readFileSync } from 'node:fs';
import path from 'node:path';

/** The 8,105 characters of 通用规范汉字表. */
export function readStandardCharacters(referenceDirectory: string): string[] {
  const text = readFileSync(path.join(referenceDirectory, 'curriculum', 'characters.json'), 'utf8');
  const { standardLevel1, standardLevel2, standardLevel3 } = JSON.parse(text) as Record<string, string>;
  return [...standardLevel1, ...standardLevel2, ...standardLevel3];
}
