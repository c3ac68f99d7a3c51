import { LEVEL_IDS } from '@inkgrid/core';
import { describe, expect, it } from 'vitest';

import { getGb2312Characters, loadDictionary } from '../dictionary';
import { loadGlyphs } from '../glyphs/loadGlyphs';
import { readTableRows } from '../tableFile';
import { loadLevelLists, loadVolumes } from '.';
import { formatWord, parseWord } from './wordCells';

const volumes = loadVolumes();
const levelLists = loadLevelLists();
const lessons = volumes.flatMap((volume) => volume.lessons);
const items = lessons.flatMap((lesson) => [...lesson.writing, ...lesson.recognition]);
const listedCodes = new Set([
  ...items.map((item) => item.code),
  ...lessons.flatMap((lesson) => lesson.words.flatMap((word) => [...word.text])),
  ...[...levelLists.values()].flat(),
]);

function findVolume(system, grade, term) {
  return volumes.find((volume) => volume.system === system && volume.grade === grade && volume.term === term);
}

function findItem(grade, term, title, code) {
  const lesson = findVolume('6-3', grade, term).lessons.find((candidate) => candidate.title === title);
  return [...lesson.writing, ...lesson.recognition].find((item) => item.code === code);
}

describe('loadVolumes', () => {
  it('has 12 volumes of 6-3 and 10 of 5-4', () => {
    const listVolumes = (system) =>
      volumes.filter((volume) => volume.system === system).map(({ grade, term }) => `${grade}-${term}`);

    expect(listVolumes('6-3').join(' ')).toBe('1-1 1-2 2-1 2-2 3-1 3-2 4-1 4-2 5-1 5-2 6-1 6-2');
    expect(listVolumes('5-4').join(' ')).toBe('1-1 1-2 2-1 2-2 3-1 3-2 4-1 4-2 5-1 5-2');
  });

  it.each([
    [1, 1, 100, 284, 0],
    [1, 2, 200, 419, 0],
    [2, 1, 250, 482, 236],
    [2, 2, 250, 465, 240],
    [3, 1, 250, 277, 250],
    [3, 2, 250, 275, 271],
    [4, 1, 250, 265, 220],
    [4, 2, 250, 269, 213],
    [5, 1, 220, 209, 213],
    [5, 2, 180, 212, 142],
    [6, 1, 180, 0, 215],
    [6, 2, 120, 0, 162],
  ])(
    'grade %i term %i totals %i writing, %i recognition and %i word items',
    (grade, term, ...expectedTotals) => {
      const volume = findVolume('6-3', grade, term);
      const totals = ['writing', 'recognition', 'words'].map(
        (listType) => volume.lessons.flatMap((lesson) => lesson[listType]).length,
      );

      expect(totals).toEqual(expectedTotals);
    },
  );

  it('gives a 5-4 volume the 6-3 lists and names their system', () => {
    expect(findVolume('5-4', 3, 1)).toEqual({
      ...findVolume('6-3', 3, 1),
      system: '5-4',
      sourceSystem: '6-3',
    });
  });

  it('shows which three volumes precede the revision', () => {
    const olderVolumes = volumes.filter(
      ({ system, edition }) => system === '6-3' && edition.includes('修订前'),
    );

    expect(olderVolumes.map(({ grade, term }) => `${grade}-${term}`)).toEqual(['4-2', '5-2', '6-2']);
  });

  it('keeps an unnumbered lesson in order, with a null label', () => {
    expect(findVolume('6-3', 2, 2).lessons[4]).toMatchObject({ order: 5, label: null, title: '语文园地一' });
  });

  it('dictates a character in a word of its own lesson, even where the word unstresses it', () => {
    expect(findItem(2, 1, '小蝌蚪找妈妈', '孩').word.text).toBe('孩子');
    expect(findItem(3, 1, '宝葫芦的秘密（节选）', '芦').word).toEqual({ text: '葫芦', pinyin: ['hú', 'lu'] });
  });

  it('takes the dictation word from the title when the lesson has none', () => {
    expect(findItem(2, 1, '小蝌蚪找妈妈', '蝌').word.text).toBe('蝌蚪');
  });

  it("takes a dictionary word only if it has the lesson's reading", () => {
    const { reading, word } = findItem(2, 1, '小蝌蚪找妈妈', '教');

    expect(reading).toBe('jiāo');
    expect(word).toEqual({ text: '教书', pinyin: ['jiāo', 'shū'] });
  });

  it.each([
    ['艾', '艾草'],
    ['荡', '飘荡'],
    ['抄', '抄写'],
    ['淋', '淋雨'],
  ])('dictates %s in grade 2 as %s, from the dictation table', (code, expectedText) => {
    const gradeItems = [1, 2]
      .flatMap((term) => findVolume('6-3', 2, term).lessons)
      .flatMap((lesson) => lesson.recognition);

    expect(gradeItems.find((item) => item.code === code).word.text).toBe(expectedText);
  });

  it("prefers a short word to an idiom, even one in the lesson's word list", () => {
    const idioms = ['粉妆玉砌', '寸草不生', '坐井观天'];

    expect(items.filter(({ word }) => idioms.includes(word?.text))).toEqual([]);
  });

  it("never gives an item a word with another of the character's readings", () => {
    const removeToneMark = (reading) =>
      reading
        .normalize('NFD')
        .replace(/[\u0300\u0301\u0304\u030C]/g, '')
        .normalize('NFC');
    const mismatches = items.filter(({ code, reading, word }) => {
      const syllable = word?.pinyin[[...word.text].indexOf(code)];
      return word && syllable !== reading && syllable !== removeToneMark(reading);
    });

    expect(mismatches).toEqual([]);
  });

  it('gives more than 99% of items a dictation word', () => {
    expect(items.filter((item) => item.word).length / items.length).toBeGreaterThan(0.99);
  });

  it('applies every correction to its lesson', () => {
    const unappliedCorrections = readTableRows('textbooks/corrections.tsv').filter(
      ([volumeKey, order, , corrected]) => {
        const [system, gradeAndTerm] = volumeKey.split('/');
        const lesson = findVolume(system, ...gradeAndTerm.split('-').map(Number)).lessons[order - 1];
        const itemEntries = [...lesson.writing, ...lesson.recognition].map(
          (item) => item.code + item.reading,
        );
        return ![...itemEntries, ...lesson.words.map(formatWord)].includes(corrected);
      },
    );

    expect(unappliedCorrections).toEqual([]);
  });
});

describe('parseWord', () => {
  it('rejects an entry without one syllable for each character', () => {
    expect(() => parseWord('哪儿nǎr')).toThrow(
      '"哪儿nǎr" must be Han characters followed by one syllable for each',
    );
  });
});

describe('loadLevelLists', () => {
  it('has every level, with the number of distinct characters that its source lists', () => {
    expect([...levelLists.keys()]).toEqual(LEVEL_IDS);
    expect([...levelLists.values()].map((codes) => new Set(codes).size)).toEqual([
      300, 2500, 174, 173, 270, 447, 621, 978, 246, 125, 284, 441, 431, 413,
    ]);
  });

  it('orders the primary list as the textbooks teach it', () => {
    expect(levelLists.get('primary').slice(0, 6).join('')).toBe('天地人你我他');
  });
});

describe('list coverage', () => {
  it('has stroke data for every character of every list', () => {
    const glyphs = loadGlyphs();

    expect([...listedCodes].filter((code) => !glyphs.get(code)?.strokes.length)).toEqual([]);
  });

  it('has a Chinese meaning for all of GB 2312 and every character of every list', () => {
    const dictionary = loadDictionary(new Set([...getGb2312Characters(), ...listedCodes]));

    expect(getGb2312Characters().size).toBe(6763);
    expect([...dictionary].filter(([, entry]) => !entry.meaning.zh).map(([code]) => code)).toEqual([]);
  });
});
