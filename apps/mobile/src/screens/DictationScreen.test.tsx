import { screen } from '@testing-library/react-native';
import {
  answerQuestion,
  getPromptLabel,
  giveUpQuestion,
  openWordList,
  saveList,
} from '../../dev/testing/dictation';
import { drawStroke, layOutCanvas, loadMedians, writeCharacter } from '../../dev/testing/drawing';
import { loadStoredStore, openCharacter, pressControl, renderApp } from '../../dev/testing/renderApp';
import { doubleTapControl } from '../../dev/testing/taps';
import { selectFavorites } from '../features/favorites/favoritesSlice';
import { loadAttempt } from '../features/history/historyQueries';
import { setLanguage } from '../features/settings/preferencesSlice';
import { updateSettings } from '../features/settings/settingsSlice';

async function openCharacterDictation(code, options) {
  const services = await renderApp(options);
  await openCharacter(code);
  await pressControl('Dictation');
  await layOutCanvas();
  return services;
}

async function openWordDictation(entries) {
  const services = await renderApp({ prepare: (dispatch) => dispatch(saveList('Monday', entries)) });
  await openWordList('Monday');
  await pressControl('Dictation');
  await layOutCanvas();
  return services;
}

async function loadOutcome(services) {
  const store = await loadStoredStore(services);
  return { attempt: await store.dispatch(loadAttempt(1)), favorites: selectFavorites(store.getState()) };
}

describe('one character', () => {
  it('acceptance check 6: a score of 40 adds the character to Favourites with errorCount 1', async () => {
    const services = await openCharacterDictation('两');

    await answerQuestion('两', { missedStrokeCount: 6 });

    expect(screen.getByTestId('score')).toHaveTextContent('40');
    expect(await loadOutcome(services)).toMatchObject({
      attempt: { kind: 'dictation', state: 'completed', score: 40 },
      favorites: [{ code: '两', errorCount: 1 }],
    });
  });

  it('shows the character in no text, label, model or hint', async () => {
    await openCharacterDictation('妈');
    const medians = await loadMedians('妈');

    for (let missCount = 0; missCount < 3; missCount++) await drawStroke(medians[4]);

    expect(getPromptLabel()).toBe('mā character to write, ma character to write');
    expect([
      screen.queryByText(/妈/),
      screen.queryByLabelText(/妈/),
      screen.queryByTestId(/ghost|hint/),
    ]).toEqual([null, null, null]);
  });

  it('keeps its result open on a double tap of See result', async () => {
    await openCharacterDictation('火');
    await pressControl('I don’t know');

    await doubleTapControl('See result', 'Done');

    expect(screen.getByLabelText('Retry')).toBeOnTheScreen();
  });

  it('demonstrates the character on "I don’t know"', async () => {
    await openCharacterDictation('火');

    await pressControl('I don’t know');

    expect(screen.getByTestId('demonstrated-stroke-1')).toBeOnTheScreen();
  });

  it('saves "I don’t know" as a failure with score 0', async () => {
    const services = await openCharacterDictation('火');

    await pressControl('I don’t know');

    expect(await loadOutcome(services)).toMatchObject({
      attempt: { state: 'completed', score: 0 },
      favorites: [{ code: '火', errorCount: 1 }],
    });
  });

  it('abandons the attempt without a penalty when the learner leaves', async () => {
    const services = await openCharacterDictation('火');
    await drawStroke((await loadMedians('火'))[0]);

    await pressControl('Close');

    expect(await loadOutcome(services)).toMatchObject({ attempt: { state: 'abandoned' }, favorites: [] });
  });
});

describe('the meaning cue', () => {
  async function openChineseDictation(entry) {
    await renderApp({
      prepare(dispatch) {
        dispatch(saveList('Monday', [entry]));
        dispatch(setLanguage('zh'));
      },
    });
    for (const label of ['测验', /^全部词单/, /^Monday,/, '听写']) await pressControl(label);
  }

  it('is shown in Chinese where the word fits several characters', async () => {
    await openChineseDictation('她们 tā men');

    expect(screen.getByText(/^意思：/)).toBeOnTheScreen();
  });

  it('is not shown in Chinese where the word identifies the character', async () => {
    await openChineseDictation('脑袋 nǎo dai');

    expect(screen.queryByText(/^意思：/)).toBeNull();
  });

  it('is shown in English even where the word identifies the character', async () => {
    await openWordDictation(['脑袋 nǎo dai']);

    expect(screen.getByText(/^Meaning: .*brain/)).toBeOnTheScreen();
  });
});

describe('closing after an answer', () => {
  async function closeDuringSecondCharacter() {
    const services = await openWordDictation(['大人 dà rén', '火山 huǒ shān']);
    await answerQuestion('大');
    await drawStroke((await loadMedians('人'))[0]);
    await pressControl('Close');
    return services;
  }

  it('continues at the same character on Keep going', async () => {
    await closeDuringSecondCharacter();

    await pressControl('Keep going');

    expect(getPromptLabel()).toBe('dà 大, rén character to write');
  });

  it('shows the result so far on Finish', async () => {
    await closeDuringSecondCharacter();

    await pressControl('Finish');

    expect(screen.getByText('1/1')).toBeOnTheScreen();
    expect(screen.getByText('3 more not asked')).toBeOnTheScreen();
  });

  it('gives the unfinished character no penalty', async () => {
    const services = await closeDuringSecondCharacter();

    await pressControl('Finish');

    expect((await loadOutcome(services)).favorites).toEqual([]);
  });

  it('counts a character that is still being demonstrated', async () => {
    await openWordDictation(['大人 dà rén']);
    await pressControl('I don’t know');
    await pressControl('Close');

    await pressControl('Finish');

    expect(screen.getByText('0/1')).toBeOnTheScreen();
  });

  it('shows the result without asking in the pause after the last character', async () => {
    await openWordDictation(['大人 dà rén']);
    await answerQuestion('大');
    await writeCharacter('人');

    await pressControl('Close');

    expect(screen.getByText('2/2')).toBeOnTheScreen();
  });
});

describe('speech', () => {
  it('speaks the prompt once, and again on replay', async () => {
    const { speechSynthesizer } = await openCharacterDictation('妈');

    await pressControl('Listen again');

    expect(speechSynthesizer.speak.mock.calls).toEqual([['妈，妈妈的妈'], ['妈，妈妈的妈']]);
  });

  it('stays silent while sound is off', async () => {
    const prepare = (dispatch) => dispatch(updateSettings({ soundEnabled: false }));

    const { speechSynthesizer } = await openCharacterDictation('妈', { prepare });

    expect(speechSynthesizer.speak).not.toHaveBeenCalled();
  });

  it('offers no replay without a Chinese voice', async () => {
    const speechSynthesizer = { hasChineseVoice: async () => false, speak: jest.fn(), stop: jest.fn() };

    await openCharacterDictation('妈', { services: { speechSynthesizer } });

    expect(screen.queryByLabelText('Listen again')).toBeNull();
  });
});

describe('whole words', () => {
  it('fills a slot with each finished character', async () => {
    await openWordDictation(['大人 dà rén']);
    expect(getPromptLabel()).toBe('dà character to write, rén blank');

    await answerQuestion('大');

    expect(getPromptLabel()).toBe('dà 大, rén character to write');
  });

  it('speaks the word once, not for each character', async () => {
    const { speechSynthesizer } = await openWordDictation(['大人 dà rén']);

    await answerQuestion('大');

    expect(speechSynthesizer.speak.mock.calls).toEqual([['大人']]);
  });

  it('covers a finished character that the word needs again', async () => {
    await openWordDictation(['人人 rén rén']);

    await answerQuestion('人');

    expect(getPromptLabel()).toBe('rén already written, rén character to write');
  });

  it('does not give up the next character on a double tap of Next', async () => {
    await openWordDictation(['大人 dà rén']);
    await pressControl('I don’t know');

    await doubleTapControl('Next', 'I don’t know');

    expect(getPromptLabel()).toBe('dà 大, rén character to write');
  });

  it('counts each character, and none without stroke data', async () => {
    await openWordDictation(['大人 dà rén', '\u{20000} hē']);
    await answerQuestion('大');
    await giveUpQuestion();

    await pressControl('Skip');

    expect(screen.getByText('1/2')).toBeOnTheScreen();
    expect(screen.getByLabelText('人, rén, Did not know')).toBeOnTheScreen();
    expect(screen.getByText('Skipped for lack of stroke data: \u{20000}')).toBeOnTheScreen();
  });
});
