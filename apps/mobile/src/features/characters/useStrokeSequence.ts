import { useCallback, useEffect, useState } from 'react';

const PAUSE_BETWEEN_STROKES_MS = 220;

export interface StrokeSequence {
  /** The stroke that is being drawn, or null when the whole character is shown. */
  activeIndex: number | null;
  isPlaying: boolean;
  play: () => void;
  pause: () => void;
  /** Pauses on one stroke, or on the whole character for null. */
  showStroke: (strokeIndex: number | null) => void;
}

/** Steps through strokes whose drawing takes `durationsMs`. */
export function useStrokeSequence(durationsMs: readonly number[], startsPlaying: boolean): StrokeSequence {
  const [activeIndex, setActiveIndex] = useState(startsPlaying ? 0 : null);
  const [isPlaying, setIsPlaying] = useState(startsPlaying);
  const strokeCount = durationsMs.length;
  const activeDurationMs = activeIndex === null ? 0 : durationsMs[activeIndex];

  const showStroke = useCallback((strokeIndex: number | null) => {
    setIsPlaying(false);
    setActiveIndex(strokeIndex);
  }, []);

  useEffect(() => {
    if (!isPlaying || activeIndex === null) return;
    const timer = setTimeout(
      () => (activeIndex + 1 < strokeCount ? setActiveIndex(activeIndex + 1) : showStroke(null)),
      activeDurationMs + PAUSE_BETWEEN_STROKES_MS,
    );
    return () => clearTimeout(timer);
  }, [isPlaying, activeIndex, activeDurationMs, strokeCount, showStroke]);

  function play(): void {
    setActiveIndex(activeIndex === null ? 0 : (activeIndex + 1) % strokeCount);
    setIsPlaying(true);
  }

  return { activeIndex, isPlaying, play, pause: () => setIsPlaying(false), showStroke };
}
