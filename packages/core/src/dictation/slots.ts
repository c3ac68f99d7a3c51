import type { Word } from '../data';
import type { Question } from './questions';

/**
 * `given` is shown. `target` is to be written now. `blank` is asked later. `covered` is written already, and
 * stays hidden because the word needs the same character again.
 */
export type SlotState = 'given' | 'target' | 'blank' | 'covered';

export interface Slot {
  code: string;
  syllable: string;
  state: SlotState;
}

function mapSlots(word: Word, getState: (code: string, index: number) => SlotState): Slot[] {
  return [...word.text].map((code, index) => ({
    code,
    syllable: word.pinyin[index] ?? '',
    state: getState(code, index),
  }));
}

/** A whole word, whose character `targetIndex` is due. */
export function createWordSlots(word: Word, targetIndex: number): Slot[] {
  const remainingCodes = [...word.text].slice(targetIndex);
  return mapSlots(word, (code, index) => {
    if (index >= targetIndex) return index === targetIndex ? 'target' : 'blank';
    return remainingCodes.includes(code) ? 'covered' : 'given';
  });
}

/** An example word. It hides every occurrence of `targetCode`, and the answers of `laterQuestions`. */
export function createExampleSlots(
  word: Word,
  targetCode: string,
  laterQuestions: readonly Question[],
): Slot[] {
  return mapSlots(word, (code) => {
    if (code === targetCode) return 'target';
    return laterQuestions.some(({ item }) => item.code === code) ? 'blank' : 'given';
  });
}
