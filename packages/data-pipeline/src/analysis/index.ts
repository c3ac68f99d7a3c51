import type { CharacterAnalysis, Radical, Structure } from '@inkgrid/core';
import cnchar from 'cnchar';
import radicalPlugin from 'cnchar-radical';
import { loadSourceGlyphs } from '../sourceGlyphs';

cnchar.use(radicalPlugin);

const STRUCTURES: Record<string, Structure> = {
  独体结构: 'single',
  左右结构: 'left-right',
  左中右结构: 'left-right',
  上下结构: 'top-bottom',
  上中下结构: 'top-bottom',
  半包围结构: 'enclosing',
  全包围结构: 'enclosing',
};
const MAIN_FORMS: Record<string, string> = { 氵: '水', 亻: '人', 扌: '手', 忄: '心', 灬: '火', 讠: '言' };

function analyzeCharacter(code: string, totalStrokes: number): CharacterAnalysis {
  const [{ radical, radicalCount, struct }] = cnchar.radical(code);
  const radicalForm = radical || '一';
  return {
    radical: MAIN_FORMS[radicalForm] ?? radicalForm,
    radicalForm,
    dictionaryRadical: null,
    radicalStrokes: Math.max(totalStrokes - (radicalCount || 1), 0),
    radicalStrokeIndices: [],
    totalStrokes,
    structure: STRUCTURES[struct] ?? 'other',
    components: [],
  };
}

export function loadCharacterAnalyses(): Map<string, CharacterAnalysis> {
  const glyphs = loadSourceGlyphs();
  const basicCodes = Array.from({ length: 0x9fa6 - 0x4e00 }, (_, index) =>
    String.fromCodePoint(0x4e00 + index),
  );
  return new Map(
    [...new Set([...basicCodes, ...glyphs.keys()])].map((code) => [
      code,
      analyzeCharacter(code, glyphs.get(code)?.length ?? (Number(cnchar.stroke(code)) || 30)),
    ]),
  );
}

export function loadRadicals(): Radical[] {
  return [...new Set([...loadCharacterAnalyses().values()].map(({ radical }) => radical))]
    .map((radical) => ({
      radical,
      forms: Object.keys(MAIN_FORMS).filter((form) => MAIN_FORMS[form] === radical),
      strokeCount: Number(cnchar.stroke(radical)) || 1,
    }))
    .sort((first, second) => first.strokeCount - second.strokeCount);
}
