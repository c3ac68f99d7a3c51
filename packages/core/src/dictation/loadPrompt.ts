import type { Character, CharacterLibrary, ListItem, Meaning, Word } from '../data';
import { NEUTRAL_TONE, parseReading } from '../pinyin';
import type { SearchIndex } from '../search';
import { createMeaningCue, namesStandardForm } from './meaningCue';
import type { Question } from './questions';
import { createExampleSlots, createWordSlots, type Slot } from './slots';

export interface Prompt {
  /** The question's item, with the reading and word that the prompt uses. */
  item: ListItem;
  /** Null when the code is outside the character set. */
  character: Character | null;
  slots: readonly Slot[];
  /** The character's meaning, masked. */
  meaningCue: Meaning;
  /** Whether the slots alone fit another character too. */
  isAmbiguous: boolean;
  /** Null when a voice would misread the character, and no word can be said instead. */
  spokenText: string | null;
}

/** Whether the syllables are equal, or one is the other unstressed. */
function isSameSound(first: string, second: string): boolean {
  const [a, b] = [parseReading(first), parseReading(second)];
  return (
    a.spelling === b.spelling && (a.tone === b.tone || a.tone === NEUTRAL_TONE || b.tone === NEUTRAL_TONE)
  );
}

function findSyllable(word: Word, code: string): string | undefined {
  return word.pinyin[[...word.text].indexOf(code)];
}

/** An unstressed syllable, such as the `dai` of 脑袋, gives way to the reading that it comes from. */
function chooseReading({ code, reading: itemReading, word }: ListItem, readings: readonly string[]): string {
  const syllable = itemReading ?? (word && findSyllable(word, code)) ?? '';
  if (readings.includes(syllable) || parseReading(syllable).tone !== NEUTRAL_TONE) return syllable;
  return readings.find((reading) => isSameSound(reading, syllable)) ?? readings[0] ?? '';
}

/** The item's own word, else a dictionary word in which the character has `reading`, stressed if possible. */
function chooseWord(item: ListItem, reading: string, words: readonly Word[]): Word | undefined {
  return (
    item.word ??
    words.find((word) => findSyllable(word, item.code) === reading) ??
    words.find((word) => {
      const syllable = findSyllable(word, item.code) ?? '';
      return parseReading(syllable).tone === NEUTRAL_TONE && isSameSound(syllable, reading);
    })
  );
}

/** Whether a word of the same sound agrees with the given slots and has another character in a target. */
function hasRivalWord(slots: readonly Slot[], searchIndex: SearchIndex): boolean {
  const spelling = slots.map(({ syllable }) => parseReading(syllable).spelling).join('');
  return searchIndex
    .searchWords(spelling)
    .some(
      (characters) =>
        characters.length === slots.length &&
        slots.every(({ code, syllable, state }, index) =>
          state === 'given'
            ? characters[index].code === code
            : isSameSound(characters[index].reading, syllable),
        ) &&
        slots.some(({ code, state }, index) => state === 'target' && characters[index].code !== code),
    );
}

/** A teacher says 袋，脑袋的袋. A voice gives a lone character its commonest reading, so another reading needs its word. */
function createSpokenText({ code, word }: ListItem, canSayCharacter: boolean): string | null {
  if (!canSayCharacter) return word?.text ?? null;
  return word ? `${code}，${word.text}的${code}` : code;
}

/** What the learner sees and hears for `questions[index]`. */
export async function loadPrompt(
  questions: readonly Question[],
  index: number,
  library: Pick<CharacterLibrary, 'loadCharacter' | 'loadSearchIndex'>,
): Promise<Prompt> {
  const question = questions[index];
  const { characterIndex } = question;
  const { code } = question.item;
  const [character, searchIndex] = await Promise.all([
    library.loadCharacter(code),
    library.loadSearchIndex(),
  ]);
  const { pinyin = [], words = [], meaning = {} } = character ?? {};
  const reading = chooseReading(question.item, pinyin);
  const word = chooseWord(question.item, reading, words);
  const item = { code, reading, ...(word && { word }) };
  const shownWord = word ?? { text: code, pinyin: [reading] };
  const isWholeWord = characterIndex !== null;
  const slots = isWholeWord
    ? createWordSlots(shownWord, characterIndex)
    : createExampleSlots(shownWord, code, questions.slice(index + 1));

  const hiddenCodes = new Set(slots.filter(({ state }) => state !== 'given').map((slot) => slot.code));
  return {
    item,
    character,
    slots,
    meaningCue: createMeaningCue(meaning, reading, hiddenCodes),
    isAmbiguous: slots.length === 1 || namesStandardForm(meaning) || hasRivalWord(slots, searchIndex),
    spokenText: createSpokenText(item, !isWholeWord && reading === pinyin[0]),
  };
}
