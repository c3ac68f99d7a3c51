import { loadSheetCharacters, loadSheetWords } from '@inkgrid/core';
import { describe, expect, it } from 'vitest';
import { library } from './testing/layOutSheet';

describe('loadSheetWords', () => {
  it('takes each reading from the surrounding word unless it is overridden', async () => {
    expect(await loadSheetWords('银行，长大', [null, null, 'cháng'], library)).toEqual([
      { text: '银行', pinyin: ['yín', 'háng'] },
      { text: '长大', pinyin: ['cháng', 'dà'] },
    ]);
  });
});

describe('loadSheetCharacters', () => {
  it('offers the changed tones of 一', async () => {
    const [character] = await loadSheetCharacters('一个', [], library);

    expect(character.readingChoices).toEqual(['yī', 'yí', 'yì']);
  });

  it('marks a character outside the character set as having no stroke data', async () => {
    expect(await loadSheetCharacters('\u{2A6D6}', [], library)).toEqual([
      { code: '\u{2A6D6}', reading: '', readingChoices: [], hasStrokeData: false },
    ]);
  });
});
