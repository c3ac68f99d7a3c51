/** A line this long was wrapped by its author; a shorter one, such as a heading, ends on purpose. */
const WRAPPED_LINE_END = /^(.{60,80})\n(?=[^\s-])/gm;

/** Splits a plain-text licence at blank lines, and joins its wrapped lines so that they fit any width. */
export function splitParagraphs(text: string): string[] {
  return text
    .trim()
    .replaceAll('\r\n', '\n')
    .replace(WRAPPED_LINE_END, '$1 ')
    .split(/\n\s*\n/);
}
