import { screen } from '@testing-library/react-native';
import { enterText, loadStoredStore, pressControl, renderApp } from '../../dev/testing/renderApp';
import { addFavorite } from '../features/favorites/favoriteThunks';
import { selectSheets } from '../features/sheets/sheetsSlice';
import { saveWordList } from '../features/wordLists/wordListsSlice';

async function openBuilder(prepare) {
  const services = await renderApp({ prepare });
  await pressControl('Sheets');
  return services;
}

async function loadSavedSheets(services) {
  return selectSheets((await loadStoredStore(services)).getState());
}

describe('Sheet Builder', () => {
  it('opens from Textbook with the lesson’s title and characters', async () => {
    await renderApp();
    await pressControl('Textbook');
    await pressControl(/小蝌蚪找妈妈/);

    await pressControl('Make sheet');

    expect(screen.getByDisplayValue('小蝌蚪找妈妈')).toBeOnTheScreen();
    expect(screen.getByDisplayValue(/^两 条 哪/)).toBeOnTheScreen();
  });

  it('turns a lesson’s characters into their words on switching to a words sheet', async () => {
    await renderApp();
    await pressControl('Textbook');
    await pressControl(/小蝌蚪找妈妈/);
    await pressControl('Make sheet');

    await pressControl('Pinyin to words');

    expect(screen.getByDisplayValue(/哪里.*孩子/)).toBeOnTheScreen();
  });

  it.each([
    ['Save as a new sheet', ['春夏', '秋冬']],
    ['Replace “First”', ['秋冬']],
  ])('asks before saving other characters over a saved sheet: %s', async (choice, expectedTexts) => {
    const services = await openBuilder();
    await enterText('Title', 'First');
    await enterText('Characters', '春夏');
    await pressControl('Save sheet');
    await enterText('Characters', '秋冬');
    await pressControl('Save sheet');

    await pressControl(choice);

    expect((await loadSavedSheets(services)).map((sheet) => sheet.text).sort()).toEqual(expectedTexts);
  });

  it('asks for a character instead of previewing an empty sheet', async () => {
    await openBuilder();

    await pressControl('Preview');

    expect(screen.getByText('Enter at least one Chinese character.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Share PDF')).toBeNull();
  });

  it('names the non-Han text and the characters without stroke data, and keeps duplicates', async () => {
    await openBuilder();

    await enterText('Characters', '火 abc 火 \u{2A6D6}');

    expect(screen.getByText('Not Chinese characters, so left out: abc')).toBeOnTheScreen();
    expect(screen.getByText('No stroke data, so left out: \u{2A6D6}')).toBeOnTheScreen();
    expect(screen.getAllByLabelText('火 huǒ')).toHaveLength(2);
  });

  it('saves nothing over 60 characters until the user chooses to keep the first 60', async () => {
    const services = await openBuilder();
    await enterText('Characters', `${'火'.repeat(60)}水木`);

    await pressControl('Save sheet');
    expect(screen.getByText('There are 62 characters and a sheet holds 60. Remove 2.')).toBeOnTheScreen();
    expect(await loadSavedSheets(services)).toEqual([]);
    await pressControl('Keep the first 60');
    await pressControl('Save sheet');

    expect(await loadSavedSheets(services)).toMatchObject([{ text: '火'.repeat(60) }]);
  });

  it('changes a polyphone’s reading on a tap, and keeps it when text is typed before it', async () => {
    await openBuilder();
    await enterText('Characters', '长大');

    await pressControl('长 zhǎng');
    await enterText('Characters', '我长大');

    expect(screen.getByLabelText('长 cháng')).toBeOnTheScreen();
  });

  it('adds the current lesson, the favourites and an own list with their readings', async () => {
    await openBuilder((dispatch) => {
      dispatch(addFavorite({ code: '行', reading: 'háng' }));
      dispatch(saveWordList({ title: 'Monday', words: [{ text: '朝阳', pinyin: ['zhāo', 'yáng'] }] }));
    });

    for (const label of [/^Writing, /, /^Favourites, 行/, /^Monday, /]) {
      await pressControl('Add from a lesson or list');
      await pressControl(label);
    }

    expect(screen.getByDisplayValue('小蝌蚪找妈妈')).toBeOnTheScreen();
    expect(screen.getByDisplayValue(/^两 .* 行 朝阳$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('行 háng')).toBeOnTheScreen();
    expect(screen.getByLabelText('朝 zhāo')).toBeOnTheScreen();
  });

  it('reduces a pasted message to its words and their bracketed readings', async () => {
    await openBuilder();
    await pressControl('Pinyin to words');
    await enterText('Words', '各位家长好！今晚听写：看见、朝(cháo)阳');

    await pressControl('Keep only the words');

    expect(screen.getByDisplayValue('看见 朝阳')).toBeOnTheScreen();
    expect(screen.getByLabelText('朝 cháo')).toBeOnTheScreen();
  });

  it('asks before typed text is discarded', async () => {
    await openBuilder();
    await enterText('Characters', '火');

    await pressControl('Back');
    await pressControl('Keep editing');
    expect(screen.getByText('Sheet Builder')).toBeOnTheScreen();
    await pressControl('Back');
    await pressControl('Discard');

    expect(screen.queryByText('Sheet Builder')).toBeNull();
  });

  it('replaces the sheet that the preview saved, and then leaves without a question', async () => {
    const services = await openBuilder();
    await enterText('Characters', '火');
    await pressControl('Preview');
    await pressControl('Save sheet');
    await pressControl('Back');

    await enterText('Characters', '火水');
    await pressControl('Save sheet');
    await pressControl(/^Replace /);
    await pressControl('Back');

    expect(screen.queryByText('Sheet Builder')).toBeNull();
    expect(await loadSavedSheets(services)).toMatchObject([{ text: '火水' }]);
  });
});
