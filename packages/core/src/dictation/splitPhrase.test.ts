import { describe, expect, it } from 'vitest';
import { splitPhrase } from './splitPhrase';

const PINYIN = { 长大眼睛大: 'zhǎng dà yǎn jing dà', 睛: 'jīng' };
const library = { annotateText: async (text) => PINYIN[text].split(' ') };

describe('splitPhrase', () => {
  it('gives each distinct character its stressed reading in the phrase', async () => {
    const words = await splitPhrase({ text: '长大眼睛大', pinyinNotes: [] }, library);

    expect(words.map(({ text, pinyin }) => text + pinyin)).toEqual(['长zhǎng', '大dà', '眼yǎn', '睛jīng']);
  });
});
