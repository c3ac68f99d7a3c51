import { describe, expect, it } from 'vitest';

import { describeProportions, findStructureRemarks, PASSING_SCORE, scoreAttempt } from '.';
import { parsePoints } from '../checking/testing/checkInputs';
import type { Point } from '../geometry';
import type { StrokeResult } from '../writing';

type Transform = (point: Point, strokeIndex: number) => Point;

function parseStrokes(...medians: string[]) {
  return medians.map((median) => ({ median: parsePoints(median) }));
}

/** Two boxes side by side: 200 wide on the left, and 400 wide on the right. */
const STROKES = parseStrokes(
  '150,200 150,800 350,800',
  '150,200 350,200 350,800',
  '450,200 450,800 850,800',
  '450,200 850,200 850,800',
);
const LAYOUT = {
  structure: 'left-right',
  components: [
    { code: '口', strokeIndices: [0, 1] },
    { code: '囗', strokeIndices: [2, 3] },
  ],
} as const;
const SINGLE = { structure: 'single', components: [] } as const;

function createResults(transform: Transform = (point) => point, strokes = STROKES): StrokeResult[] {
  return strokes.map(({ median }, index) => ({
    index,
    tries: 1,
    ok: true,
    failReason: 'none',
    points: median.map((point) => [...transform(point, index), 0]),
  }));
}

function createScaling(scaleX: number, scaleY: number): Transform {
  return ([x, y]) => [500 + (x - 500) * scaleX, 500 + (y - 500) * scaleY];
}

describe('scoreAttempt', () => {
  it('scores exact first tries 100', () => {
    expect(scoreAttempt(STROKES, createResults())).toEqual({
      score: 100,
      structureScore: 100,
      firstTryCount: 4,
    });
  });

  it('weighs first tries 0.7 and structure 0.3', () => {
    const results = createResults(createScaling(0.8, 1)).map((result) => ({
      ...result,
      ok: result.index < 2,
    }));

    expect(scoreAttempt(STROKES, results)).toEqual({ score: 59, structureScore: 80, firstTryCount: 2 });
  });

  it.each([
    [100, 75],
    [140, 57],
    [750, 0],
  ])(
    'scores the structure of ink moved %i units as %i, less 10 past 0.1 of the grid',
    (offset, structureScore) => {
      expect(
        scoreAttempt(
          STROKES,
          createResults(([x, y]) => [x + offset, y]),
        ).structureScore,
      ).toBe(structureScore);
    },
  );

  it('pads the box of a flat character', () => {
    const strokes = parseStrokes('100,500 900,500');

    expect(
      scoreAttempt(
        strokes,
        createResults(([x, y]) => [x, y + 30], strokes),
      ).structureScore,
    ).toBe(79);
  });

  it('fails an attempt that is given up on the last stroke', () => {
    const results = createResults().map((result) =>
      result.index < 3 ? result : { ...result, ok: false, points: [] },
    );

    expect(scoreAttempt(STROKES, results).score).toBeLessThan(PASSING_SCORE);
  });
});

describe('findStructureRemarks', () => {
  it.each<[string, Transform]>([
    ['exact', (point) => point],
    ['slightly small', createScaling(0.92, 0.9)],
    ['slightly uneven', ([x, y], index) => [x + (index % 2 ? 20 : -20), y + 25]],
  ])('has no criticism of %s writing', (_, transform) => {
    expect(findStructureRemarks(STROKES, createResults(transform), LAYOUT)).toEqual([]);
  });

  it.each<[object, Transform]>([
    [{ type: 'tooSmall' }, createScaling(0.8, 0.8)],
    [{ type: 'tooLarge' }, createScaling(1.2, 1.2)],
    [{ type: 'tooWide' }, createScaling(1.3, 1)],
    [{ type: 'tooNarrow' }, createScaling(0.7, 1)],
    [{ type: 'tooTall' }, createScaling(1, 1.3)],
    [{ type: 'tooFlat' }, createScaling(1, 0.7)],
    [{ type: 'offCenter', direction: 'right' }, ([x, y]) => [x + 90, y]],
    [{ type: 'offCenter', direction: 'up' }, ([x, y]) => [x, y - 90]],
    [{ type: 'slanted', direction: 'right' }, ([x, y]) => [x - 0.2 * (y - 500), y]],
    [{ type: 'slanted', direction: 'left' }, ([x, y]) => [x, y - 0.2 * (x - 500)]],
    [{ type: 'componentTooWide', componentIndex: 0 }, ([x, y]) => [x === 350 || x === 450 ? x + 100 : x, y]],
    [
      { type: 'componentsTooFar', componentIndices: [0, 1] },
      ([x, y], index) => [x + (index < 2 ? -55 : 55), y],
    ],
    [
      { type: 'componentsTooClose', componentIndices: [0, 1] },
      ([x, y], index) => [x + (index < 2 ? 45 : -45), y],
    ],
  ])('remarks %o', (remark, transform) => {
    expect(findStructureRemarks(STROKES, createResults(transform), LAYOUT)).toEqual([remark]);
  });

  it('keeps the two most marked of three faults', () => {
    const results = createResults(([x, y]) => [
      500 + 0.7 * (x - 500) - 0.16 * (y - 500),
      720 + 0.7 * (y - 500),
    ]);

    expect(findStructureRemarks(STROKES, results, SINGLE).map(({ type }) => type)).toEqual([
      'offCenter',
      'tooSmall',
    ]);
  });

  it('does not judge the height of a flat character', () => {
    const strokes = parseStrokes('100,500 500,490 900,500');

    expect(
      findStructureRemarks(
        strokes,
        createResults(([x]) => [x, 500], strokes),
        SINGLE,
      ),
    ).toEqual([]);
  });

  it('has no remark on unfinished writing', () => {
    expect(findStructureRemarks(STROKES, createResults(createScaling(0.5, 0.5)).slice(0, 3), LAYOUT)).toEqual(
      [],
    );
  });
});

describe('describeProportions', () => {
  it('gives the share of each component and the larger side', () => {
    expect(describeProportions(STROKES, LAYOUT)).toEqual({
      axis: 'horizontal',
      balance: 'lastLarger',
      parts: [
        { componentIndex: 0, share: 1 / 3 },
        { componentIndex: 1, share: 2 / 3 },
      ],
    });
  });

  it.each([
    ['equal', ['500,100 500,480', '500,500 500,900']],
    ['firstLarger', ['500,700 500,900', '500,100 500,600']],
    ['middleLarger', ['500,100 500,250', '500,300 500,700', '500,750 500,900']],
  ])('describes stacked components from the top as %s', (balance, medians) => {
    const components = medians.map((_, index) => ({ code: null, strokeIndices: [index] }));

    expect(
      describeProportions(parseStrokes(...medians), { structure: 'top-bottom', components }),
    ).toMatchObject({ axis: 'vertical', balance });
  });

  it('has no description for a single-component character', () => {
    expect(describeProportions(STROKES, SINGLE)).toBeNull();
  });
});
