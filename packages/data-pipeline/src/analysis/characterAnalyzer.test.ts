import { describe, expect, it } from 'vitest';
import { parseIdsTable } from '../decomposition';
import { CharacterAnalyzer } from './characterAnalyzer';

/** Character, stroke classes, then its descriptions. */
const ROWS = `
  木 1234|目 25111|田 25121|心 4544|日 2511|立 41431|十 12|虫 251214|氵 441|工 121|鸟 35451|彳 332|亍 112|土 121
  方 4153|其 12211134|𠂉 31|大 134|丶 4|三 111|人 34|乚 5|乙 5|示 11234|㸚 34343434|艹 122|冖 45|力 53
  相 123425111 ⿰木目|想 1234251114544 ⿱相心|思 251214544 ⿱田心|早 251112 ⿱日十|音 414312511 ⿱立日
  章 41431251112 ⿱立早 ⿱音十|𡗗 11134 ⿻三人|春 111342511 ⿱𡗗日|䖵 251214251214 ⿰虫虫
  蠢 111342511251214251214 ⿱春䖵|江 441121 ⿰氵工|鸿 44112135451 ⿰江鸟|行 332112 ⿰彳亍|圭 121121 ⿱土土
  街 332121121112 ⿴行圭|𭤨 415331 ⿰方𠂉|旗 41533112211134 ⿸𭤨其|太 1344 ⿵大丶|电 25115 ⿻日乚
  社 4524121 ⿰示土|爽 13434343434 ⿻大㸚|𫇦 12245 ⿱艹冖|劳 1224553 ⿱𫇦力|来 1431234`
  .trim()
  .split(/\||\n\s*/u)
  .map((row) => row.split(' '));

const analyzer = new CharacterAnalyzer({
  idsTable: parseIdsTable(
    ROWS.filter((row) => row.length > 2)
      .map(([character, , ...descriptions]) => [character, ...descriptions].join('\t'))
      .join('\n'),
  ),
  firstOperandIndices: new Map([['爽', [0, 9, 10]]]),
  sequences: new Map(ROWS.map(([character, sequence]) => [character, sequence])),
  mainForms: new Map([
    ...[...'一丨丿丶木目田心日立音十虫工鸟彳土方大人艹冖力'].map((form) => [form, form] as const),
    ['氵', '水'],
    ['礻', '示'],
  ]),
  componentForms: new Map([['示4524', '礻']]),
  singleCharacters: new Set('太电来'),
  standardCharacters: new Set('相早春江行圭其'),
});

describe('the radical', () => {
  it.each([
    ['the top part when both parts are radicals', '思', '田', [0, 1, 2, 3, 4]],
    ['the bottom part when the top part is no radical', '想', '心', [9, 10, 11, 12]],
    ['the leftmost of three columns', '鸿', '氵', [0, 1, 2]],
    ['the head of a top part that is no character', '劳', '艹', [0, 1, 2]],
    ['a corner part and never a middle part', '蠢', '虫', [9, 10, 11, 12, 13, 14]],
    ['the largest of nested radicals', '章', '音', [0, 1, 2, 3, 4, 5, 6, 7, 8]],
    ['the character itself when it is a radical', '音', '音', [0, 1, 2, 3, 4, 5, 6, 7, 8]],
    ['the radical that a single component starts with', '太', '大', [0, 1, 2]],
    ['the first stroke when a stroke crosses that radical', '电', '丨', [0]],
    ['the written form of a component', '社', '礻', [0, 1, 2, 3]],
  ])('is %s: %s', (_rule, character, radicalForm, radicalStrokeIndices) => {
    expect(analyzer.analyzeCharacter(character)).toMatchObject({ radicalForm, radicalStrokeIndices });
  });
});

describe('the components', () => {
  it('are three columns when the contents divide the outer part', () => {
    const { structure, components } = analyzer.analyzeCharacter('街');

    expect([structure, ...components.map(({ code }) => code)]).toEqual(['left-right', '彳', '圭', '亍']);
  });

  it('are two columns when the contents fill a corner of a compound', () => {
    expect(analyzer.analyzeCharacter('旗')).toMatchObject({
      structure: 'left-right',
      components: [{ code: '方', strokeIndices: [0, 1, 2, 3] }, { code: null }],
    });
  });

  it('take the corrected stroke indices of the first operand', () => {
    expect(analyzer.analyzeCharacter('爽').components[0]).toEqual({ code: '大', strokeIndices: [0, 9, 10] });
  });

  it('are empty for a single-component character that has a description', () => {
    expect(analyzer.analyzeCharacter('太')).toMatchObject({ structure: 'single', components: [] });
  });
});

describe('the dictionary radical', () => {
  it('has its own residual count', () => {
    expect(analyzer.analyzeCharacter('思', '心').dictionaryRadical).toEqual({
      radical: '心',
      radicalStrokes: 5,
    });
  });

  it('is matched by its strokes in a single-component character', () => {
    expect(analyzer.analyzeCharacter('来', '木').dictionaryRadical).toEqual({
      radical: '木',
      radicalStrokes: 3,
    });
  });

  it.each([
    ['equals the standard radical', '田'],
    ['is not in the character', '虫'],
    ['is not one of the radicals', '玄'],
  ])('is null when it %s', (_reason, form) => {
    expect(analyzer.analyzeCharacter('思', form).dictionaryRadical).toBeNull();
  });
});

it('rejects a character without a standard sequence', () => {
  expect(() => analyzer.analyzeCharacter('龘')).toThrow('character 龘 has no standard sequence');
});
