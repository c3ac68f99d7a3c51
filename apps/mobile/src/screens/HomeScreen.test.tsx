import { DAY_MS } from '@inkgrid/core';
import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp, pressControl, renderApp } from '../../dev/testing/renderApp';
import { storeAttempts } from '../../dev/testing/storeAttempts';
import { addFavorite } from '../features/favorites/favoriteThunks';
import { setCurrentLesson } from '../features/profiles/profileThunks';

const ADULT_PROFILE = { name: 'Emma', system: '6-3', grade: null };
const FIRST_LESSON_CODES = '两条哪宽那短孩成';

it('marks a character that is written well', async () => {
  await renderApp({ prepare: (dispatch) => storeAttempts(dispatch, '两') });

  expect(screen.getByLabelText('两, liǎng, written well')).toBeOnTheScreen();
});

it('continues practice at the first character not yet written well', async () => {
  await renderApp({ prepare: (dispatch) => storeAttempts(dispatch, '两条') });

  await pressControl('Continue');

  expect(screen.getByText('3 / 8')).toBeOnTheScreen();
});

it('offers the next lesson once this one is finished', async () => {
  await renderApp({ prepare: (dispatch) => storeAttempts(dispatch, FIRST_LESSON_CODES) });

  await pressControl('Next lesson');

  expect(screen.getByText('Grade 2, term 1 · Lesson 2')).toBeOnTheScreen();
});

it('leads past a lesson that has no characters', async () => {
  await renderApp({
    prepare: (dispatch) => dispatch(setCurrentLesson({ system: '6-3', grade: 1, term: 1, order: 6 })),
  });

  await pressControl('Next lesson');

  expect(screen.getByText('b p m f')).toBeOnTheScreen();
});

it('keeps a changed lesson after a relaunch', async () => {
  const services = await renderApp();
  await pressControl('Change lesson');
  await pressControl(/植物妈妈有办法/);

  await launchApp(services);

  expect(screen.getByText('Grade 2, term 1 · Lesson 3')).toBeOnTheScreen();
});

it('shows a level list to a profile without a grade', async () => {
  await renderApp({ profile: ADULT_PROFILE });

  expect(screen.getByText('HSK 1')).toBeOnTheScreen();
  expect(screen.getByText('0 of 174 written well')).toBeOnTheScreen();
});

it('shows the level that the learner chose', async () => {
  await renderApp({ profile: ADULT_PROFILE });
  await pressControl('Change level');
  await pressControl('HSK 3');
  await pressControl('Show on Home');

  await pressControl('Back');

  expect(screen.getByText('0 of 270 written well')).toBeOnTheScreen();
});

it('counts today’s attempts', async () => {
  await renderApp({ prepare: (dispatch) => storeAttempts(dispatch, '火水') });

  expect(screen.getByText('2 attempts today')).toBeOnTheScreen();
});

it('starts a new count after midnight, while it stays open', async () => {
  const { clock } = await renderApp({ prepare: (dispatch) => storeAttempts(dispatch, '火水') });

  clock.advance(DAY_MS);
  await advanceTime(60_000);

  expect(screen.getByText('0 attempts today')).toBeOnTheScreen();
});

it('starts a dictation of the favourites that are due', async () => {
  await renderApp({ prepare: (dispatch) => dispatch(addFavorite({ code: '火' })) });

  await pressControl('Review 1 character');

  expect(screen.getByRole('heading', { name: 'Dictation' })).toBeOnTheScreen();
});
