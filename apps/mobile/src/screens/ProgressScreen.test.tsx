import { DAY_MS } from '@inkgrid/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressControl, renderApp } from '../../dev/testing/renderApp';
import { storeAttempts } from '../../dev/testing/storeAttempts';
import { abandonAttempt, startAttempt } from '../features/history/attemptThunks';

const ORDER_MISS = { misses: [{ strokeIndex: 2, reason: 'order' }], score: 70 };

async function openProgress(prepare) {
  await renderApp({ prepare });
  await pressControl('Progress');
}

it('says what to do before the first attempt', async () => {
  await openProgress();

  expect(screen.getByText('No attempts yet')).toBeOnTheScreen();
});

it('leaves an abandoned attempt out of the average', async () => {
  await openProgress(async (dispatch) => {
    await storeAttempts(dispatch, '火', { score: 70 });
    await storeAttempts(dispatch, '水', { score: 90 });
    await dispatch(abandonAttempt(dispatch(startAttempt({ code: '木', kind: 'practice', grid: 'mi' }))));
  });

  expect(screen.getByLabelText('Average score, 80')).toBeOnTheScreen();
});

it('charts a day older than a week only in the 30-day view', async () => {
  await openProgress(async (dispatch, { clock }) => {
    await storeAttempts(dispatch, '火水木');
    clock.advance(10 * DAY_MS);
  });
  expect(screen.queryByLabelText('14 Sep, 3 attempts')).toBeNull();

  await pressControl('30 days');

  expect(screen.getByLabelText('14 Sep, 3 attempts')).toBeOnTheScreen();
});

it('names the stroke and reason most often missed', async () => {
  await openProgress((dispatch) => storeAttempts(dispatch, '火火', ORDER_MISS));

  expect(screen.getByLabelText('火, huǒ, Stroke 3: wrong order, 2 misses')).toBeOnTheScreen();
});

it('opens a past attempt with its stroke results', async () => {
  await openProgress((dispatch) => storeAttempts(dispatch, '火', ORDER_MISS));
  await pressControl(/^火,/);

  await pressControl('Score 70, Today · Practice');

  expect(screen.getByLabelText('Stroke 3, wrong order, missed 1 time')).toBeOnTheScreen();
});

it('loads older attempts at the end of the list', async () => {
  await openProgress((dispatch) => storeAttempts(dispatch, '火'.repeat(60), ORDER_MISS));
  await pressControl(/^火,/);
  const [firstTile] = screen.getAllByLabelText(/^Score 70/);

  fireEvent(firstTile, 'endReached');
  await advanceTime();

  expect(screen.getAllByLabelText(/^Score 70/)).toHaveLength(60);
});
