export { isSafeWord } from './childSafety';
export { loadCountedWords, loadPhrases, type CountedWord } from './countedWords';
export { addDictationWords } from './dictationWords';
export { loadEnglishAnswers, loadEnglishSynonyms } from './englishSearchTables';
export { getCharacterFrequency, getWordFrequency } from './frequencies';
export { getGb2312Characters } from './gb2312';
export { loadDictionary } from './loadDictionary';
