import { getMeaningForReading } from '@inkgrid/core';
import { describe, expect, it } from 'vitest';

import { loadLevelLists } from '../curriculum';
import { loadCountedWords, loadDictionary } from '.';
import { findCharacterEntries } from './cedict';

const BASIC_CODES = Array.from({ length: 0x9fa5 - 0x4e00 + 1 }, (_, index) =>
  String.fromCodePoint(0x4e00 + index),
);

const dictionary = loadDictionary([...BASIC_CODES, '𠙶']);
const wordList = loadCountedWords([...dictionary].map(([code, { pinyin }]) => ({ code, pinyin })));
const exampleWords = [...dictionary.values()].flatMap((entry) => entry.words);
const shownWords = [...wordList, ...exampleWords];
const shownPinyin = new Map(shownWords.map((word) => [word.text, word.pinyin.join(' ')]));

function findCodes(predicate) {
  return [...dictionary].filter(([code, entry]) => predicate(entry, code)).map(([code]) => code);
}

function listWordTexts(code) {
  return dictionary.get(code).words.map((word) => word.text);
}

describe('readings', () => {
  it.each([
    ['长', 'cháng zhǎng'],
    ['行', 'xíng háng'],
    ['得', 'de dé děi'],
    ['地', 'dì de'],
    ['了', 'le liǎo'],
    ['还', 'hái huán'],
    ['都', 'dōu dū'],
    ['为', 'wéi wèi'],
    ['着', 'zhe zhuó zháo zhāo'],
    ['重', 'zhòng chóng'],
    ['乐', 'lè yuè'],
    ['教', 'jiào jiāo'],
    ['只', 'zhǐ zhī'],
    ['觉', 'jué jiào'],
    ['没', 'méi mò'],
    ['不', 'bù'],
    ['鸟', 'niǎo'],
    ['𠙶', 'ǒu'],
  ])('gives %s the modern readings %s', (code, expectedReadings) => {
    expect(dictionary.get(code).pinyin.join(' ')).toBe(expectedReadings);
  });

  it('lacks a reading only for the two characters that no source reads in Mandarin', () => {
    expect(findCodes((entry) => entry.pinyin.length === 0)).toEqual(['桛', '烪']);
  });

  it('writes every reading in lower-case pinyin with tone marks', () => {
    const isPinyin = (reading) => /^[a-z\u0300-\u030C]+$/.test(reading.normalize('NFD'));

    expect(findCodes((entry) => !entry.pinyin.every(isPinyin))).toEqual([]);
  });
});

describe('meanings', () => {
  it('has an English meaning wherever CC-CEDICT has the character', () => {
    expect(findCodes((entry, code) => !entry.meaning.en && findCharacterEntries(code).length > 0)).toEqual(
      [],
    );
  });

  it("leaves none of CC-CEDICT's markup in an English meaning", () => {
    expect(
      findCodes((entry) => /CL:|[[\]|]|bound form|\bpr\.|\bsth\b|\bsb\b|^;|; ;/.test(entry.meaning.en ?? '')),
    ).toEqual([]);
  });

  it('leaves no vulgar or sexual sense in an English meaning', () => {
    const unsuitableTerms = /fuck|penis|vagina|prostitut|\(vulgar\)|\(slang\)|sexual|damn|porn/i;

    expect(findCodes((entry) => unsuitableTerms.test(entry.meaning.en ?? ''))).toEqual([]);
  });

  it('gives a surname only when the character has no current sense', () => {
    expect(dictionary.get('王').meaning.en).not.toContain('surname');
    expect(dictionary.get('邓').meaning.en).toBe('surname Deng');
  });

  it('explains a character that is only part of a word by that word', () => {
    expect(dictionary.get('蝌').meaning.en).toBe('used in 蝌蚪 (tadpole)');
  });

  it('gives a polyphone one line a reading, in the order of its readings', () => {
    const { zh, en } = dictionary.get('长').meaning;

    expect(zh).toMatch(/^cháng：.+\nzhǎng：.+$/);
    expect(en).toMatch(/^cháng: long.*\nzhǎng: to grow.*$/);
  });

  it('gives the first reading of every character the meanings that the character has', () => {
    const lacksFirstReading = ({ pinyin, meaning }) =>
      Object.values(meaning).some((text) => !getMeaningForReading(text, pinyin[0]));

    expect(findCodes(lacksFirstReading)).toEqual([]);
  });

  it.each([
    ['翻', '语言'],
    ['称', '多重'],
  ])('keeps the everyday sense of %s that mentions %s', (code, expectedText) => {
    expect(dictionary.get(code).meaning.zh).toContain(expectedText);
  });

  it('refers a traditional form to its simplified form and gives that meaning', () => {
    expect(dictionary.get('國').meaning).toEqual({
      zh: `“国”的繁体字。${dictionary.get('国').meaning.zh}`,
      en: expect.stringMatching(/^country.*\(traditional form of 国\)$/),
    });
  });

  it('gives a traditional form the meaning of its own reading', () => {
    expect(dictionary.get('髮').meaning.zh).toBe(
      `“发”的繁体字。${getMeaningForReading(dictionary.get('发').meaning.zh, 'fà')}`,
    );
  });

  it('refers a variant to its standard form', () => {
    expect(dictionary.get('峯').meaning.zh).toBe(`“峰”的异体字。${dictionary.get('峰').meaning.zh}`);
  });
});

describe('example words', () => {
  it('gives at most six distinct words, each containing the character', () => {
    const hasValidWords = (code, texts) =>
      texts.length <= 6 && new Set(texts).size === texts.length && texts.every((text) => text.includes(code));

    expect(findCodes((_, code) => !hasValidWords(code, listWordTexts(code)))).toEqual([]);
  });

  it('ranks a word of HSK 1 before commoner words that are taught later', () => {
    expect(listWordTexts('水')[0]).toBe('水果');
  });

  it.each([
    ['坐', '坐下'],
    ['住', '记住'],
    ['岁', '几岁'],
    ['菜', '白菜'],
    ['艾', '艾草'],
  ])('leads the words of %s with the everyday %s', (code, expectedText) => {
    expect(listWordTexts(code)[0]).toBe(expectedText);
  });

  it('leads the words of nine in ten HSK 1 characters with one that stays within HSK 1 and 2', () => {
    const levelLists = loadLevelLists();
    const easyCodes = new Set([...levelLists.get('hsk1'), ...levelLists.get('hsk2')]);
    const codes = levelLists.get('hsk1');
    const easyCount = codes.filter((code) =>
      [...listWordTexts(code)[0]].every((other) => easyCodes.has(other)),
    ).length;

    expect(easyCount / codes.length).toBeGreaterThan(0.9);
  });

  it('has no proper name that is neither taught nor in the dictation table', () => {
    expect(exampleWords.filter(({ text }) => ['李白', '纽约', '伦敦'].includes(text))).toEqual([]);
  });

  it('includes a word for each reading of a polyphone', () => {
    const syllables = dictionary.get('的').words.map((word) => word.pinyin[word.text.indexOf('的')]);

    expect(new Set(syllables)).toEqual(new Set(['de', 'dì', 'dí', 'dī']));
  });

  it('spells the words of a traditional character in traditional characters', () => {
    expect(listWordTexts('國')).toContain('國家');
  });

  it.each([...'屌妓娼淫嫖婊尸'])('gives %s no example word', (code) => {
    expect(listWordTexts(code)).toEqual([]);
  });
});

describe('every shown word', () => {
  it('has one syllable for each character', () => {
    expect(shownWords.filter((word) => word.pinyin.length !== [...word.text].length)).toEqual([]);
  });

  it.each([
    ['妈妈', 'mā ma'],
    ['东西', 'dōng xi'],
    ['哪儿', 'nǎ r'],
    ['女儿', 'nǚ ér'],
    ['银行', 'yín háng'],
    ['一起', 'yī qǐ'],
  ])('spells %s as %s', (text, expectedPinyin) => {
    expect(shownPinyin.get(text)).toBe(expectedPinyin);
  });

  it.each([
    ['vulgar', '他妈的 狗日 傻逼 鸟人 屌丝 混蛋 放屁'],
    ['sexual', '鸡巴 做爱 色情 性交 强奸 妓女 乳房 阴道 艳遇'],
    ['violent', '杀人 自杀 尸体 枪毙 斩首 虐待 流氓罪'],
    ['drug and gambling', '毒品 吸毒 鸦片 大麻 赌博 酗酒'],
    ['slang and slur', '牛逼 吐槽 鬼子 瘸子'],
    ['disease, death and war', '艾滋病 血丝 死得其所 遗体 扫荡 撕票'],
    ['adult-life', '信用卡 炒股 泡吧 比基尼'],
  ])('is none of the %s words', (_, texts) => {
    expect(texts.split(' ').filter((text) => shownPinyin.has(text))).toEqual([]);
  });

  it('may be an everyday word that has a slang sense or a blocked character', () => {
    const everydayWords = ['小鸟', '小姐', '同志', '操场', '病毒', '杀菌', '油菜'];

    expect(everydayWords.filter((text) => !shownPinyin.has(text))).toEqual([]);
  });
});

describe('frequency order', () => {
  it('lists over 30,000 distinct words, commonest first', () => {
    const texts = wordList.map((word) => word.text);

    expect(new Set(texts).size).toBe(texts.length);
    expect(texts.length).toBeGreaterThan(30_000);
    expect(texts.slice(0, 20)).toContain('我们');
    expect(texts.indexOf('火车')).toBeLessThan(texts.indexOf('火柴'));
  });

  it("does not count the corpus's mojibake as occurrences of rare characters", () => {
    expect(dictionary.get('鈥').frequency).toBeLessThan(dictionary.get('伙').frequency / 100);
  });
});
