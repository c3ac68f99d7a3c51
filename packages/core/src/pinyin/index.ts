export { convertToToneMark, NEUTRAL_TONE, parseReading, type Syllable } from './tones';
