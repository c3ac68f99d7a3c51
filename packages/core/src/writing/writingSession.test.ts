import { describe, expect, it } from 'vitest';

import {
  createWritingSession,
  getStrokeResults,
  reduceWritingSession,
  type WritingOptions,
  type WritingSession,
} from '.';
import { parsePoints } from '../checking/testing/checkInputs';
import type { TimedPoint } from '../geometry';

function parseInk(text: string): TimedPoint[] {
  return parsePoints(text).map(([x, y], index) => [x, y, index * 100]);
}

const STROKES = [
  { kind: '横', median: parsePoints('200,500 800,500') },
  { kind: '竖', median: parsePoints('500,150 500,850') },
] as const;
const FIRST = parseInk('200,500 800,500');
const SECOND = parseInk('500,150 500,850');
const BACKWARDS = parseInk('800,500 200,500');
const MISPLACED = parseInk('200,680 800,680');
const OFF_FOR_TIAN = parseInk('200,633 800,500');

function submitStrokes(session: WritingSession, inks: TimedPoint[][]) {
  return inks.reduce(
    (state, points) => reduceWritingSession(state, { type: 'submitStroke', points }),
    session,
  );
}

function writeStrokes(inks: TimedPoint[][], options: Partial<WritingOptions> = {}) {
  const session = createWritingSession(STROKES, {
    grid: 'mi',
    placement: 'standard',
    hintsEnabled: true,
    ...options,
  });
  return submitStrokes(session, inks);
}

describe('a writing session', () => {
  it('expects the next stroke after an accepted one', () => {
    expect(writeStrokes([FIRST])).toMatchObject({
      strokeIndex: 1,
      isComplete: false,
      lastVerdict: { status: 'accepted' },
    });
  });

  it('still expects the same stroke after a miss, and keeps the missed ink for feedback', () => {
    expect(writeStrokes([SECOND])).toMatchObject({
      strokeIndex: 0,
      strokeMissCount: 1,
      lastVerdict: { reason: 'order' },
      lastPoints: SECOND,
      results: [],
    });
  });

  it('completes when the last stroke passes', () => {
    expect(writeStrokes([FIRST, SECOND]).isComplete).toBe(true);
  });

  it('records the tries, the reason of the first miss and the accepted ink of each stroke', () => {
    expect(writeStrokes([SECOND, BACKWARDS, FIRST, SECOND]).results).toEqual([
      { index: 0, tries: 3, ok: false, failReason: 'order', points: FIRST },
      { index: 1, tries: 1, ok: true, failReason: 'none', points: SECOND },
    ]);
  });

  it('counts misses for the stroke and in total', () => {
    expect(writeStrokes([SECOND, SECOND, FIRST, BACKWARDS])).toMatchObject({
      strokeMissCount: 1,
      totalMissCount: 3,
    });
  });

  it('counts the misses that were only out of position', () => {
    expect(writeStrokes([MISPLACED, BACKWARDS, MISPLACED]).misplacedMissCount).toBe(2);
  });

  it('is unchanged by a tap', () => {
    const session = writeStrokes([SECOND]);

    expect(submitStrokes(session, [parseInk('500,500')])).toBe(session);
  });

  it('is unchanged by a stroke after completion', () => {
    const session = writeStrokes([FIRST, SECOND]);

    expect(submitStrokes(session, [FIRST])).toBe(session);
  });

  it.each([
    [{ grid: 'tian' }, OFF_FOR_TIAN, 'rejected'],
    [{ placement: 'lenient' }, MISPLACED, 'accepted'],
  ] as const)('checks the next stroke with the changed option %o', (options, ink, status) => {
    const session = reduceWritingSession(writeStrokes([BACKWARDS]), { type: 'changeOptions', options });

    expect(submitStrokes(session, [ink]).lastVerdict?.status).toBe(status);
  });

  it('refuses a character without strokes', () => {
    expect(() => createWritingSession([], writeStrokes([]).options)).toThrow('at least one stroke');
  });
});

describe('the hint', () => {
  const THREE_MISSES = [SECOND, SECOND, SECOND];

  it('is due from the third miss on one stroke', () => {
    expect([2, 3].map((count) => writeStrokes(THREE_MISSES.slice(0, count)).isHintDue)).toEqual([
      false,
      true,
    ]);
  });

  it('ends when the stroke is accepted', () => {
    expect(writeStrokes([...THREE_MISSES, FIRST]).isHintDue).toBe(false);
  });

  it('is never due when hints are disabled', () => {
    expect(writeStrokes(THREE_MISSES, { hintsEnabled: false }).isHintDue).toBe(false);
  });
});

describe('getStrokeResults', () => {
  it('includes the misses on the unfinished stroke', () => {
    expect(getStrokeResults(writeStrokes([FIRST, BACKWARDS, BACKWARDS]))).toEqual([
      { index: 0, tries: 1, ok: true, failReason: 'none', points: FIRST },
      { index: 1, tries: 2, ok: false, failReason: 'start', points: [] },
    ]);
  });

  it('omits a stroke that was never tried', () => {
    expect(getStrokeResults(writeStrokes([FIRST]))).toHaveLength(1);
  });
});
