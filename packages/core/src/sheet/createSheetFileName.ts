/** At 4 bytes a code point, the name stays below the 255-byte limit of phone file systems. */
const MAX_BASE_NAME_LENGTH = 50;
const DEFAULT_BASE_NAME = 'Inkgrid';

/** Keeps only the letters and digits of `title`, so that the name is safe in a path and in a URI. */
export function createSheetFileName(title: string): string {
  const words = title.normalize('NFKC').match(/[\p{L}\p{N}]+/gu) ?? [DEFAULT_BASE_NAME];
  return `${Array.from(words.join('-')).slice(0, MAX_BASE_NAME_LENGTH).join('')}.pdf`;
}
