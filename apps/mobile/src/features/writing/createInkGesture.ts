import { BOX_SIZE, type Point, type TimedPoint } from '@inkgrid/core';
import { Gesture, type PanGesture, PointerType, type TouchData } from 'react-native-gesture-handler';
import { ReduceMotion, type SharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createTrack, extendTrack, getTrackPath, type PointerTrack } from './pointerTracks';

/** A lone move, which draws nothing. */
export const EMPTY_PATH = 'M0 0';
/** Lifted ink stays this long, until React has drawn the verdict in its place. */
const HANDOVER_FADE = { duration: 160, reduceMotion: ReduceMotion.Never };
/** For this long after a stylus stroke, a touch that lands first is taken for the palm. */
const PALM_WINDOW_MS = 5000;

export type StrokeHandler = (points: readonly TimedPoint[], isUncertain: boolean) => void;

interface InkValues {
  tracks: SharedValue<PointerTrack[]>;
  lastStylusTime: SharedValue<number>;
  livePath: SharedValue<string>;
  liftedPath: SharedValue<string>;
  liftedOpacity: SharedValue<number>;
}

interface Options extends InkValues {
  /** The side of the surface, in points. */
  size: number;
  onStroke: StrokeHandler;
  onTouchStart?: () => void;
}

function convertToBoxPoint(touch: TouchData, size: number): Point {
  'worklet';
  return [Math.round((touch.x / size) * BOX_SIZE), Math.round((touch.y / size) * BOX_SIZE)];
}

/** Follows each pointer separately: a pan's own position is their average, which a palm would drag. */
export function createInkGesture({ size, onStroke, onTouchStart, ...values }: Options): PanGesture {
  const { tracks, lastStylusTime, livePath, liftedPath, liftedOpacity } = values;

  function setTracks(nextTracks: PointerTrack[]): void {
    'worklet';
    tracks.set(nextTracks);
    livePath.set(EMPTY_PATH + nextTracks.map(getTrackPath).join(''));
  }

  function extendTracks(touches: TouchData[]): void {
    'worklet';
    const current = tracks.get();
    for (const touch of touches) {
      const track = current.find(({ pointerId }) => pointerId === touch.id);
      if (track) extendTrack(current, track, convertToBoxPoint(touch, size), Date.now());
    }
    setTracks(current);
  }

  function removeTracks(touches: TouchData[]): PointerTrack[] {
    'worklet';
    const ended = tracks.get().filter(({ pointerId }) => touches.some(({ id }) => id === pointerId));
    setTracks(tracks.get().filter((track) => !ended.includes(track)));
    return ended;
  }

  return Gesture.Pan()
    .withTestId('ink')
    .minDistance(0)
    .shouldCancelWhenOutside(false)
    .onTouchesDown(({ changedTouches, pointerType }) => {
      const now = Date.now();
      const isPalm =
        pointerType !== PointerType.STYLUS &&
        tracks.get().length === 0 &&
        now - lastStylusTime.get() < PALM_WINDOW_MS;
      const landed = changedTouches.map((touch) =>
        createTrack(touch.id, convertToBoxPoint(touch, size), now, isPalm),
      );
      setTracks([...tracks.get(), ...landed]);
      if (onTouchStart) scheduleOnRN(onTouchStart);
    })
    .onTouchesMove(({ changedTouches }) => extendTracks(changedTouches))
    .onTouchesUp(({ changedTouches, pointerType }) => {
      if (pointerType === PointerType.STYLUS) lastStylusTime.set(Date.now());
      extendTracks(changedTouches);
      for (const track of removeTracks(changedTouches)) {
        liftedPath.set(getTrackPath(track));
        liftedOpacity.set(1);
        liftedOpacity.set(withTiming(0, HANDOVER_FADE));
        scheduleOnRN(onStroke, track.points, track.isUncertain);
      }
    })
    .onTouchesCancelled(({ changedTouches }) => {
      removeTracks(changedTouches);
    });
}
