import type { Character } from '@inkgrid/core';
import { loadCharacterAnalyses, loadRadicals } from '../analysis';
import { loadLevelLists, loadVolumes } from '../curriculum';
import {
  getWordFrequency,
  loadCountedWords,
  loadDictionary,
  loadEnglishAnswers,
  loadEnglishSynonyms,
  loadPhrases,
} from '../dictionary';
import { loadGlyphs } from '../glyphs/loadGlyphs';
import type { AssetSources } from './assetSources';
import { compareCodePoints, groupValues } from '../collections';
import { loadLicenseTexts } from './licenses';

function loadCharacters(levelLists: AssetSources['levelLists']): Character[] {
  const analyses = loadCharacterAnalyses();
  const dictionary = loadDictionary(analyses.keys());
  const glyphs = loadGlyphs();
  const levelsByCode = groupValues(
    [...levelLists].flatMap(([levelId, codes]) => codes.map((code) => [code, levelId] as const)),
  );
  const getFrequency = ({ code }: Character): number => dictionary.get(code)!.frequency;

  return [...analyses]
    .map(([code, analysis]): Character => {
      const { pinyin, meaning, words } = dictionary.get(code)!;
      const levels = levelsByCode.get(code) ?? [];
      return { code, pinyin, ...analysis, meaning, words, levels, glyph: glyphs.get(code) ?? null };
    })
    .sort(
      (first, second) =>
        getFrequency(second) - getFrequency(first) ||
        first.totalStrokes - second.totalStrokes ||
        compareCodePoints(first.code, second.code),
    );
}

export function loadAssetSources(): AssetSources {
  const levelLists = loadLevelLists();
  const characters = loadCharacters(levelLists);
  return {
    characters,
    words: loadCountedWords(characters),
    phrases: loadPhrases(),
    getWordFrequency,
    englishAnswers: loadEnglishAnswers(),
    englishSynonyms: loadEnglishSynonyms(),
    radicals: loadRadicals(),
    volumes: loadVolumes(),
    levelLists,
    licenseTexts: loadLicenseTexts(),
  };
}
