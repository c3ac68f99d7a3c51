import { screen } from '@testing-library/react-native';
import { enterText, pressControl, renderApp } from '../../dev/testing/renderApp';

const RESULT_LABEL = /^\p{Script=Han}, /u;

async function openSearch() {
  await renderApp();
  await pressControl('Search characters or pinyin');
}

function listResultCodes() {
  return screen.getAllByLabelText(RESULT_LABEL).map((row) => [...row.props.accessibilityLabel][0]);
}

it('lists a result with its pinyin and stroke count', async () => {
  await openSearch();

  await enterText('Search', 'huo');

  expect(screen.getByLabelText('火, huǒ, 4 strokes')).toBeOnTheScreen();
});

it('finds pinyin that is typed in character mode', async () => {
  await openSearch();
  await pressControl('Character');

  await enterText('Search', ' ＨＵＯ３ ');

  expect(listResultCodes()[0]).toBe('火');
});

it('lists each character of a pasted sentence in order', async () => {
  await openSearch();

  await enterText('Search', '你好，世界！');

  expect(listResultCodes()).toEqual(['你', '好', '世', '界']);
});

it('says when nothing matches', async () => {
  await openSearch();

  await enterText('Search', 'qqq');

  expect(screen.getByText('No character found')).toBeOnTheScreen();
});

it('refuses an overlong query with its limit', async () => {
  await openSearch();

  await enterText('Search', '字'.repeat(5000));

  expect(screen.getByText(/up to 200 characters/)).toBeOnTheScreen();
});

it('never writes text back into the field, which would end a composition', async () => {
  await openSearch();

  await enterText('Search', 'hu o');

  expect(screen.getByLabelText('Search')).not.toHaveProp('value');
});

it('searches by a picked stroke count', async () => {
  await openSearch();
  await pressControl('Strokes');

  await pressControl('2 strokes');

  expect(screen.getByLabelText('人, rén, 2 strokes')).toBeOnTheScreen();
});

it('searches by a typed stroke count', async () => {
  await openSearch();

  await enterText('Search', '２画');

  expect(screen.getByLabelText('人, rén, 2 strokes')).toBeOnTheScreen();
});

it('searches by an attached radical form and a residual count', async () => {
  await openSearch();
  await pressControl('Radical');
  await pressControl('Radical 氵 水');

  await pressControl('+3');

  expect(screen.getByLabelText('江, jiāng, 6 strokes')).toBeOnTheScreen();
});

it('offers only the residual counts that have results', async () => {
  await openSearch();
  await pressControl('Radical');

  await pressControl(/^Radical 飞( 飛)?$/);

  expect(screen.getByLabelText('+0')).toBeOnTheScreen();
  expect(screen.queryByLabelText('+1')).toBeNull();
});
