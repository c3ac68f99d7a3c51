const MAX_SUMMARY_LENGTH = 40;

/** Joins `parts` for a notice, cut to a length that leaves the screen usable. */
export function summarizeParts(parts: readonly string[]): string {
  const characters = Array.from(parts.join(' '));
  const ellipsis = characters.length > MAX_SUMMARY_LENGTH ? '…' : '';
  return characters.slice(0, MAX_SUMMARY_LENGTH).join('') + ellipsis;
}
