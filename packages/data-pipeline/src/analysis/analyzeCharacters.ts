import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { CharacterAnalysis } from '@inkgrid/core';
import cnchar from 'cnchar';
import radicalPlugin from 'cnchar-radical';
import { compareCodePoints } from '../collections';
import { readIdsTable } from '../decomposition';
import { readStandardCharacters } from '../reference/standardCharacters';
import { readStrokeOrder } from '../reference/strokeOrder';
import { readTableCharacters, readTableRows } from '../tableFile';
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
  const singleCharactersFile = path.join(
    referenceDirectory,
    'decomposition',
    'single-component-characters.txt',
  );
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
      ...readFileSync(singleCharactersFile, 'utf8').trim(),
      ...readTableCharacters('analysis/singleCharacters.tsv'),
    ]),
    standardCharacters: new Set(readStandardCharacters(referenceDirectory)),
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
      .sort(compareCodePoints)
      .map((character) => [character, analyzer.analyzeCharacter(character, getDictionaryForm(character))]),
  );
}
