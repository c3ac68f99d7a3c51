import { createFakeClock } from '../fakes/fakeClock';
import { createFakeIdGenerator } from '../fakes/fakeIdGenerator';
import { createMemoryFileStore } from '../fakes/memoryFiles';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { createSampleStrokeResults } from '../fakes/sampleStrokeResults';
import { completeAttempt, startAttempt } from '../../src/features/history/attemptThunks';
import { getToday } from '../../src/features/history/today';
import { createProfile } from '../../src/features/profiles/profileThunks';
import { cacheDefinition } from '../../src/features/definitions/definitionsSlice';
import { setLanguage } from '../../src/features/settings/preferencesSlice';
import { updateSettings } from '../../src/features/settings/settingsSlice';
import { saveSheet } from '../../src/features/sheets/sheetsSlice';
import { startTest } from '../../src/features/tests/testThunks';
import { saveWordList } from '../../src/features/wordLists/wordListsSlice';
import { createAppStore } from '../../src/features/appState/createAppStore';

// prettier-ignore
const MEDIANS = [
  [[250, 350], [290, 430], [320, 500]],
  [[760, 290], [700, 370], [620, 430]],
  [[490, 110], [490, 480], [400, 740], [170, 890]],
  [[510, 540], [680, 790], [930, 880]],
];

export const TEST_ITEMS = [...'一二三四五'].map((code) => ({ code }));

export const SHEET_FIELDS = {
  title: '第一课',
  kind: 'tracing',
  text: '长大',
  readings: ['zhǎng', null],
  grid: 'tian',
  traceRows: 3,
  modelStyle: 'faint',
  showPinyin: true,
  cellSize: 'standard',
  leftHanded: false,
  includeAnswers: false,
};

export const WORD_LIST_FIELDS = { title: '周一听写', words: [{ text: '看见', pinyin: ['kàn', 'jiàn'] }] };

/** Shared, so that ids stay unique across restarts and devices. */
const sharedIdGenerator = createFakeIdGenerator();

/** Launches a store and waits until everything is loaded and saved. */
export async function launchApp({
  storage = createMemoryStorage(),
  clock = createFakeClock(),
  idGenerator = sharedIdGenerator,
} = {}) {
  const fileStore = createMemoryFileStore(clock);
  const { store, flush } = createAppStore({
    keyValueStorage: storage,
    temporaryFileStore: fileStore,
    clock,
    idGenerator,
  });
  await flush();
  return {
    storage,
    clock,
    fileStore,
    flush,
    dispatch: store.dispatch,
    select: (selector, ...parameters) => selector(store.getState(), ...parameters),
    getToday: () => getToday(clock),
    async restart() {
      await flush();
      return launchApp({ storage, clock, idGenerator });
    },
  };
}

export function addProfile(app, fields = {}) {
  app.clock.advance(1000);
  return app.dispatch(createProfile({ name: '小明', system: '6-3', grade: 2, ...fields }));
}

export async function launchAppWithProfile(options) {
  const app = await launchApp(options);
  addProfile(app);
  await app.flush();
  return app;
}

export function createAttemptResult({ score = 90, misses = [] } = {}) {
  return {
    score,
    structureScore: 80,
    misses: misses.length,
    strokeResults: createSampleStrokeResults(MEDIANS, misses),
  };
}

/** Starts and completes an attempt. */
export function writeCharacter(app, code, { score, misses, ...options } = {}) {
  const attemptId = app.dispatch(startAttempt({ code, kind: 'practice', grid: 'mi', ...options }));
  app.clock.advance(10_000);
  return app.dispatch(completeAttempt(attemptId, createAttemptResult({ score, misses })));
}

export function dictateCharacter(app, code, score) {
  return writeCharacter(app, code, { kind: 'dictation', score });
}

export function answerTestItem(app, testId, itemIndex, score) {
  const { code } = TEST_ITEMS[itemIndex];
  return writeCharacter(app, code, { kind: 'test', score, testItem: { testId, itemIndex } });
}

/** Gives the active profile a row in every table. */
export async function addRowToEveryTable(app) {
  app.clock.advance(1000);
  app.dispatch(setLanguage('zh'));
  app.dispatch(updateSettings({ grid: 'tian' }));
  app.dispatch(cacheDefinition({ char: '火', senses: [{ text: 'fire', examples: [] }] }));
  app.dispatch(saveSheet(SHEET_FIELDS));
  app.dispatch(saveWordList(WORD_LIST_FIELDS));
  await writeCharacter(app, '火', {
    kind: 'dictation',
    score: 40,
    misses: [{ strokeIndex: 2, reason: 'order' }],
  });
  const testId = app.dispatch(startTest({ type: 'favorites' }, TEST_ITEMS));
  for (const itemIndex of TEST_ITEMS.keys())
    await answerTestItem(app, testId, itemIndex, 50 + itemIndex * 10);
  await app.flush();
}
