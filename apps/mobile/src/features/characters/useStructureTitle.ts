import { type Character, describeProportions } from '@inkgrid/core';
import { characterStrings } from '../../locales/character';
import { useStrings } from '../../locales/stringTable';

/** Names the structure and, where the components follow one another, their proportions. */
export function useStructureTitle(character: Character): string {
  const strings = useStrings(characterStrings);
  const title = strings.structureTitles[character.structure];
  const proportions = character.glyph && describeProportions(character.glyph.strokes, character);
  if (!proportions) return title;
  return strings.joinClauses(title, strings.balances[proportions.axis][proportions.balance]);
}
