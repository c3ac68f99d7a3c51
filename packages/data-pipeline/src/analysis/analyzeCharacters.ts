import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { CharacterAnalysis } from '@inkgrid/core';
import cnchar from 'cnchar';
import radicalPlugin from 'cnchar-radical';
import { readIdsTable } from '../decomposition';
import { readStrokeOrder } from '../reference/strokeOrder';
import { readTableRows } from '../sourceGlyphs/tableFile';
import { CharacterAnalyzer } from './characterAnalyzer';
import { readComponentForms } from './componentForms';
import { readMainForms } from './radicalTable';
import { parseStrokeRanges } from './strokeRanges';
import type { AnalysisSources } from './treeBuilder';

const FIRST_BASIC_CODE_POINT = 0x4e00;
const LAST_BASIC_CODE_POINT = 0x9fa5;
/** cnchar-radical files these under a piece of their phonetic part. */
const DICTIONARY_ERRORS = '珲笕箦簪';

function getDictionaryForm(character: string): string {
  return DICTIONARY_ERRORS.includes(character) ? '' : cnchar.radical(character)[0].radical;
}

function readSources(referenceDirectory: string): AnalysisSources {
  const readText = (file: string): string => readFileSync(path.join(referenceDirectory, file), 'utf8');
  const lists = JSON.parse(readText('curriculum/characters.json')) as Record<string, Iterable<string>>;
  const corrections = readTableRows('analysis/splitCorrections.tsv');
  return {
    idsTable: new Map([
      ...readIdsTable(referenceDirectory),
      ...corrections.map(([component, ids]): [string, string[]] => [component, [ids]]),
    ]),
    firstOperandIndices: new Map(
      corrections.flatMap(([component, , ranges]) =>
        ranges ? [[component, parseStrokeRanges(ranges)]] : [],
      ),
    ),
    sequences: readStrokeOrder(referenceDirectory),
    mainForms: readMainForms(),
    componentForms: readComponentForms(),
    singleCharacters: new Set([
      ...readText('decomposition/single-component-characters.txt').trim(),
      ...readTableRows('analysis/singleCharacters.tsv').flatMap(([characters]) => [...characters]),
    ]),
    standardCharacters: new Set([...lists.standardLevel1, ...lists.standardLevel2, ...lists.standardLevel3]),
  };
}

/** Analyses U+4E00–U+9FA5 and the rest of 通用规范汉字表, in code point order. */
export function analyzeCharacters(referenceDirectory: string): Map<string, CharacterAnalysis> {
  cnchar.use(radicalPlugin);
  const sources = readSources(referenceDirectory);
  const analyzer = new CharacterAnalyzer(sources);
  const basicCharacters = Array.from(
    { length: LAST_BASIC_CODE_POINT - FIRST_BASIC_CODE_POINT + 1 },
    (_, index) => String.fromCodePoint(FIRST_BASIC_CODE_POINT + index),
  );
  return new Map(
    [...new Set([...basicCharacters, ...sources.standardCharacters])]
      .sort((first, second) => Number(first.codePointAt(0)) - Number(second.codePointAt(0)))
      .map((character) => [character, analyzer.analyzeCharacter(character, getDictionaryForm(character))]),
  );
}
