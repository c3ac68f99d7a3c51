export { annotateWords, getWordKey, removeRepeatedWords } from './annotateWords';
export {
  MAX_MESSAGE_LENGTH,
  MAX_WORD_CHARACTER_COUNT,
  MAX_WORD_COUNT,
  type ParsedWordList,
  parseWordList,
} from './parseWordList';
