import { screen } from '@testing-library/react-native';
import { layOutCanvas } from '../../dev/testing/drawing';
import { pressControl, renderApp } from '../../dev/testing/renderApp';
import { addFavorite } from '../features/favorites/favoriteThunks';

async function openTextbook(options) {
  await renderApp(options);
  await pressControl('Textbook');
}

function listGradeLabels() {
  return screen.getAllByLabelText(/^Grade \d$/).map((segment) => segment.props.accessibilityLabel);
}

it('acceptance check 12: switching from 6-3 to 5-4 offers grades 1–5 and leaves favourites unchanged', async () => {
  await openTextbook({ prepare: (dispatch) => dispatch(addFavorite({ code: '火' })) });
  expect(listGradeLabels()).toHaveLength(6);

  await pressControl('5-4');

  expect(listGradeLabels()).toEqual(['Grade 1', 'Grade 2', 'Grade 3', 'Grade 4', 'Grade 5']);
  await pressControl('Favourites');
  expect(screen.getAllByLabelText(/^Remove /).map((star) => star.props.accessibilityLabel)).toEqual([
    'Remove 火',
  ]);
});

it('moves from grade 6 to grade 5 on switching to 5-4', async () => {
  await openTextbook();
  await pressControl('Grade 6');

  await pressControl('5-4');

  expect(screen.getByText('Grade 5, term 1')).toBeOnTheScreen();
});

it('says that a 5-4 volume uses the 6-3 lists', async () => {
  await openTextbook();

  await pressControl('5-4');

  expect(screen.getByText('The 5-4 books use the 6-3 lists here.')).toBeOnTheScreen();
});

it('offers the list that a lesson has in place of the one it lacks', async () => {
  await openTextbook();
  await pressControl('Grade 1');
  await pressControl(/天地人/);
  await pressControl('Writing');
  expect(screen.getByText('The book has no writing list for this lesson')).toBeOnTheScreen();

  await pressControl('Show recognition');

  expect(screen.getByLabelText('天, tiān')).toBeOnTheScreen();
});

it('carries the lesson’s reading into Practice', async () => {
  await openTextbook();
  await pressControl(/小蝌蚪找妈妈/);
  await pressControl('Words');
  await pressControl('边, bian');

  await pressControl('Practice');
  await layOutCanvas();

  expect(screen.getByText('bian')).toBeOnTheScreen();
});

it('makes a lesson the current one', async () => {
  await openTextbook();
  await pressControl(/我是什么/);

  await pressControl('Make this the current lesson');
  await pressControl('Back');
  await pressControl('Home');

  expect(screen.getByText('Grade 2, term 1 · Lesson 2')).toBeOnTheScreen();
});
