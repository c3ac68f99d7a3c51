import { BOX_SIZE, getPolylineLength, resamplePolyline, type Point } from '@inkgrid/core';
import { describe, expect, it } from 'vitest';

import { checkInk, loadMedians, loadStrokes } from './testing/glyphChecks';

describe('火', () => {
  it.each([2, 3, 4])(
    'rejects stroke %i with reason order when stroke 1 is expected',
    async (strokeNumber) => {
      const medians = await loadMedians('火');

      expect(checkInk(medians, 0, medians[strokeNumber - 1])).toEqual({
        status: 'rejected',
        reason: 'order',
        detail: { type: 'laterStroke', writtenStrokeIndex: strokeNumber - 1 },
      });
    },
  );

  describe.each([
    [1, -1, 0],
    [1, 0, -1],
    [2, 1, 0],
    [3, 1, 0],
    [3, -1, 0],
    [3, 0, 1],
    [3, 0, -1],
    [4, 0, 1],
    [4, 1, 0],
  ])('stroke %i, starting 0.13 of the grid off towards (%i, %i)', (strokeNumber, directionX, directionY) => {
    const strokeIndex = strokeNumber - 1;

    async function checkOffsetStart(grid: 'mi' | 'tian', placement: 'standard' | 'lenient') {
      const medians = await loadMedians('火');
      const ink = resamplePolyline(medians[strokeIndex], 32).map(([x, y], index): Point => {
        const offset = 0.13 * BOX_SIZE * (1 - index / 31);
        return [x + directionX * offset, y + directionY * offset];
      });
      return checkInk(medians, strokeIndex, ink, { grid, placement });
    }

    it.each(['standard', 'lenient'] as const)(
      'is rejected on tian with reason start, with %s placement',
      async (placement) => {
        expect(await checkOffsetStart('tian', placement)).toMatchObject({
          status: 'rejected',
          reason: 'start',
        });
      },
    );

    it('is accepted on mi', async () => {
      expect(await checkOffsetStart('mi', 'standard')).toEqual({ status: 'accepted' });
    });
  });
});

describe('faults that users of other tools have met', () => {
  it('rejects a short stroke of 體 in the wrong direction, and gives the direction', async () => {
    const verdict = checkInk(await loadMedians('體'), 3, [
      [315, 276],
      [370, 247],
    ]);

    expect(verdict).toMatchObject({
      status: 'rejected',
      detail: { type: 'wrongDirection', expectedDirection: 'down' },
    });
  });

  it.each<[string, string, number, Point[]]>([
    [
      'near a parallel neighbour',
      '月',
      3,
      [
        [417, 448],
        [588, 426],
      ],
    ],
    // The standard order has this short vertical one stroke later than hanzi-writer-data.
    [
      'that is small, in a dense character',
      '圖',
      7,
      [
        [490, 325],
        [485, 385],
      ],
    ],
    [
      'of a component in the order that it has in 羔',
      '盖',
      5,
      [
        [475, 290],
        [485, 498],
      ],
    ],
  ])('accepts a stroke %s: %s, stroke %i', async (_, code, strokeNumber, ink) => {
    expect(checkInk(await loadMedians(code), strokeNumber - 1, ink)).toEqual({ status: 'accepted' });
  });

  it.each([
    ['月', 3, 4],
    ['三', 1, 2],
  ])(
    'in %s, when stroke %i is expected, rejects stroke %i with reason order',
    async (code, expectedNumber, writtenNumber) => {
      const medians = await loadMedians(code);

      expect(checkInk(medians, expectedNumber - 1, medians[writtenNumber - 1])).toMatchObject({
        reason: 'order',
      });
    },
  );

  it.each([...'小水丁手月儿戈心'])(
    'rejects the hooked stroke of %s without its hook, and names the hook',
    async (code) => {
      const strokes = await loadStrokes(code);
      const strokeIndex = strokes.findIndex(({ kind }) => kind.endsWith('钩'));
      const { median } = strokes[strokeIndex];
      const points = resamplePolyline(median, Math.round(getPolylineLength(median) / 5));
      // A hook starts at the stroke's lowest point, or after it.
      const lowestY = Math.max(...points.map(([, y]) => y));
      const body = points.slice(0, points.findIndex(([, y]) => y === lowestY) + 1);

      expect(checkInk(await loadMedians(code), strokeIndex, body)).toMatchObject({
        reason: 'end',
        detail: { type: 'missingHook' },
      });
    },
  );

  it('accepts 横折折折钩 straight after the 月 of 肠', async () => {
    const ink: Point[] = [
      [500, 200],
      [740, 170],
      [530, 430],
      [880, 400],
      [790, 820],
      [700, 780],
    ];

    expect(checkInk(await loadMedians('肠'), 4, ink)).toEqual({ status: 'accepted' });
  });

  it('accepts the 撇 of 白 as the first stroke of 兜', async () => {
    expect(
      checkInk(await loadMedians('兜'), 0, [
        [510, 90],
        [440, 240],
      ]),
    ).toEqual({ status: 'accepted' });
  });
});
