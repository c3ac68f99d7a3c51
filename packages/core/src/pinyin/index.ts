export { parsePinyinQuery, slicePinyinQuery, type PinyinQuery } from './parsePinyinQuery';
export { convertToToneMark, parseReading, type Syllable } from './tones';
