import { describe, expect, it } from 'vitest';

import { checkStroke, type CheckInput } from '.';
import { createCheckInput, movePoints, parsePoints } from './testing/checkInputs';

const HORIZONTAL = '200,500 800,500';
const VERTICAL = '500,150 500,850';
const VERTICAL_HOOK = '500,150 500,850 400,800';
const SMALL_TURN = '400,400 600,400 600,520';

function checkInk(medians: string | string[], ink: string, fields: Partial<CheckInput> = {}) {
  return checkStroke(
    createCheckInput({ medians: [medians].flat().map(parsePoints), points: parsePoints(ink), ...fields }),
  );
}

const ACCEPTED = { status: 'accepted' };

function createExpectedRejection(reason: string, detail: object) {
  return { status: 'rejected', reason, detail };
}

describe('distance limits', () => {
  it.each([
    ['mi', 153, 'accepted'],
    ['mi', 154, 'rejected'],
    ['tian', 122, 'accepted'],
    ['tian', 123, 'rejected'],
  ] as const)('on %s, a start %i units off is %s', (grid, offset, status) => {
    expect(checkInk(HORIZONTAL, `200,${500 + offset} 800,500`, { grid }).status).toBe(status);
  });

  it.each([
    ['200,330 800,500', 'start', 'startOffset', 'up'],
    ['200,670 800,500', 'start', 'startOffset', 'down'],
    ['200,500 800,330', 'end', 'endOffset', 'up'],
  ])('says which end of %s is off, and in which direction', (ink, reason, type, direction) => {
    expect(checkInk(HORIZONTAL, ink)).toEqual(createExpectedRejection(reason, { type, direction }));
  });

  it('says that a vertical starts too far left', () => {
    expect(checkInk(VERTICAL, '330,150 500,850')).toEqual(
      createExpectedRejection('start', { type: 'startOffset', direction: 'left' }),
    );
  });

  it('rejects ink that bulges past the mean distance with reason path', () => {
    const verdict = checkInk('100,500 900,500', '100,500 350,700 650,700 900,500');

    expect(verdict).toEqual(createExpectedRejection('path', { type: 'offPath' }));
  });

  it('reports the start before the end when both are off', () => {
    expect(checkInk(HORIZONTAL, '200,800 800,800')).toMatchObject({ reason: 'start' });
  });
});

describe('direction', () => {
  it('gives the expected direction for a stroke written backwards', () => {
    expect(checkInk(VERTICAL, '500,850 500,150')).toEqual(
      createExpectedRejection('start', { type: 'wrongDirection', expectedDirection: 'down' }),
    );
  });

  it('gives the direction of the first leg for a turning stroke', () => {
    expect(checkInk(SMALL_TURN, '600,520 600,400 400,400')).toMatchObject({
      detail: { expectedDirection: 'right' },
    });
  });

  it.each([
    ['mi', 'accepted'],
    ['tian', 'rejected'],
  ] as const)('on %s, a dot turned by 43 degrees is %s', (grid, status) => {
    expect(checkInk('500,500 600,500', '500,500 573,568', { grid }).status).toBe(status);
  });

  it('disregards the wander of a finger that rests before a dot', () => {
    const rest = Array.from({ length: 40 }, (_, index) => (index % 2 ? '497,503' : '502,498')).join(' ');

    expect(checkInk('500,500 550,550', `${rest} 550,550`)).toEqual(ACCEPTED);
  });
});

describe('shape', () => {
  it.each([
    ['a missing hook', VERTICAL_HOOK, VERTICAL, 'end', 'missingHook'],
    ['a hook to the wrong side', VERTICAL_HOOK, '500,150 500,850 540,800', 'end', 'missingHook'],
    ['an extra hook', VERTICAL, VERTICAL_HOOK, 'end', 'extraHook'],
    ['a rounded extra hook', VERTICAL, '500,150 500,790 460,860 390,800', 'end', 'extraHook'],
    [
      'a missing short first leg, as in 亮 written with 儿',
      '400,300 510,300 510,800 900,800',
      '510,300 510,800 900,800',
      'path',
      'missingTurn',
    ],
    ['a missing first leg', '480,400 600,400 600,700', '600,400 600,700', 'path', 'missingTurn'],
    ['a turn cut short', SMALL_TURN, '400,400 600,400', 'path', 'missingTurn'],
    ['a turn drawn as its chord', SMALL_TURN, '400,400 600,520', 'path', 'missingTurn'],
    ['an extra turn', '400,400 620,400', '400,400 600,400 595,540', 'path', 'extraTurn'],
    ['half a short stroke', '400,500 680,500', '400,500 540,500', 'end', 'tooShort'],
    ['a stroke that runs on', '200,500 600,500', HORIZONTAL, 'end', 'tooLong'],
    ['a zigzag', HORIZONTAL, '200,500 320,450 440,550 560,450 680,550 800,500', 'path', 'scribble'],
  ])('rejects %s', (_, median, ink, reason, type) => {
    expect(checkInk(median, ink)).toEqual(createExpectedRejection(reason, { type }));
  });

  it.each([
    ['without the brush entry', '450,110 500,150 500,850', VERTICAL],
    ['with a brush entry of its own', VERTICAL, '450,110 500,150 500,850'],
    ['without the brush exit', '500,150 500,850 470,875', VERTICAL],
    ['with the flick of a lifting finger', VERTICAL, '500,150 500,850 530,830'],
    ['with a slip as the finger lands and lifts', HORIZONTAL, '240,485 200,500 800,500 755,485'],
    ['as a 捺 whose foot turns up', '400,400 850,800', '400,400 780,810 850,730'],
    ['with a small hook', VERTICAL_HOOK, '500,150 500,850 465,835'],
    ['with a rounded corner', SMALL_TURN, '400,400 520,400 570,420 595,465 600,520'],
    ['with a slight tremor', HORIZONTAL, '200,500 300,488 400,512 500,488 600,512 700,488 800,500'],
  ])('accepts a stroke written %s', (_, median, ink) => {
    expect(checkInk(median, ink)).toEqual(ACCEPTED);
  });

  it('accepts the hook that a stroke name teaches and its median omits', () => {
    expect(checkInk(VERTICAL, VERTICAL_HOOK, { strokeKinds: ['竖钩'] })).toEqual(ACCEPTED);
  });

  it('names the missing hook of 横钩, which only the stroke name tells from a turn', () => {
    const verdict = checkInk('200,300 800,300 730,390', '200,300 800,300', { strokeKinds: ['横钩'] });

    expect(verdict).toEqual(createExpectedRejection('end', { type: 'missingHook' }));
  });

  it('does not require a hook that the median has and the stroke name lacks', () => {
    expect(checkInk(VERTICAL_HOOK, VERTICAL, { strokeKinds: ['竖'] })).toEqual(ACCEPTED);
  });

  it('does not require the hook at the closed corner of a box, even without stroke names', () => {
    const box = ['250,200 250,800', '260,210 750,200 750,820 660,780', '270,770 680,760'];

    expect(checkInk(box, '260,210 750,200 750,820', { strokeIndex: 1 })).toEqual(ACCEPTED);
  });
});

describe('order', () => {
  const PARALLEL_STROKES = ['300,400 700,400', '300,500 700,500', '300,600 700,600'];

  it.each([1, 2])('names stroke index %i when it is written first', (writtenStrokeIndex) => {
    expect(checkInk(PARALLEL_STROKES, PARALLEL_STROKES[writtenStrokeIndex])).toEqual(
      createExpectedRejection('order', { type: 'laterStroke', writtenStrokeIndex }),
    );
  });

  it('accepts ink midway between the expected stroke and the next', () => {
    expect(checkInk(PARALLEL_STROKES, '300,455 700,455')).toEqual(ACCEPTED);
  });

  it('blames the missing turn when the first leg of a stroke lies near a later stroke', () => {
    const verdict = checkInk(['300,300 700,300 700,700', '320,380 680,380'], '300,300 700,300');

    expect(verdict).toMatchObject({ reason: 'end', detail: { type: 'missingTurn' } });
  });
});

describe('placement', () => {
  const MOVED_HORIZONTAL = '200,680 800,680';

  it('describes the right shape out of position as misplaced', () => {
    expect(checkInk(HORIZONTAL, MOVED_HORIZONTAL)).toEqual(
      createExpectedRejection('start', { type: 'misplaced', direction: 'down' }),
    );
  });

  it.each([
    ['moved', MOVED_HORIZONTAL, 'accepted'],
    ['longer at both ends', '30,500 970,500', 'accepted'],
    ['moved too far', '200,780 800,780', 'rejected'],
    ['off at one end only', '200,670 800,500', 'rejected'],
  ])('with lenient placement, a stroke that is %s (%s) is %s', (_, ink, status) => {
    expect(checkInk(HORIZONTAL, ink, { placement: 'lenient' }).status).toBe(status);
  });

  it('with lenient placement, follows the drift of the earlier strokes', () => {
    const medians = ['300,200 700,200', '300,300 700,300'];
    const fields = { strokeIndex: 1, placement: 'lenient' } as const;
    const acceptedStrokes = [movePoints(parsePoints(medians[0]), 0, 200)];

    expect(checkInk(medians, '300,560 700,560', fields).status).toBe('rejected');
    expect(checkInk(medians, '300,560 700,560', { ...fields, acceptedStrokes })).toEqual(ACCEPTED);
  });

  it.each([
    ['a slanted dot written upright', '500,500 580,555', '540,480 540,580', 'accepted'],
    ['a slanted dot written as a 撇', '500,500 580,555', '570,490 500,570', 'rejected'],
    ['a short horizontal turned as far', '500,500 600,500', '520,460 577,542', 'rejected'],
  ])(
    '%s (median %s, ink %s) is rejected by default, and %s with lenient placement',
    (_, median, ink, status) => {
      expect(checkInk(median, ink).status).toBe('rejected');
      expect(checkInk(median, ink, { placement: 'lenient' }).status).toBe(status);
    },
  );

  it('with lenient placement, still requires the hook', () => {
    expect(checkInk(VERTICAL_HOOK, VERTICAL, { placement: 'lenient' })).toMatchObject({
      detail: { type: 'missingHook' },
    });
  });
});

describe('input', () => {
  it.each([
    ['a tap', '500,500 520,515'],
    ['one point', '500,500'],
    ['a coordinate that is not a number', '200,500 NaN,500 800,500'],
  ])('ignores %s', (_, ink) => {
    expect(checkInk(HORIZONTAL, ink)).toEqual({ status: 'ignored' });
  });

  it('ignores no points', () => {
    expect(checkInk(HORIZONTAL, '0,0', { points: [] })).toEqual({ status: 'ignored' });
  });

  it.each([
    ['502,503', 'accepted'],
    ['100,100', 'rejected'],
  ])('where the median is as short as a tap, a tap at %s is %s', (ink, status) => {
    expect(checkInk('500,500 505,506', ink).status).toBe(status);
  });

  it('names a strokeIndex that is out of range', () => {
    expect(() => checkInk(HORIZONTAL, HORIZONTAL, { strokeIndex: 1 })).toThrow('strokeIndex 1');
  });
});
