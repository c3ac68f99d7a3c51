import { beforeAll, describe, expect, it } from 'vitest';
import { openBuiltLibrary } from './builtAssets';
import { generateExportLines } from './exportRecords';

async function exportCharacter(character, recordCount = 1) {
  const library = {
    loadCharacterCodes: async () => Array(recordCount).fill(character.code),
    loadCharacter: async () => character,
  };
  const lines = [];
  for await (const line of generateExportLines(library)) lines.push(line);
  return lines;
}

describe('generateExportLines', () => {
  let character;

  beforeAll(async () => {
    character = await openBuiltLibrary().loadCharacter('火');
  });

  it('writes a character as one JSON line with the documented fields', async () => {
    const lines = await exportCharacter(character);

    expect(lines).toEqual([expect.stringMatching(/^[^\n]+\n$/)]);
    expect(JSON.parse(lines[0])).toEqual({
      notice: expect.any(String),
      code: '火',
      pinyin: ['huǒ'],
      radical: '火',
      radicalStrokes: 0,
      totalStrokes: 4,
      structure: 'single',
      meaning: character.meaning,
      words: expect.arrayContaining(['火车']),
      levels: character.levels,
      origin: 'font',
      strokes: character.glyph.strokes.map(({ kind, median }) => ({
        kind,
        median,
        outlinePath: expect.any(String),
      })),
    });
  });

  it('states the changes to the glyphs in the first record only', async () => {
    const [firstRecord, secondRecord] = (await exportCharacter(character, 2)).map((line) => JSON.parse(line));

    expect(firstRecord.notice).toMatch(/Arphic Public License.*composed.*2027/);
    expect(secondRecord).not.toHaveProperty('notice');
  });

  it('writes absolute outlines, with y down', async () => {
    const [line] = await exportCharacter(character);

    expect(JSON.parse(line).strokes[0].outlinePath).toMatch(/^M 226 417 Q 254 457 285 507 .* Z$/);
  });

  it('writes no strokes for a character without stroke data', async () => {
    const [line] = await exportCharacter({ ...character, glyph: null });

    expect(JSON.parse(line)).toMatchObject({ origin: null, strokes: [] });
  });
});
