export { loadWordList } from './exampleWords';
export { loadDictionary, type DictionaryEntry } from './loadDictionary';
