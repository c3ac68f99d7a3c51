import { readTableRows, splitCell } from '../tableFile';

export function loadEnglishAnswers(): Map<string, string[]> {
  return new Map(
    readTableRows('dictionary/englishAnswers.tsv').map(([word, cell]) => [word, splitCell(cell)]),
  );
}

export function loadEnglishSynonyms(): string[][] {
  return readTableRows('dictionary/englishSynonyms.tsv').map(([cell]) => splitCell(cell));
}
