import { screen } from '@testing-library/react-native';
import { answerQuestion, getPromptLabel, giveUpQuestion, saveList } from '../../dev/testing/dictation';
import { drawStroke, loadMedians, writeCharacter } from '../../dev/testing/drawing';
import { advanceTime, launchApp, pressControl, renderApp } from '../../dev/testing/renderApp';

const CODES = { rén: '人', bā: '八', shí: '十', èr: '二', dà: '大' };
const FAILED_CODES = ['人', '大'];

async function startTestOfFive() {
  const entries = Object.entries(CODES).map(([syllable, code]) => `${code} ${syllable}`);
  const services = await renderApp({ prepare: (dispatch) => dispatch(saveList('Monday', entries)) });
  await pressControl('Tests');
  await pressControl('Own list');
  await pressControl('Start test');
  return services;
}

function getAskedCode() {
  return CODES[/(\S+) character to write/.exec(getPromptLabel())[1]];
}

async function answerItems(count) {
  for (let index = 0; index < count; index++) {
    const code = getAskedCode();
    await answerQuestion(code, { missedStrokeCount: FAILED_CODES.includes(code) ? 2 : 0 });
  }
  await advanceTime();
}

describe('a test', () => {
  it('resumes from Home at its item after a kill', async () => {
    const services = await startTestOfFive();
    await answerItems(1);
    await giveUpQuestion();
    const interruptedCode = getAskedCode();
    await drawStroke((await loadMedians(interruptedCode))[0]);

    await launchApp(services);
    await pressControl('Resume');

    expect(screen.getByText('3 / 5')).toBeOnTheScreen();
    expect(getAskedCode()).toBe(interruptedCode);
  });

  it('closes without asking while it is unfinished', async () => {
    await startTestOfFive();
    await answerItems(1);

    await pressControl('Close');

    expect(screen.getByLabelText('Resume')).toBeOnTheScreen();
  });

  it('shows its result when it is closed in the pause after the last stroke', async () => {
    await startTestOfFive();
    for (let index = 0; index < 4; index++) await giveUpQuestion();
    await writeCharacter(getAskedCode());

    await pressControl('Close');

    expect(screen.getByText('1/5')).toBeOnTheScreen();
  });

  it('acceptance check 7: passing 3 of 5 shows 3/5 and lists the 2 failures', async () => {
    await startTestOfFive();

    await answerItems(5);

    expect(screen.getByText('3/5')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/, Score \d+$/)).toHaveLength(2);
    expect(
      screen
        .getAllByTestId(/^ink-/)
        .map(({ props }) => props.testID)
        .sort(),
    ).toEqual(['ink-人', 'ink-大']);
  });
});
