import { describe, expect, it } from 'vitest';
import { loadCharacterAnalyses, loadRadicals } from '.';

const analyses = loadCharacterAnalyses();
const radicals = loadRadicals();
const SYSTEM_FONT_PATTERN = /^[\u3400-\u9fbb⺮⺌⺈⻊]$/u;

function getAnalysis(character: string) {
  const analysis = analyses.get(character);
  if (!analysis) throw new Error(`character ${character} has no analysis`);
  return analysis;
}

function listViolations(isValid: (analysis: ReturnType<typeof getAnalysis>) => boolean) {
  return [...analyses].filter(([, analysis]) => !isValid(analysis)).map(([character]) => character);
}

describe('the radicals of the published examples', () => {
  const examples = {
    'the left, top or outer part': '衫衤 彬木 好女 巢巛 出屮 哀亠 国囗 句勹',
    'the right, bottom or inner part': '颖页 荆刂 弯弓 总心 赢月 蠢虫 载车 岛山',
    'the largest nested radical': '章音 靡麻 高高',
    'the first stroke': '奉一 我丿 电丨',
  };
  const cases = Object.entries(examples).flatMap(([rule, pairs]) =>
    pairs.split(' ').map((pair) => [...pair, rule]),
  );

  it.each(cases)('gives %s the radical %s, %s', (character, form) => {
    expect(getAnalysis(character).radicalForm).toBe(form);
  });
});

describe('loadCharacterAnalyses', () => {
  it('covers U+4E00–U+9FA5 and the 276 standard characters outside that range', () => {
    const basicCount = [...analyses.keys()].filter((character) => /[\u4e00-\u9fa5]/u.test(character)).length;

    expect([basicCount, analyses.size - basicCount]).toEqual([20902, 276]);
  });

  it('gives an attached form its main form and its own stroke count', () => {
    expect(getAnalysis('河')).toMatchObject({
      radical: '水',
      radicalForm: '氵',
      radicalStrokes: 5,
      totalStrokes: 8,
    });
  });

  it('files 阝 under 阜 on the left and under 邑 on the right', () => {
    expect([getAnalysis('阳').radical, getAnalysis('都').radical]).toEqual(['阜', '邑']);
  });

  it.each([
    ['国', [0, 1, 7]],
    ['区', [0, 3]],
    ['这', [4, 5, 6]],
    ['载', [2, 3, 4, 5]],
    ['赢', [6, 7, 8, 9]],
    ['式', [0, 4, 5]],
  ])('locates the radical of %s at stroke indices %j', (character, strokeIndices) => {
    expect(getAnalysis(character).radicalStrokeIndices).toEqual(strokeIndices);
  });

  it('gives the dictionary radical only where it differs', () => {
    expect(getAnalysis('思')).toMatchObject({
      radical: '田',
      dictionaryRadical: { radical: '心', radicalStrokes: 5 },
    });
    expect(getAnalysis('河').dictionaryRadical).toBeNull();
  });

  it.each([
    ['木', 'single', ''],
    ['我', 'single', ''],
    ['明', 'left-right', '日月'],
    ['街', 'left-right', '彳圭亍'],
    ['想', 'top-bottom', '相心'],
    ['劳', 'top-bottom', '艹冖力'],
    ['这', 'enclosing', '文辶'],
    ['巫', 'other', '工从'],
  ])('describes %s as %s with the components "%s"', (character, structure, codes) => {
    const analysis = getAnalysis(character);

    expect([analysis.structure, analysis.components.map(({ code }) => code).join('')]).toEqual([
      structure,
      codes,
    ]);
  });

  it('divides the strokes of every compound among two or three components', () => {
    const violations = listViolations(({ structure, components, totalStrokes }) => {
      if (structure === 'single') return components.length === 0;
      const indices = components.flatMap(({ strokeIndices }) => strokeIndices).sort((a, b) => a - b);
      const isPartition = indices.length === totalStrokes && indices.every((value, index) => value === index);
      return isPartition && [2, 3].includes(components.length);
    });

    expect(violations).toEqual([]);
  });

  it('uses only the radicals of the picker', () => {
    const mainForms = new Set(radicals.map(({ radical }) => radical));

    const violations = listViolations(
      ({ radical, dictionaryRadical }) =>
        mainForms.has(radical) && mainForms.has(dictionaryRadical?.radical ?? radical),
    );

    expect(violations).toEqual([]);
  });

  it('names radical forms and components only with code points that system fonts have', () => {
    const violations = listViolations(({ radicalForm, components }) =>
      [radicalForm, ...components.flatMap(({ code }) => code ?? [])].every((code) =>
        SYSTEM_FONT_PATTERN.test(code),
      ),
    );

    expect(violations).toEqual([]);
  });
});

describe('loadRadicals', () => {
  it('lists the 201 radicals, each with characters', () => {
    const mainForms = radicals.filter(({ attachedForm }) => !attachedForm).map(({ radical }) => radical);

    expect(mainForms).toHaveLength(201);
    expect(new Set(mainForms)).toEqual(new Set([...analyses.values()].map(({ radical }) => radical)));
  });

  it('lists 水 under four strokes and 氵 under three', () => {
    const entries = radicals.filter(({ radical }) => radical === '水');

    expect(entries).toContainEqual({ radical: '水', forms: ['氵', '氺'], strokeCount: 4 });
    expect(entries).toContainEqual({
      radical: '水',
      forms: ['氵', '氺'],
      strokeCount: 3,
      attachedForm: '氵',
    });
  });

  it('sorts the entries by stroke count', () => {
    const strokeCounts = radicals.map(({ strokeCount }) => strokeCount);

    expect(strokeCounts).toEqual(strokeCounts.toSorted((a, b) => a - b));
  });

  it('gives each entry the stroke count of the form that it shows', () => {
    const mismatches = radicals.filter(({ radical, attachedForm, strokeCount }) => {
      const analysis = analyses.get(attachedForm ?? radical);
      return analysis && analysis.totalStrokes !== strokeCount;
    });

    expect(mismatches).toEqual([]);
  });

  it('shows at most three forms of a radical, all of them in system fonts', () => {
    const violations = radicals.filter(
      ({ forms }) => forms.length > 3 || !forms.every((form) => SYSTEM_FONT_PATTERN.test(form)),
    );

    expect(violations).toEqual([]);
  });
});
