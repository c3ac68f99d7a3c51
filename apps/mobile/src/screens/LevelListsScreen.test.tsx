import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../dev/testing/renderApp';
import { storeAttempts } from '../../dev/testing/storeAttempts';

it('shows the progress through a level', async () => {
  await renderApp({ prepare: (dispatch) => storeAttempts(dispatch, '一二鼎') });
  await pressControl('Levels');

  await pressControl('Preschool');

  expect(screen.getByText('2 of 300 written well')).toBeOnTheScreen();
});

it('offers the 2025 syllabus beside HSK 2.0', async () => {
  await renderApp();
  await pressControl('Levels');

  await pressControl('HSK 2025');

  expect(screen.getByText('0 of 246 written well')).toBeOnTheScreen();
});

it('renders only the first rows of a long list', async () => {
  await renderApp();

  await pressControl('Levels');

  expect(screen.getByText('0 of 2500 written well')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^\p{Script=Han}/u).length).toBeLessThan(250);
});
