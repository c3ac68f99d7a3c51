import fontkit from '@pdf-lib/fontkit';
import { BOX_SIZE } from '../geometry';
import { BASELINE_Y, type Letter, type SheetFont } from '../sheet';

/** Reads letters from the TrueType file `fontBytes` as outlines, so that the preview and the PDF draw the same shapes. */
export function createSheetFont(fontBytes: Uint8Array): SheetFont {
  const font = fontkit.create(fontBytes);
  const scale = BOX_SIZE / font.unitsPerEm;
  const letters = new Map<string, Letter | null>();

  function readLetter(codePoint: number): Letter | null {
    if (!font.hasGlyphForCodePoint(codePoint)) return null;
    const glyph = font.glyphForCodePoint(codePoint);
    // A font's coordinates come in x, y pairs with y up from the baseline.
    const path = glyph.path
      .toSVG()
      .replace(/(-?[\d.]+) (-?[\d.]+)/g, (_, x: string, y: string) =>
        [Number(x) * scale, BASELINE_Y - Number(y) * scale].map(Math.round).join(' '),
      );
    return { paths: path === '' ? [] : [path], advance: glyph.advanceWidth * scale };
  }

  return {
    getLetter(character) {
      const letter = letters.get(character) ?? readLetter(character.codePointAt(0)!);
      letters.set(character, letter);
      return letter;
    },
  };
}
