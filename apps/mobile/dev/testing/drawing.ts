import { BOX_SIZE, resamplePolyline } from '@inkgrid/core';
import { openBuiltLibrary } from '@inkgrid/data-pipeline';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime } from './renderApp';

const SAMPLES_PER_STROKE = 24;
const library = openBuiltLibrary();

export async function loadMedians(code) {
  return (await library.loadCharacter(code)).glyph.strokes.map((stroke) => stroke.median);
}

/** Jest computes no layout, so the grid appears only once it is given its room. */
export async function layOutCanvas(side = 360) {
  const layout = { x: 0, y: 0, width: side, height: side };
  fireEvent(await screen.findByTestId('canvas-area'), 'layout', { nativeEvent: { layout } });
  await advanceTime();
}

/** Sends the grid a touch event for each of `points` (1024 box). `phase` is Down, Move, Up or Cancelled. */
export function sendTouches(phase, points, { id = 0, pointerType = PointerType.TOUCH } = {}) {
  const scale = StyleSheet.flatten(screen.getByTestId('ink-surface').props.style).width / BOX_SIZE;
  const handleTouch = getByGestureTestId('ink').handlers[`onTouches${phase}`];
  act(() => {
    for (const [x, y] of points)
      handleTouch({ changedTouches: [{ id, x: x * scale, y: y * scale }], pointerType });
  });
}

/** Touches down and moves along `points`, without lifting. */
export async function beginStroke(points, pointer) {
  if (!screen.queryByTestId('ink-surface')) await layOutCanvas();
  const [first, ...rest] = resamplePolyline(points, SAMPLES_PER_STROKE);
  sendTouches('Down', [first], pointer);
  sendTouches('Move', rest, pointer);
}

export async function drawStroke(points, pointer) {
  await beginStroke(points, pointer);
  sendTouches('Up', points.slice(-1), pointer);
  await advanceTime();
}

/**
 * Writes the whole character, and waits out the pause after its last stroke. Each of the first
 * `missedStrokeCount` strokes is drawn backwards first.
 */
export async function writeCharacter(code, { missedStrokeCount = 0 } = {}) {
  for (const [strokeIndex, median] of (await loadMedians(code)).entries()) {
    if (strokeIndex < missedStrokeCount) await drawStroke([...median].reverse());
    await drawStroke(median);
  }
  await advanceTime(700);
}
