import { checkStroke, getCentroid, STROKE_KINDS } from '@inkgrid/core';
import { createCheckInput } from '@inkgrid/core/testing';
import { describe, expect, it } from 'vitest';

import { getGb2312Characters } from '../dictionary';
import { getClassSequence } from '../glyphs/classSequence';
import { isInsideBox, isMedianAlongClass, isMedianInsideOutline } from '../verification/strokeRules';
import { loadSourceGlyphs } from './loadSourceGlyphs';

const glyphs = loadSourceGlyphs();

function getNames(character) {
  return glyphs.get(character).map((stroke) => stroke.kind);
}

function checkInk(character, strokeNumber, points) {
  const medians = glyphs.get(character).map((stroke) => stroke.median);
  const strokeKinds = getNames(character);
  return checkStroke(createCheckInput({ medians, strokeKinds, strokeIndex: strokeNumber - 1, points }))
    .status;
}

function getStrokeCentroid(character, strokeNumber) {
  return getCentroid([glyphs.get(character)[strokeNumber - 1].median]);
}

describe('source glyphs', () => {
  it('cover GB 2312', () => {
    expect([...getGb2312Characters()].filter((character) => !glyphs.has(character))).toEqual([]);
  });

  it('have y down', () => {
    expect(getStrokeCentroid('二', 1)[1]).toBeLessThan(getStrokeCentroid('二', 2)[1]);
  });

  it('have integer coordinates and absolute path commands', () => {
    const malformedGlyphs = [...glyphs].filter(([, strokes]) =>
      strokes.some(
        ({ outlinePath, median }) =>
          !/^M[MLQC\d -]+Z$/.test(outlinePath) || !median.flat().every(Number.isInteger),
      ),
    );

    expect(malformedGlyphs.map(([character]) => character)).toEqual([]);
  });

  it('use each package stroke once', () => {
    const malformedGlyphs = [...glyphs].filter(
      ([, strokes]) => new Set(strokes.map((stroke) => stroke.packageIndex)).size !== strokes.length,
    );

    expect(malformedGlyphs.map(([character]) => character)).toEqual([]);
  });

  it.each([
    ['inside its outline', isMedianInsideOutline],
    ['in the direction of its class', isMedianAlongClass],
    ['and its outline inside the box', isInsideBox],
  ])('have every median %s', (_, passes) => {
    expect([...glyphs.keys()].filter((character) => !glyphs.get(character).every(passes))).toEqual([]);
  });

  it.each([...'萬為賴窮兌'])('leave out %s, which the package draws in a non-standard form', (character) => {
    expect(glyphs.has(character)).toBe(false);
  });
});

describe('stroke order', () => {
  it('accepts 横折折折钩 after the 月 of 肠', () => {
    const points = [
      [455, 195],
      [620, 175],
      [470, 420],
      [780, 400],
      [760, 650],
      [660, 860],
      [560, 810],
    ];

    expect(getNames('肠')[4]).toBe('横折折折钩');
    expect(checkInk('肠', 5, points)).toBe('accepted');
  });

  it.each([...'肠场扬杨汤畅殇疡饧'])('ends %s with 横折折折钩 and two 撇', (character) => {
    expect(getNames(character).slice(-3)).toEqual(['横折折折钩', '撇', '撇']);
  });

  it.each([...'盖羔'])('accepts the 竖 as stroke 5 of %s', (character) => {
    expect(
      checkInk(character, 5, [
        [475, 290],
        [485, 498],
      ]),
    ).toBe('accepted');
  });

  it('accepts the 撇 of 白 as stroke 1 of 兜', () => {
    expect(
      checkInk('兜', 1, [
        [500, 75],
        [500, 130],
        [430, 240],
      ]),
    ).toBe('accepted');
  });

  it.each([
    ['兜', 1],
    ['蔸', 4],
    ['篼', 7],
  ])('writes the 白 of %s before the part to its left', (character, firstNumber) => {
    expect(getClassSequence(glyphs.get(character).slice(firstNumber - 1))).toBe('32511355135');
    expect(getStrokeCentroid(character, firstNumber)[0]).toBeGreaterThan(
      getStrokeCentroid(character, firstNumber + 5)[0],
    );
  });

  it.each([...'冉苒聃蚺髯'])('writes the 竖 of the 冉 in %s before its two 横', (character) => {
    const [vertical, ...horizontals] = glyphs.get(character).slice(-3);

    expect([vertical, ...horizontals].map(({ kind }) => kind)).toEqual(['竖', '横', '横']);
    expect(vertical.packageIndex).toBeGreaterThan(horizontals[0].packageIndex);
  });
});

describe('stroke names', () => {
  it('use all 32 school names and no other', () => {
    expect(new Set([...glyphs.keys()].flatMap(getNames))).toEqual(new Set(Object.keys(STROKE_KINDS)));
  });

  it.each([
    ['水', 2, '横撇'],
    ['写', 2, '横钩'],
    ['你', 4, '横钩'],
    ['我', 5, '斜钩'],
    ['想', 11, '卧钩'],
    ['出', 1, '竖折'],
    ['西', 5, '竖弯'],
    ['几', 2, '横折弯钩'],
    ['风', 2, '横斜钩'],
    ['没', 5, '横折弯'],
    ['凹', 2, '横折折'],
    ['队', 1, '横撇弯钩'],
    ['奶', 4, '横折折折钩'],
    ['传', 5, '竖折撇'],
    ['鼎', 6, '竖折折'],
  ])('separate the pairs that cnchar merges: %s stroke %i is %s', (character, strokeNumber, name) => {
    expect(getNames(character)[strokeNumber - 1]).toBe(name);
  });

  it.each([
    ['七', '横 竖弯钩'],
    ['火', '点 撇 撇 捺'],
    ['发', '撇折 撇 横撇 捺 点'],
    ['巨', '横 横折 横 竖折'],
    ['恩', '竖 横折 横 撇 点 横 点 卧钩 点 点'],
    ['田', '竖 横折 横 竖 横'],
    ['越', '横 竖 横 竖 横 撇 捺 横 竖提 斜钩 撇 点'],
    ['假', '撇 竖 横折 横 竖 横 横 横折 横 横撇 捺'],
  ])('name %s as %s', (character, names) => {
    expect(getNames(character).join(' ')).toBe(names);
  });
});
