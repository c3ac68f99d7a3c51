import { screen } from '@testing-library/react-native';
import { saveWordList } from '../../src/features/wordLists/wordListsSlice';
import { writeCharacter } from './drawing';
import { advanceTime, pressControl } from './renderApp';

/** `entries` are written as `看见 kàn jiàn`. */
export function saveList(title, entries) {
  const words = entries.map((entry) => {
    const [text, ...pinyin] = entry.split(' ');
    return { text, pinyin };
  });
  return saveWordList({ title, words });
}

/** Goes from Home to the own list named `title`. */
export async function openWordList(title) {
  await pressControl('Tests');
  await pressControl(/^All lists/);
  await pressControl(new RegExp(`^${title},`));
}

/** The accessibility label of the prompt's slots. */
export function getPromptLabel() {
  return screen.getByLabelText(/character to write/).props['aria-label'];
}

/** Writes the character, and waits until it has shrunk into its slot and the next question is due. */
export async function answerQuestion(code, options) {
  await writeCharacter(code, options);
  await advanceTime(350);
  await advanceTime(500);
  await advanceTime();
}

export async function giveUpQuestion() {
  await pressControl('I don’t know');
  await pressControl(/^(Next|See result)$/);
}
