import { BOX_SIZE } from '@inkgrid/core';
import { describe, expect, it } from 'vitest';

import { loadCharacterAnalyses } from '../analysis';
import { readTableCharacters, readTableRows } from '../tableFile';
import { loadGlyphs } from './loadGlyphs';

const glyphs = loadGlyphs();
const analyses = loadCharacterAnalyses();

describe('loadGlyphs', () => {
  it('has more than 20,500 glyphs', () => {
    expect(glyphs.size).toBeGreaterThan(20_500);
  });

  it('marks a glyph of the package as font', () => {
    expect(glyphs.get('木').origin).toBe('font');
  });

  it.each([...'華龜為養𬭚'])('has a composed glyph for %s', (character) => {
    expect(glyphs.get(character).origin).toBe('composed');
  });

  it('lacks exactly the characters of missingGlyphs.tsv', () => {
    const missingCharacters = [...analyses.keys()].filter((character) => !glyphs.has(character));

    expect(missingCharacters).toEqual(readTableRows('missingGlyphs.tsv').map(([character]) => character));
  });

  it('has no glyph that was rejected in review', () => {
    const rejectedCharacters = [...readTableCharacters('rejectedGlyphs.tsv')];

    expect(rejectedCharacters.filter((character) => glyphs.has(character))).toEqual([]);
  });

  it('gives every glyph the stroke count of the standard', () => {
    const mismatches = [...analyses].filter(
      ([character, { totalStrokes }]) =>
        glyphs.has(character) && glyphs.get(character).strokes.length !== totalStrokes,
    );

    expect(mismatches.map(([character]) => character)).toEqual([]);
  });

  it('has only integer medians inside the box', () => {
    const isValid = (coordinate) => Number.isInteger(coordinate) && coordinate >= 0 && coordinate <= BOX_SIZE;
    const invalidGlyphs = [...glyphs].filter(([, { strokes }]) =>
      strokes.some(({ median }) => !median.flat().every(isValid)),
    );

    expect(invalidGlyphs.map(([character]) => character)).toEqual([]);
  });
});
