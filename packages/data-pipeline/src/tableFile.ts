import { readFileSync, writeFileSync } from 'node:fs';

type TableRow = readonly string[];

function getTableUrl(fileName: string): URL {
  return new URL(`../tables/${fileName}`, import.meta.url);
}

/** Reads the rows of a tab-separated file in `tables/`, skipping `#` comment lines. */
export function readTableRows(fileName: string): TableRow[] {
  return readFileSync(getTableUrl(fileName), 'utf8')
    .split(/\r?\n/)
    .filter((line) => line !== '' && !line.startsWith('#'))
    .map((line) => line.split('\t'));
}

/** Every character in the first column of a table. */
export function readTableCharacters(fileName: string): Set<string> {
  return new Set(readTableRows(fileName).flatMap(([characters]) => [...characters]));
}

export function writeTableRows(fileName: string, comment: string, rows: readonly TableRow[]): void {
  const lines = [`# ${comment}`, ...rows.map((row) => row.join('\t'))];
  writeFileSync(getTableUrl(fileName), `${lines.join('\n')}\n`);
}

/** The space-separated entries of a cell. A row's trailing empty cells are undefined. */
export function splitCell(cell = ''): string[] {
  return cell.split(' ').filter((entry) => entry !== '');
}
