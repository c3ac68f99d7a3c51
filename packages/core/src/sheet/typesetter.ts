import { BOX_SIZE } from '../geometry';
import { extractHanCharacters } from '../text';
import type { OutlineMark, TextMark } from './marks';
import { PUNCTUATION_LETTERS, PUNCTUATION_SUBSTITUTES } from './punctuation';

/** The y of the text baseline in the outline box. Han glyphs hang a little below it. */
export const BASELINE_Y = 840;
/** The height of Andika's x as a fraction of the font size. */
export const X_HEIGHT_RATIO = 0.5;

/** Added on each side of a narrow letter that replaces a full-width one, in outline box units. */
const FULL_WIDTH_PADDING = 110;
const INVISIBLE_CHARACTER = /\p{Default_Ignorable_Code_Point}/u;
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

/** One character's outlines and its advance width, in outline box units. */
export interface Letter {
  paths: readonly string[];
  advance: number;
  leftBearing?: number;
}

export interface SheetFont {
  /** Null when the font has no outline for `character`. */
  getLetter(character: string): Letter | null;
}

export interface TextStyle {
  x: number;
  baseline: number;
  fontSize: number;
  color: string;
  align: keyof typeof ALIGNMENT_FRACTIONS;
  /** Wider text is condensed to this width. */
  maxWidth?: number;
}

export interface Typesetter {
  measureWidth(text: string, fontSize: number): number;
  /** Leaves out each character that has no outline. */
  setText(text: string, style: TextStyle): TextMark;
  /** The distinct runs of `text` that `setText` leaves out. */
  listOmittedParts(text: string): string[];
}

/** The stroke outlines of each Han character that has stroke data. */
export type GlyphPaths = ReadonlyMap<string, readonly string[]>;

function padLetter(letter: Letter): Letter {
  return { ...letter, advance: letter.advance + 2 * FULL_WIDTH_PADDING, leftBearing: FULL_WIDTH_PADDING };
}

function sumAdvances(letters: readonly Letter[]): number {
  return letters.reduce((total, { advance }) => total + advance, 0);
}

/** Sets Han characters from their stroke outlines and all others from `font`. */
export function createTypesetter(font: SheetFont, glyphPaths: GlyphPaths): Typesetter {
  /** Empty when `character` has no outline. */
  function findLetters(character: string): Letter[] {
    if (INVISIBLE_CHARACTER.test(character)) return [];
    const letter = font.getLetter(character) ?? PUNCTUATION_LETTERS[character];
    if (letter) return [letter];
    const paths = glyphPaths.get(extractHanCharacters(character)[0]);
    if (paths) return [{ paths: [paths.join('')], advance: BOX_SIZE }];
    const substitute = PUNCTUATION_SUBSTITUTES[character] ?? character.normalize('NFKC');
    return Array.from(substitute)
      .flatMap((part) => font.getLetter(part) ?? [])
      .map((part) => (/\p{P}/u.test(character) ? padLetter(part) : part));
  }

  const listLetters = (text: string): Letter[] => Array.from(text).flatMap(findLetters);

  return {
    measureWidth: (text, fontSize) => (sumAdvances(listLetters(text)) * fontSize) / BOX_SIZE,

    setText(text, { x, baseline, fontSize, color, align, maxWidth = Infinity }) {
      const letters = listLetters(text);
      const totalAdvance = sumAdvances(letters);
      const scaleX = Math.min(fontSize / BOX_SIZE, maxWidth / totalAdvance);
      const y = baseline - (BASELINE_Y / BOX_SIZE) * fontSize;
      const size = { width: scaleX * BOX_SIZE, height: fontSize };
      const marks: OutlineMark[] = [];
      let offset = -totalAdvance * ALIGNMENT_FRACTIONS[align];
      for (const { paths, advance, leftBearing = 0 } of letters) {
        const left = x + (offset + leftBearing) * scaleX;
        if (paths.length > 0) marks.push({ type: 'outline', paths, x: left, y, ...size, color });
        offset += advance;
      }
      return { type: 'text', text, letters: marks };
    },

    listOmittedParts(text) {
      const parts = [''];
      for (const character of text) {
        if (findLetters(character).length === 0) parts[parts.length - 1] += character;
        else parts.push('');
      }
      const isVisible = (character: string): boolean => !INVISIBLE_CHARACTER.test(character);
      return [...new Set(parts.filter((part) => Array.from(part).some(isVisible)))];
    },
  };
}
