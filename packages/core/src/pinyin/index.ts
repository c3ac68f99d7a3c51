export { parsePinyinQuery, slicePinyinQuery, type PinyinQuery } from './parsePinyinQuery';
export { convertToToneMark, NEUTRAL_TONE, parseReading, type Syllable } from './tones';
