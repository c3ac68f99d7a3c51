import {
  DAY_MS,
  scoreAttempt,
  type CharacterLibrary,
  type ListItem,
  type StrokeMiss,
  type VolumeId,
} from '@inkgrid/core';
import type { AppDispatch } from '../src/features/appState/createAppStore';
import { addFavorite } from '../src/features/favorites/favoriteThunks';
import { completeAttempt, startAttempt, type AttemptOptions } from '../src/features/history/attemptThunks';
import { createProfile, setCurrentLesson, switchProfile } from '../src/features/profiles/profileThunks';
import { saveSheet } from '../src/features/sheets/sheetsSlice';
import { startTest } from '../src/features/tests/testThunks';
import { saveWordList } from '../src/features/wordLists/wordListsSlice';
import type { FakeClock } from './fakes/fakeClock';
import { createSampleStrokeResults } from './fakes/sampleStrokeResults';

const VOLUME_ID: VolumeId = { system: '6-3', grade: 2, term: 1 };
/** Attempts on each day, ending today. */
const DAILY_ATTEMPT_COUNTS = [6, 9, 0, 7, 12, 4, 0, 8, 10, 5, 14, 0, 9, 6];
const TEST_ITEM_COUNT = 5;
const MISS_REASONS = ['order', 'end', 'start', 'path'] as const;
const SAMPLE_WORDS = [
  { text: '看见', pinyin: ['kàn', 'jiàn'] },
  { text: '那边', pinyin: ['nà', 'biān'] },
  { text: '头顶', pinyin: ['tóu', 'dǐng'] },
  { text: '眼睛', pinyin: ['yǎn', 'jing'] },
];

interface SampleContext {
  dispatch: AppDispatch;
  clock: FakeClock;
  library: CharacterLibrary;
}

/** `missedFraction` is the share of the strokes that need a second try. */
async function addAttempt(
  { dispatch, clock, library }: SampleContext,
  options: Omit<AttemptOptions, 'grid'>,
  missedFraction: number,
): Promise<void> {
  const strokes = (await library.loadCharacter(options.code))?.glyph?.strokes;
  if (!strokes) throw new Error(`sample code ${options.code} has no stroke data`);
  const misses = Array.from(
    { length: Math.round(strokes.length * missedFraction) },
    (_, index): StrokeMiss => ({
      strokeIndex: (index + 1) % strokes.length,
      reason: MISS_REASONS[(strokes.length + index) % MISS_REASONS.length],
    }),
  );
  const medians = strokes.map((stroke) => stroke.median);
  const strokeResults = createSampleStrokeResults(medians, misses, clock.now() % 7);
  const attemptId = dispatch(startAttempt({ ...options, grid: 'mi' }));
  clock.advance(strokes.length * 1000);
  const scores = scoreAttempt(strokes, strokeResults);
  await dispatch(completeAttempt(attemptId, { ...scores, misses: misses.length, strokeResults }));
}

async function addDailyAttempts(context: SampleContext, items: readonly ListItem[]): Promise<void> {
  let serialNumber = 0;
  for (const attemptCount of DAILY_ATTEMPT_COUNTS) {
    context.clock.advance(DAY_MS);
    for (let index = 0; index < attemptCount; index++, serialNumber++) {
      const item = items[(serialNumber * 7) % items.length];
      const kind = serialNumber % 3 === 0 ? 'dictation' : 'practice';
      await addAttempt(context, { ...item, kind }, serialNumber % 15 === 0 ? 0.7 : (serialNumber % 4) / 12);
    }
  }
}

/**
 * Adds a pupil with two weeks of history, who ends up active, and an adult without a grade. It sets `clock`
 * back, and leaves it within half an hour before its original time.
 */
export async function addSampleProfiles(
  dispatch: AppDispatch,
  clock: FakeClock,
  library: CharacterLibrary,
): Promise<void> {
  const context = { dispatch, clock, library };
  const { lessons } = await library.loadVolume(VOLUME_ID);
  const [lesson] = lessons;
  const lessonId = { ...VOLUME_ID, order: lesson.order };
  clock.advance(-DAILY_ATTEMPT_COUNTS.length * DAY_MS - 30 * 60_000);

  const pupilId = dispatch(createProfile({ name: '小明', system: VOLUME_ID.system, grade: VOLUME_ID.grade }));
  dispatch(setCurrentLesson(lessonId));
  const items = lessons.slice(0, 3).flatMap(({ writing }) => writing);
  await addDailyAttempts(context, items.slice(2));

  const testItems = items.slice(2, 2 + TEST_ITEM_COUNT);
  const testId = dispatch(startTest({ type: 'lesson', lessonId, title: lesson.title }, testItems));
  for (const [itemIndex, item] of testItems.entries()) {
    await addAttempt(
      context,
      { ...item, kind: 'test', testItem: { testId, itemIndex } },
      itemIndex % 2 === 1 ? 0.8 : 0,
    );
  }

  dispatch(addFavorite({ code: '火' }));
  dispatch(saveWordList({ title: '周一听写', words: SAMPLE_WORDS }));
  dispatch(
    saveSheet({
      title: lesson.title,
      kind: 'tracing',
      text: lesson.writing.map((item) => item.code).join(''),
      readings: lesson.writing.map((item) => item.reading ?? null),
      grid: 'tian',
      traceRows: 1,
      modelStyle: 'faint',
      showPinyin: true,
      cellSize: 'standard',
      leftHanded: false,
      includeAnswers: false,
    }),
  );

  dispatch(createProfile({ name: 'Emma', system: '6-3', grade: null }));
  await dispatch(switchProfile(pupilId));
}
