import { DAY_MS } from '@inkgrid/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, openCharacter, pressControl, renderApp } from '../../dev/testing/renderApp';
import { storeAttempts } from '../../dev/testing/storeAttempts';

const FAILED_DICTATION = { kind: 'dictation', score: 40 };

async function openFavorites(prepare) {
  await renderApp({ prepare });
  await pressControl('Favourites');
}

function listFavoriteCodes() {
  return screen.queryAllByLabelText(/^Remove /).map((star) => star.props.accessibilityLabel.at(-1));
}

it('prompts for the star while it is empty', async () => {
  await openFavorites();

  expect(screen.getByText(/Tap the star on any character/)).toBeOnTheScreen();
});

it('lists a character once its star is tapped', async () => {
  await renderApp();
  await openCharacter('火');

  await pressControl('Add to favourites');
  await pressControl('Back');
  await pressControl('Back');
  await pressControl('Favourites');

  expect(listFavoriteCodes()).toEqual(['火']);
});

it('sorts by the last error', async () => {
  await openFavorites(async (dispatch, { clock }) => {
    for (const code of '火水木火') {
      clock.advance(DAY_MS);
      await storeAttempts(dispatch, code, FAILED_DICTATION);
    }
  });

  expect(listFavoriteCodes()).toEqual(['火', '木', '水']);
});

it('removes a favourite whose row is swiped open', async () => {
  await openFavorites((dispatch) => storeAttempts(dispatch, '火水', FAILED_DICTATION));

  fireEvent(screen.getByLabelText(/^火,/), 'swipeableOpen');
  await advanceTime();

  expect(listFavoriteCodes()).toEqual(['水']);
});

it('restores a removed favourite with its errors on Undo', async () => {
  await openFavorites((dispatch) => storeAttempts(dispatch, '火火', FAILED_DICTATION));
  await pressControl('Remove 火');

  await pressControl('Undo');

  expect(screen.getByText('2 errors · Today')).toBeOnTheScreen();
});

it('keeps a favourite’s errors when its star is turned off and on again', async () => {
  await openFavorites((dispatch) => storeAttempts(dispatch, '火', FAILED_DICTATION));
  await pressControl(/^火,/);

  await pressControl('Remove from favourites');
  await pressControl('Add to favourites');
  await pressControl('Back');

  expect(screen.getByText('1 error · Today')).toBeOnTheScreen();
});

it('shows when a passed favourite is next due', async () => {
  await openFavorites(async (dispatch) => {
    await storeAttempts(dispatch, '火', FAILED_DICTATION);
    await storeAttempts(dispatch, '火', { kind: 'dictation', score: 90 });
  });

  expect(screen.getByText('In 1 day')).toBeOnTheScreen();
});
