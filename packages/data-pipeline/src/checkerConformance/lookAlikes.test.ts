import { describe, expect, it } from 'vitest';

import { checkInk, loadMedians, loadStrokes } from './testing/glyphChecks';
import { drawTaughtStroke } from './testing/taughtStroke';

/** Written character, expected character, deciding stroke number, detail, and the other stroke's number. */
const CASES = [
  ['己', '已', 3, 'mustCross', 2],
  ['已', '己', 3, 'mustNotCross', 2],
  ['已', '巳', 3, 'mustTouch', 1],
  ['巳', '已', 3, 'mustLeaveGap', 1],
  ['未', '末', 2, 'mustBeShorter', 1],
  ['末', '未', 2, 'mustBeLonger', 1],
  ['土', '士', 3, 'mustBeShorter', 1],
  ['士', '土', 3, 'mustBeLonger', 1],
  ['刀', '力', 2, 'mustCross', 1],
  ['力', '刀', 2, 'mustNotCross', 1],
  ['天', '夫', 3, 'mustCross', 1],
  ['夫', '天', 3, 'mustNotCross', 1],
  ['午', '牛', 4, 'mustCross', 2],
  ['牛', '午', 4, 'mustNotCross', 2],
  ['人', '入', 2, 'tooShort', null],
  ['入', '人', 2, 'mustTouch', 1],
  ['田', '由', 4, 'mustCross', 2],
  ['由', '田', 4, 'mustNotCross', 2],
  ['干', '于', 3, 'missingHook', null],
  ['于', '干', 3, 'extraHook', null],
] as const;

describe.each(CASES)(
  '%s written for %s',
  (writtenCode, expectedCode, strokeNumber, type, otherStrokeNumber) => {
    const strokeIndex = strokeNumber - 1;

    it.each(['standard', 'lenient'] as const)(
      `has stroke ${strokeNumber} rejected as ${type} with %s placement`,
      async (placement) => {
        const [inks, medians] = [await loadMedians(writtenCode), await loadMedians(expectedCode)];
        const acceptedStrokes = inks.slice(0, strokeIndex);

        expect(
          checkInk(medians, strokeIndex, inks[strokeIndex], { acceptedStrokes, placement }),
        ).toMatchObject({
          status: 'rejected',
          detail: otherStrokeNumber ? { type, otherStrokeIndex: otherStrokeNumber - 1 } : { type },
        });
      },
    );

    it.each(['standard', 'lenient'] as const)(
      `has stroke ${strokeNumber} rejected after exact earlier strokes with %s placement`,
      async (placement) => {
        const [inks, medians] = [await loadMedians(writtenCode), await loadMedians(expectedCode)];

        expect(checkInk(medians, strokeIndex, inks[strokeIndex], { placement }).status).toBe('rejected');
      },
    );

    it('accepts the model stroke, which fits the earlier strokes as they snapped', async () => {
      const [inks, medians] = [await loadMedians(writtenCode), await loadMedians(expectedCode)];
      const acceptedStrokes = inks.slice(0, strokeIndex);

      expect(checkInk(medians, strokeIndex, medians[strokeIndex], { acceptedStrokes }).status).toBe(
        'accepted',
      );
    });
  },
);

it.each([
  ['土', '士', 'tooShort'],
  ['士', '土', 'tooLong'],
  ['人', '入', 'tooLong'],
  ['入', '人', 'tooShort'],
])('describes the first stroke of %s written for %s as %s', async (writtenCode, expectedCode, type) => {
  const [ink] = await loadMedians(writtenCode);

  expect(checkInk(await loadMedians(expectedCode), 0, ink)).toMatchObject({ detail: { type } });
});

it.each([...'己已未末土士刀力天夫午牛人入田由'])(
  'accepts %s written small and high, which keeps its relations',
  async (code) => {
    const medians = await loadMedians(code);
    const inks = medians.map((median) => median.map(([x, y]) => [50 + 0.9 * x, 0.9 * y] as const));
    const statuses = inks.map(
      (ink, index) => checkInk(medians, index, ink, { acceptedStrokes: inks.slice(0, index) }).status,
    );

    expect(statuses).toEqual(inks.map(() => 'accepted'));
  },
);

it('rejects 末 written large for 未, although its second stroke is longer than the snapped first', async () => {
  const inks = (await loadMedians('末')).map((median) =>
    median.map(([x, y]) => [512 + 1.07 * (x - 512), y] as const),
  );

  expect(checkInk(await loadMedians('未'), 1, inks[1], { acceptedStrokes: [inks[0]] })).toMatchObject({
    detail: { type: 'mustBeLonger' },
  });
});

it('rejects 己 written high for 已, although its last stroke starts above the snapped second', async () => {
  const inks = (await loadStrokes('己')).map((stroke) =>
    drawTaughtStroke(stroke).map(([x, y]) => [x, y - 42] as const),
  );

  expect(checkInk(await loadMedians('已'), 2, inks[2], { acceptedStrokes: inks.slice(0, 2) })).toMatchObject({
    detail: { type: 'mustCross' },
  });
});

it.each([
  [60, { status: 'accepted' }],
  [130, { detail: { type: 'mustNotCross' } }],
])('judges the last stroke of 记, started %i units high, as %j', async (offset, verdict) => {
  const medians = await loadMedians('记');
  const [x, y] = medians[4][0];

  expect(checkInk(medians, 4, [[x, y - offset], ...medians[4]])).toMatchObject(verdict);
});
