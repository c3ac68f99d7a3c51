import { screen } from '@testing-library/react-native';
import { openWordList, saveList } from '../../dev/testing/dictation';
import { writeCharacter } from '../../dev/testing/drawing';
import { findRareCode } from '../../dev/testing/findCharacter';
import { enterText, loadStoredStore, pressControl, renderApp } from '../../dev/testing/renderApp';
import { doubleTapControl } from '../../dev/testing/taps';
import { selectWordLists } from '../features/wordLists/wordListsSlice';
import { commonStrings } from '../locales/common';
import { homeStrings } from '../locales/home';

async function openEditor() {
  const services = await renderApp();
  await pressControl('Tests');
  await pressControl(/^New list/);
  return services;
}

async function openSavedList() {
  const services = await renderApp({
    prepare: (dispatch) => dispatch(saveList('Monday', ['长大 cháng dà', '看见 kàn jiàn'])),
  });
  await openWordList('Monday');
  return services;
}

async function pasteMessage(message) {
  await enterText('The teacher’s words', message);
  await pressControl('Find words');
}

async function loadLists(services) {
  return selectWordLists((await loadStoredStore(services)).getState()).map(({ title, words }) => [
    title,
    ...words.map(({ text, pinyin }) => [text, ...pinyin].join(' ')),
  ]);
}

describe('a new list', () => {
  it("saves the confirmed words of a teacher's message, and opens the list", async () => {
    const services = await openEditor();
    await pasteMessage('各位家长好！\n1.看见\u30002.哪里，行（háng）、看见；眼睛🌹[微笑]');
    await pressControl('Remove 哪里 nǎ lǐ');
    await pressControl('Add 微笑');
    await enterText('Name', ' Tuesday ');

    await pressControl('Save');

    expect(await loadLists(services)).toEqual([
      ['Tuesday', '看见 kàn jiàn', '行 háng', '眼睛 yǎn jing', '微笑 wēi xiào'],
    ]);
    expect(screen.getByLabelText('Delete list')).toBeOnTheScreen();
  });

  it.each([
    [
      '201 words',
      Array.from({ length: 201 }, (_, index) => String.fromCodePoint(0x6c00 + index)).join(' '),
      /makes 201 words, and a list holds 200/,
    ],
    ['a huge paste', '看见 '.repeat(100_000), /too long/],
    ['a message without words', 'hello 🙂', /No words found/],
  ])('refuses %s with a message', async (_, message, expectedError) => {
    await openEditor();

    await pasteMessage(message);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it.each([
    ['a run that is too long for a word', '生字：两哪宽顶眼睛肚皮孩跳', '两哪宽顶眼睛肚皮孩跳'],
    ['a long run that was taken as one word', '两哪宽顶孩', '两哪宽顶孩'],
  ])('splits %s into characters', async (_, message, expectedCodes) => {
    const services = await openEditor();
    await pasteMessage(message);

    await pressControl(/Split into \d+ characters/);
    await pressControl('Save');

    const [[, ...entries]] = await loadLists(services);
    expect(entries.map((entry) => entry.split(' ')[0])).toEqual([...expectedCodes]);
  });

  it('names the characters without stroke data', async () => {
    const code = await findRareCode(({ glyph }) => !glyph);
    await openEditor();

    await pasteMessage(`看见 ${code} \u{20000}`);

    expect(screen.getByText(new RegExp(`^No stroke data.*: ${code} \u{20000}$`))).toBeOnTheScreen();
  });

  it('stays at the confirmation on a double tap of Find words', async () => {
    const services = await openEditor();
    await enterText('The teacher’s words', '看见');

    await doubleTapControl('Find words', 'Save');

    expect(await loadLists(services)).toEqual([]);
  });

  it('cannot be saved without a name', async () => {
    await openEditor();
    await pasteMessage('看见');

    await enterText('Name', ' ');

    expect(screen.getByText('Give the list a name.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  it('asks before pasted text is lost', async () => {
    await openEditor();
    await enterText('The teacher’s words', '看见');

    await pressControl('Back');

    expect(screen.getByLabelText('Keep editing')).toBeOnTheScreen();
  });
});

describe('a saved list', () => {
  it('keeps its pinyin when words are added', async () => {
    const services = await openSavedList();
    await pressControl('Edit list');
    await pressControl('Add words');
    await pasteMessage('看见 头顶');

    await pressControl('Save');

    expect(await loadLists(services)).toEqual([
      ['Monday', '长大 cháng dà', '看见 kàn jiàn', '头顶 tóu dǐng'],
    ]);
    expect(screen.getByText('3 words')).toBeOnTheScreen();
  });

  it('is finished without its characters that have no stroke data', async () => {
    await renderApp({ prepare: (dispatch) => dispatch(saveList('Monday', ['\u{20000} hē', '十 shí'])) });
    await openWordList('Monday');
    await pressControl(homeStrings.en.startPractice);

    await writeCharacter('十');
    await pressControl('Done');

    expect(screen.getByText(commonStrings.en.wellWrittenCount(1, 1))).toBeOnTheScreen();
  });

  it('is deleted after confirmation', async () => {
    const services = await openSavedList();
    await pressControl('Delete list');

    await pressControl('Delete');

    expect(await loadLists(services)).toEqual([]);
    expect(screen.getByText('No lists yet')).toBeOnTheScreen();
  });
});
