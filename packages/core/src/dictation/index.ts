export { annotateWords, getWordKey, removeRepeatedWords, SPOKEN_READINGS } from './annotateWords';
export { MAX_WORD_COUNT, type ParsedWordList, parseWordList } from './parseWordList';
export { chooseTestItems } from './chooseTestItems';
export { loadPrompt, type Prompt } from './loadPrompt';
export {
  createItemQuestions,
  createWordQuestions,
  listWordItems,
  type Question,
  removeRepeatedItems,
} from './questions';
export { LONG_PHRASE_CHARACTER_COUNT, MAX_WORD_CHARACTER_COUNT } from './prose';
export { splitPhrase } from './splitPhrase';
export type { Slot } from './slots';
export type { Phrase } from './messagePhrases';
