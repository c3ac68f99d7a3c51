import { createItemQuestions, createWordQuestions, loadPrompt } from '@inkgrid/core';
import { describe, expect, it } from 'vitest';
import { openBuiltLibrary } from './builtAssets';

const library = openBuiltLibrary();
const SLOT_SYMBOLS = { target: '?', blank: '_', covered: '#' };

function createWord(text, pinyin) {
  return { text, pinyin: pinyin.split(' ') };
}

function loadItemPrompt(item, laterItems = []) {
  return loadPrompt(createItemQuestions([item, ...laterItems]), 0, library);
}

function loadWordPrompt(text, pinyin, index) {
  return loadPrompt(createWordQuestions([createWord(text, pinyin)]), index, library);
}

function formatSlots({ slots }) {
  return slots.map(({ code, state }) => SLOT_SYMBOLS[state] ?? code).join('');
}

describe('the prompt of an item', () => {
  it("uses the item's own word", async () => {
    const prompt = await loadItemPrompt({ code: '袋', word: createWord('脑袋', 'nǎo dai') });

    expect([formatSlots(prompt), prompt.spokenText]).toEqual(['脑?', '袋，脑袋的袋']);
  });

  it.each([
    ['友', 'yǒu', '朋友', 'péng you'],
    ['西', 'xī', '东西', 'dōng xi'],
    ['方', 'fāng', '地方', 'dì fang'],
  ])('shows %s (%s) with its neutral syllable in %s', async (code, reading, text, pinyin) => {
    const { slots } = await loadItemPrompt({ code, reading, word: createWord(text, pinyin) });

    expect(slots.map(({ syllable }) => syllable).join(' ')).toBe(pinyin);
  });

  it("records the character's full reading for a neutral syllable", async () => {
    const { item } = await loadItemPrompt({
      code: '袋',
      reading: 'dai',
      word: createWord('脑袋', 'nǎo dai'),
    });

    expect(item.reading).toBe('dài');
  });

  it('masks every occurrence of the character', async () => {
    expect(formatSlots(await loadItemPrompt({ code: '妈', word: createWord('妈妈', 'mā ma') }))).toBe('??');
  });

  it('masks the answer of a later question', async () => {
    const prompt = await loadItemPrompt({ code: '蝌', word: createWord('蝌蚪', 'kē dǒu') }, [{ code: '蚪' }]);

    expect(formatSlots(prompt)).toBe('?_');
  });

  it("chooses a dictionary word with the item's reading, and speaks only that word", async () => {
    const { item, spokenText } = await loadItemPrompt({ code: '长', reading: 'zhǎng' });

    expect(item.word.pinyin).toContain('zhǎng');
    expect(spokenText).toBe(item.word.text);
  });

  it('takes a missing reading from the word', async () => {
    const { item } = await loadItemPrompt({ code: '长', word: createWord('长大', 'zhǎng dà') });

    expect(item.reading).toBe('zhǎng');
  });

  it.each([
    ['他', '他们', 'tā men', true],
    ['她', '她们', 'tā men', true],
    ['袋', '脑袋', 'nǎo dai', false],
  ])('gives %s in %s (%s) isAmbiguous %s', async (code, text, pinyin, expectedValue) => {
    const { isAmbiguous } = await loadItemPrompt({ code, word: createWord(text, pinyin) });

    expect(isAmbiguous).toBe(expectedValue);
  });

  it('is ambiguous for a character without a word', async () => {
    const prompt = await loadItemPrompt({ code: '龘' });

    expect([formatSlots(prompt), prompt.isAmbiguous]).toEqual(['?', true]);
  });

  it('masks the standard form of a traditional character', async () => {
    const { meaningCue } = await loadItemPrompt({ code: '們' });

    expect([meaningCue.zh, meaningCue.en]).toEqual([
      expect.stringContaining('“□”的繁体字'),
      expect.stringContaining('traditional form of □'),
    ]);
  });

  it('masks the character where its meaning quotes it', async () => {
    const { meaningCue } = await loadItemPrompt({
      code: '作',
      reading: 'zuō',
      word: createWord('作', 'zuō'),
    });

    expect(meaningCue.zh).toContain('“□坊”');
  });

  it('shows no character of any lesson of a volume in its own prompt', async () => {
    const { lessons } = await library.loadVolume({ system: '6-3', grade: 1, term: 2 });
    const questions = createItemQuestions(
      lessons.flatMap((lesson) => [...lesson.writing, ...lesson.recognition]),
    );

    const prompts = await Promise.all(questions.map((_, index) => loadPrompt(questions, index, library)));

    expect(prompts.length).toBeGreaterThan(500);
    expect(
      prompts.filter((prompt) =>
        (formatSlots(prompt) + JSON.stringify(prompt.meaningCue)).includes(prompt.item.code),
      ),
    ).toEqual([]);
  });
});

describe('the prompt of a whole word', () => {
  it.each([
    ['看见', 'kàn jiàn', 0, '?_'],
    ['看见', 'kàn jiàn', 1, '看?'],
    ['妈妈', 'mā ma', 1, '#?'],
    ['一心一意', 'yī xīn yī yì', 1, '#?__'],
    ['一心一意', 'yī xīn yī yì', 3, '一心一?'],
  ])('shows %s (%s) at character %i as %s', async (text, pinyin, index, expectedSlots) => {
    expect(formatSlots(await loadWordPrompt(text, pinyin, index))).toBe(expectedSlots);
  });

  it('is ambiguous only at the character in which words of the same sound differ', async () => {
    const prompts = await Promise.all([0, 1].map((index) => loadWordPrompt('她们', 'tā men', index)));

    expect(prompts.map((prompt) => prompt.isAmbiguous)).toEqual([true, false]);
  });

  it('keeps the syllable of an erhua, and records the reading of its character', async () => {
    const { slots, item, spokenText } = await loadWordPrompt('哪儿', 'nǎ r', 1);

    expect([slots[1].syllable, item.reading, spokenText]).toEqual(['r', 'ér', '哪儿']);
  });
});
