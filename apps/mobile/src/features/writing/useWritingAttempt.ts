import {
  createWritingSession,
  reduceWritingSession,
  type Stroke,
  type TimedPoint,
  type WritingOptions,
  type WritingSession,
} from '@inkgrid/core';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { inkColors } from '../../theme/tokens';
import type { AttemptOptions } from '../history/attemptThunks';
import { useSettings } from '../settings/useSettings';
import type { StrokeHandler } from './createInkGesture';
import { useAttemptRecorder } from './useAttemptRecorder';

/** The finished character stays on the grid this long. */
const COMPLETION_PAUSE_MS = 600;

interface Options {
  strokes: readonly Stroke[];
  /** What is stored with the attempt. Only the kind `practice` has hints. */
  record: AttemptOptions;
  isModelVisible: boolean;
  /** Called shortly after the last stroke passes. The attempt is already saved. */
  onComplete: (session: WritingSession) => void;
}

export interface WritingAttempt {
  strokes: readonly Stroke[];
  session: WritingSession;
  inkColor: string;
  submitStroke: StrokeHandler;
  /** Saves the attempt with score 0. Has no effect on a finished attempt. */
  giveUp: () => void;
}

/**
 * One attempt at one character; change the component's key to begin another. It is stored from its
 * first checked stroke, so opening a character and leaving records nothing.
 */
export function useWritingAttempt({ strokes, record, isModelVisible, onComplete }: Options): WritingAttempt {
  const settings = useSettings();
  const recorder = useAttemptRecorder();
  const options: WritingOptions = {
    grid: record.grid,
    placement: settings.lenientPlacement && !isModelVisible ? 'lenient' : 'standard',
    hintsEnabled: record.kind === 'practice',
  };
  const [renderedSession, setRenderedSession] = useState(() => createWritingSession(strokes, options));
  // Two strokes can arrive between renders. Null once the attempt is finished.
  const openSession = useRef<WritingSession | null>(renderedSession);

  function finishAttempt(session: WritingSession): void {
    openSession.current = null;
    recorder.finish(session);
  }

  function submitStroke(points: readonly TimedPoint[], isUncertain: boolean): void {
    if (!openSession.current) return;
    const session = reduceWritingSession(openSession.current, { type: 'changeOptions', options });
    const nextSession = reduceWritingSession(session, { type: 'submitStroke', points });
    const isAccepted = nextSession.strokeIndex > session.strokeIndex;
    if (nextSession === session || (isUncertain && !isAccepted)) return;

    openSession.current = nextSession;
    setRenderedSession(nextSession);
    if (isAccepted && settings.hapticsEnabled) void impactAsync(ImpactFeedbackStyle.Light);
    recorder.start(record);
    if (nextSession.isComplete) finishAttempt(nextSession);
  }

  function giveUp(): void {
    if (!openSession.current) return;
    recorder.start(record);
    finishAttempt(openSession.current);
  }

  const reportCompletion = useEffectEvent(() => onComplete(renderedSession));
  useEffect(() => {
    if (!renderedSession.isComplete) return;
    const timer = setTimeout(() => reportCompletion(), COMPLETION_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [renderedSession.isComplete]);

  const session = { ...renderedSession, options };
  return { strokes, session, inkColor: inkColors[settings.inkColor], submitStroke, giveUp };
}
