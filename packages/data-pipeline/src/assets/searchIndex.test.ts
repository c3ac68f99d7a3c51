import { MAX_QUERY_LENGTH, parseReading, QueryTooLongError } from '@inkgrid/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { openBuiltLibrary } from './builtAssets';

const library = openBuiltLibrary();
const index = await library.loadSearchIndex();
const allCodes = await library.loadCharacterCodes();
const characters = [];
for (const code of allCodes) characters.push({ ...(await library.loadCharacter(code)), glyph: null });

const joinCodes = (results) => results.map(({ code }) => code).join('');
const search = (query) => joinCodes(index.searchText(query));
const searchFirst = (query, count) => joinCodes(index.searchText(query).slice(0, count));

describe('search by pinyin', () => {
  it('lists the commonest characters first, with their reading and stroke count', () => {
    expect(index.searchText('huo').slice(0, 5)).toContainEqual({
      code: '火',
      reading: 'huǒ',
      totalStrokes: 4,
    });
  });

  it.each([
    ['huo', ['HUO', 'ｈｕｏ', ' huo\n', 'huo\u200B', '“huo”']],
    ['huo3', ['huǒ', 'huo\u030C', 'HUǑ', 'ｈｕｏ３', 'huo 3', 'huŏ']],
    ['lv', ['lü', 'lu:', 'lu\u0308', 'LÜ', 'ｌｕ：']],
    ['lv4', ['lǜ', 'lu:4', 'lu\u0308\u0300', 'lü4']],
    ['lve', ['lue', 'lüe', 'lu:e']],
    ['nve4', ['nue4', 'nüè', 'nuè']],
    ['ju3', ['jv3', 'jǚ']],
    ['gang1', ['ɡɑ\u0304nɡ']],
    ['ma5', ['ma0']],
  ])('gives the results of %s for %j', (cleanQuery, queries) => {
    expect(search(cleanQuery)).not.toBe('');
    for (const query of queries) expect(search(query), query).toBe(search(cleanQuery));
  });

  it('ranks a given tone first and keeps the other tones', () => {
    const results = index.searchText('huo3');
    const tones = results.map(({ reading }) => parseReading(reading).tone);

    expect(results[0].code).toBe('火');
    expect(tones.lastIndexOf(3)).toBeLessThan(tones.findIndex((tone) => tone !== 3));
    expect(joinCodes(results)).toContain('或');
  });

  it('finds every character under each of its readings, and shows that reading', () => {
    const readings = new Set(characters.flatMap(({ pinyin }) => pinyin));
    const foundPairs = new Set(
      [...readings]
        .map(parseReading)
        .flatMap(({ spelling, tone }) =>
          index.searchText(spelling + tone).map(({ code, reading }) => code + reading),
        ),
    );
    const expectedPairs = characters.flatMap(({ code, pinyin }) => pinyin.map((reading) => code + reading));

    expect(expectedPairs.filter((pair) => !foundPairs.has(pair))).toEqual([]);
  });

  it('ranks a rare reading of a common character by its own use', () => {
    expect(searchFirst('shui', 1)).toBe('水');
    expect(searchFirst('hang', 1)).toBe('行');
  });

  it('keeps u and ü apart', () => {
    expect(search('nv3')).not.toContain('努');
    expect(search('nu3')).not.toContain('女');
  });

  it('completes a partly typed syllable', () => {
    expect(searchFirst('zh', 3)).toContain('中');
  });

  it('lists exact matches before completions', () => {
    const spellings = index.searchText('hu').map(({ reading }) => parseReading(reading).spelling);

    expect(spellings.lastIndexOf('hu')).toBeLessThan(spellings.indexOf('hui'));
    expect(spellings[0]).toBe('hu');
  });
});

describe('search by the pinyin of a word', () => {
  it.each(['huoche', 'huo che', 'huo3che1', 'huǒchē', 'Huo-Che', 'huo\u2006che'])(
    'finds 火车 by %s',
    (query) => {
      expect(searchFirst(query, 2)).toBe('火车');
    },
  );

  it('ranks homophones by the given tones', () => {
    expect(searchFirst('huo4che1', 2)).toBe('货车');
  });

  it.each(["xi'an", 'xi’an', 'xi an', 'xi1an1', 'xīān'])('reads %s as two syllables', (query) => {
    expect(searchFirst(query, 2)).toBe('西安');
    expect(search(query)).not.toContain('先');
  });

  it.each(['wo ai ni', 'woaini', 'wǒ ài nǐ'])('splits the phrase %s', (query) => {
    expect(search(query)).toBe('我爱你');
  });

  it.each(['zhuangjia', 'huo che zhan', 'wo ai ni', 'water'])(
    'has results at each keystroke of %s',
    (query) => {
      const prefixes = Array.from(query, (_, lastIndex) => query.slice(0, lastIndex + 1));

      expect(prefixes.filter((prefix) => search(prefix) === '')).toEqual([]);
    },
  );
});

describe('search by English', () => {
  it.each([
    ['fire', '火'],
    [' Fire! ', '火'],
    ['to eat', '吃'],
    ['dogs', '狗'],
    ['red', '红'],
    ['hello', '你'],
    ['thank you', '谢'],
    ['cats', '猫'],
    ['trees', '树'],
    ['colour', '色'],
    ['grey', '灰'],
    ['neighbour', '邻'],
    ['mum', '妈'],
  ])('ranks first for "%s" the character %s', (query, expectedCode) => {
    expect(searchFirst(query, 1)).toBe(expectedCode);
  });

  it.each(['fire', 'water', 'horses', 'mountai'])(
    'lists rare characters after common ones for "%s"',
    (query) => {
      // A polyphone's further reading has a rank of its own.
      const ranks = index.searchText(query).flatMap(({ code, reading }) => {
        const rank = allCodes.indexOf(code);
        return characters[rank].pinyin[0] === reading ? [rank] : [];
      });

      const firstRareIndex = ranks.findIndex((rank) => rank >= 8000);

      expect(firstRareIndex).toBeGreaterThan(0);
      expect(Math.min(...ranks.slice(firstRareIndex))).toBeGreaterThan(6000);
    },
  );

  it('lists the pinyin and then the English matches of a query that is both', () => {
    expect(search('sun')).toMatch(/^孙.*日/u);
  });

  it.each([
    ['you', '你'],
    ['he', '他'],
    ['she', '她'],
    ['long', '长'],
    ['sun', '日'],
    ['man', '男'],
  ])('lists for "%s" the character %s directly after the first pinyin matches', (query, expectedCode) => {
    const results = index.searchText(query);
    const leadingSpellings = results.slice(0, 3).map(({ reading }) => parseReading(reading).spelling);

    expect(leadingSpellings).toEqual([query, query, query]);
    expect(joinCodes(results.slice(3, 5))).toContain(expectedCode);
  });

  it.each(['chi', 'wan', 'tang'])('lists only pinyin matches for the syllable %s', (query) => {
    const spellings = index.searchText(query).map(({ reading }) => parseReading(reading).spelling);

    expect(spellings.filter((spelling) => !spelling.startsWith(query))).toEqual([]);
  });

  it('finds the name of a country', () => {
    expect(searchFirst('China', 2)).toBe('中国');
  });

  it.each([
    ['favourite', 'favorite'],
    ['lorry', 'truck'],
    ['metres', 'meters'],
  ])('gives the British "%s" the results of "%s"', (britishWord, americanWord) => {
    expect(search(britishWord)).not.toBe('');
    expect(search(britishWord)).toBe(search(americanWord));
  });

  it.each(['word', 'woman', 'who'])('lists no character unfit for children under "%s"', (query) => {
    expect(search(query)).not.toMatch(/[妓娼婊]/u);
  });

  it('does not read toned pinyin as English', () => {
    expect(search('sūn')).not.toContain('日');
  });
});

describe('search by character', () => {
  it('lists each character of a sentence once, in order', () => {
    expect(search('好好学习，天天向上! ok')).toBe('好学习天向上');
  });

  it('finds a character outside the basic plane', () => {
    expect(search('火𬉼𠳐')).toBe('火𬉼𠳐');
  });

  it('finds compatibility ideographs and radical code points', () => {
    expect(search('\uF9F4\u2F55\u2EE2')).toBe('林火马');
  });

  it('finds every character of the set, with its commonest reading', () => {
    const isFound = ({ code, pinyin }) => index.searchText(code)[0]?.reading === (pinyin[0] ?? '');

    expect(characters.filter((character) => !isFound(character))).toEqual([]);
  });
});

describe('any query', () => {
  it.each(['', '  ', 'zzz', '3', '😀', '.*', '\u{2A6D6}'])('finds nothing for %j', (query) => {
    expect(search(query)).toBe('');
  });

  it('lists no character twice', () => {
    const createQuery = (unit) => fc.string({ unit, maxLength: 12 });
    const pinyinPart = fc.constantFrom(..."a n g zh u ü v : ' 3 0 ǒ huo xi 火 er".split(' '), ' ');

    fc.assert(
      fc.property(fc.oneof(createQuery(pinyinPart), createQuery('binary')), (query) => {
        const codes = index.searchText(query).map(({ code }) => code);
        expect(new Set(codes).size).toBe(codes.length);
      }),
      { numRuns: 1000, seed: 1 },
    );
  });

  it('is accepted up to the limit, counted in characters', () => {
    expect(search(`火${'😀'.repeat(MAX_QUERY_LENGTH - 1)}`)).toBe('火');
  });

  it.each([MAX_QUERY_LENGTH + 1, 1_000_000])('is refused at %i characters', (length) => {
    expect(() => index.searchText('火'.repeat(length))).toThrow(QueryTooLongError);
  });
});

describe('search by stroke count', () => {
  it('lists the characters of each count, commonest first', () => {
    for (const count of index.listStrokeCounts()) {
      const expectedCharacters = characters.filter(({ totalStrokes }) => totalStrokes === count);
      expect(joinCodes(index.searchStrokeCount(count))).toBe(joinCodes(expectedCharacters));
    }
  });

  it('offers the counts that have results, in ascending order', () => {
    const expectedCounts = [...new Set(characters.map(({ totalStrokes }) => totalStrokes))];

    expect(index.listStrokeCounts()).toEqual(expectedCounts.sort((first, second) => first - second));
  });

  it.each([0, 99, 1.5, NaN])('finds nothing for %d', (count) => {
    expect(index.searchStrokeCount(count)).toEqual([]);
  });
});

describe('search by radical', () => {
  it('lists a radical with its attached forms', () => {
    expect(index.listRadicals()).toContainEqual({
      radical: '水',
      forms: expect.arrayContaining(['氵']),
      strokeCount: 4,
    });
  });

  it('finds 思 under both 田 and 心', () => {
    expect(joinCodes(index.searchRadical('田', 4))).toContain('思');
    expect(joinCodes(index.searchRadical('心', 5))).toContain('思');
  });

  it('narrows by residual count', () => {
    expect(joinCodes(index.searchRadical('水', 5))).toContain('河');
    expect(joinCodes(index.searchRadical('水', 5))).not.toContain('江');
    expect(joinCodes(index.searchRadical('水', null))).toMatch(/江.*河|河.*江/u);
  });

  it('finds every character through the picker, under its standard and its dictionary radical', () => {
    const foundKeys = index
      .listRadicals()
      .filter(({ attachedForm }) => !attachedForm)
      .flatMap(({ radical }) =>
        index
          .listResidualCounts(radical)
          .flatMap((count) => index.searchRadical(radical, count).map(({ code }) => code + radical + count)),
      );
    const expectedKeys = characters.flatMap((character) =>
      [character, character.dictionaryRadical]
        .filter(Boolean)
        .map(({ radical, radicalStrokes }) => character.code + radical + radicalStrokes),
    );

    expect(foundKeys.sort().join()).toBe(expectedKeys.sort().join());
  });

  it('offers no counts and no results for an unknown radical', () => {
    expect(index.listResidualCounts('a')).toEqual([]);
    expect(index.searchRadical('a', null)).toEqual([]);
  });
});
