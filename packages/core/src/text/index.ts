export { countCharacters } from './countCharacters';
export { extractHanCharacters, extractHanRuns, isHanCharacter, normalizeHanText } from './hanCharacters';
