import { createCharacterLibrary, DamagedAssetError, LEVEL_IDS, parseOutlinePath } from '@inkgrid/core';
import { describe, expect, it, vi } from 'vitest';
import { loadLevelLists, loadVolumes } from '../curriculum';
import { loadSourceGlyphs } from '../sourceGlyphs';
import { openBuiltLibrary, readBuiltAsset } from './builtAssets';

const isShard = (assetName) => assetName.startsWith('characters');

function openObservedLibrary() {
  const readAsset = vi.fn(readBuiltAsset);
  const listReads = () => readAsset.mock.calls.map(([assetName]) => assetName);
  return { library: createCharacterLibrary(readAsset), listReads };
}

/** The first read of an asset that `isTarget` selects goes through `damage`; later reads are intact. */
function openDamagedLibrary(isTarget, damage) {
  let isDamaged = true;
  return createCharacterLibrary(async (assetName) => {
    const text = await readBuiltAsset(assetName);
    if (!isDamaged || !isTarget(assetName)) return text;
    isDamaged = false;
    return damage(text);
  });
}

describe('loadCharacter', () => {
  it('gives the dictionary fields and the strokes of 火', async () => {
    const character = await openBuiltLibrary().loadCharacter('火');

    expect(character).toMatchObject({
      code: '火',
      pinyin: ['huǒ'],
      radical: '火',
      radicalStrokes: 0,
      totalStrokes: 4,
      structure: 'single',
      levels: expect.arrayContaining(['pre']),
    });
    expect(character.glyph.strokes.map(({ kind }) => kind)).toEqual(['点', '撇', '撇', '捺']);
  });

  it('restores the outlines and medians of the source glyphs exactly', async () => {
    const library = openBuiltLibrary();
    const sample = [...loadSourceGlyphs()].filter((_, index) => index % 50 === 0);
    const getGeometry = ({ outlinePath, median }) => JSON.stringify([parseOutlinePath(outlinePath), median]);
    const characters = await Promise.all(sample.map(([code]) => library.loadCharacter(code)));
    const pairs = sample.flatMap(([, strokes], index) =>
      characters[index] ? [[characters[index].glyph.strokes, strokes]] : [],
    );

    expect(pairs.length).toBeGreaterThan(150);
    for (const [strokes, expectedStrokes] of pairs) {
      expect(strokes.map(getGeometry)).toEqual(expectedStrokes.map(getGeometry));
    }
  });

  it('finds every character of U+4E00 to U+9FA5', async () => {
    const library = openBuiltLibrary();
    const codes = await library.loadCharacterCodes();
    const loadedCodes = [];
    for (const code of codes) loadedCodes.push((await library.loadCharacter(code)).code);

    expect(loadedCodes.join('')).toBe(codes.join(''));
    expect(new Set(codes.filter((code) => /[\u4E00-\u9FA5]/.test(code))).size).toBe(20_902);
  });

  it.each(['a', '', '\u{2A6D6}', '\uD840'])('gives null for %j', async (code) => {
    expect(await openBuiltLibrary().loadCharacter(code)).toBeNull();
  });

  it('gives null for two characters that are adjacent in a shard', async () => {
    const library = openBuiltLibrary();
    const [firstCode, secondCode] = await library.loadCharacterCodes();

    expect(await library.loadCharacter(firstCode + secondCode)).toBeNull();
  });

  it('reads only the catalog and one shard for concurrent loads from that shard', async () => {
    const { library, listReads } = openObservedLibrary();

    await Promise.all(['的', '一', '是', '的'].map(library.loadCharacter));

    expect(listReads()).toEqual(['catalog', 'characters_0']);
  });
});

describe('the cache', () => {
  it('gives one object to concurrent, later and synchronous callers', async () => {
    const library = openBuiltLibrary();
    expect(library.getCachedCharacter('火')).toBeUndefined();

    const [first, second] = await Promise.all([library.loadCharacter('火'), library.loadCharacter('火')]);

    expect(second).toBe(first);
    expect(await library.loadCharacter('火')).toBe(first);
    expect(library.getCachedCharacter('火')).toBe(first);
  });

  it('evicts old characters and shards during a long scroll', async () => {
    const { library, listReads } = openObservedLibrary();
    const codes = await library.loadCharacterCodes();
    for (const code of codes.slice(0, 5000)) await library.loadCharacter(code);
    expect(library.getCachedCharacter(codes[0])).toBeUndefined();

    await library.loadCharacter(codes[0]);

    expect(listReads().filter((assetName) => assetName === 'characters_0')).toHaveLength(2);
  });
});

describe('a damaged asset', () => {
  it.each([
    ['empty', () => ''],
    ['truncated', (text) => text.slice(0, text.length / 2)],
    ['an error page', () => '<html>\n</html>'],
    ['unrelated JSON', () => '[{}\n]'],
    ['corrupt inside its records', (text) => text.replaceAll('"glyph":[', '"glyph":')],
    ['missing a field', (text) => text.replaceAll('"glyph"', '"glyps"')],
    ['another shard', () => readBuiltAsset('characters_100')],
  ])('rejects a shard that is %s, and succeeds on retry', async (_, damage) => {
    const library = openDamagedLibrary(isShard, damage);

    await expect(library.loadCharacter('火')).rejects.toThrow(/^Asset characters_\d+ is damaged/);
    expect(await library.loadCharacter('火')).toMatchObject({ code: '火' });
  });

  it('passes on a read error, and succeeds on retry', async () => {
    const library = openDamagedLibrary(isShard, () => Promise.reject(new Error('EIO')));

    await expect(library.loadCharacter('火')).rejects.toThrow('EIO');
    expect(await library.loadCharacter('火')).toMatchObject({ code: '火' });
  });

  it.each([
    ['catalog', (library) => library.loadCharacter('火')],
    ['search', (library) => library.loadSearchIndex()],
    ['readings', (library) => library.annotateText('火')],
    ['levels', (library) => library.loadLevelList('pre')],
  ])('rejects unrelated JSON in %s, and succeeds on retry', async (targetName, load) => {
    const library = openDamagedLibrary(
      (assetName) => assetName === targetName,
      () => '{}',
    );

    await expect(load(library)).rejects.toThrow(DamagedAssetError);
    await expect(load(library)).resolves.toBeTruthy();
  });
});

describe('the curriculum', () => {
  it('loads each volume as the pipeline read it', async () => {
    const library = openBuiltLibrary();
    const expectedVolumes = loadVolumes();

    expect(await Promise.all(expectedVolumes.map(library.loadVolume))).toEqual(expectedVolumes);
  });

  it.each(LEVEL_IDS)('loads level list %s in its order', async (levelId) => {
    expect(await openBuiltLibrary().loadLevelList(levelId)).toEqual(loadLevelLists().get(levelId));
  });
});
