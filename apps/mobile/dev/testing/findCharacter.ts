import { openBuiltLibrary } from '@inkgrid/data-pipeline';

/** The rarest character of the shipped data that satisfies `predicate`. */
export async function findRareCode(predicate) {
  const library = openBuiltLibrary();
  for (const code of [...(await library.loadCharacterCodes())].reverse()) {
    if (predicate(await library.loadCharacter(code))) return code;
  }
  throw new Error(`No character satisfies predicate ${predicate}`);
}
