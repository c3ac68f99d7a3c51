export { countCharacters } from './countCharacters';
export { extractHanCharacters, extractHanRuns, isHanCharacter } from './hanCharacters';
