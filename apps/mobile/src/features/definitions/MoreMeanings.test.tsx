import { DAY_MS } from '@inkgrid/core';
import { screen } from '@testing-library/react-native';
import { createFakeDefinitionSource } from '../../../dev/fakes/fakeDefinitionSource';
import {
  advanceTime,
  launchApp,
  openCharacter,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';

const OFFLINE_MESSAGE = 'Offline – showing built-in meaning';
const BUILT_IN_MEANING = /^fire/;
const ONLINE_MEANING = /A sample sense of 火/;

async function showFire({ outcome, isConnected = true }) {
  const fetch = outcome && jest.fn(createFakeDefinitionSource(outcome).fetch);
  const networkMonitor = {
    subscribe(listener) {
      listener(isConnected);
      return () => {};
    },
  };
  const services = await renderApp({
    services: { definitionSource: fetch ? { fetch } : null, networkMonitor },
  });
  await openCharacter('火');
  return { services, fetch };
}

it.each(['networkError', 'httpError', 'timeout'])(
  'acceptance check 10: after a %s the built-in meaning shows, with no blank block',
  async (outcome) => {
    await showFire({ outcome });

    await advanceTime(8000);

    expect(screen.getByText(BUILT_IN_MEANING)).toBeOnTheScreen();
    expect(screen.getByText('More meanings are unavailable – showing built-in meaning')).toBeOnTheScreen();
    expect(screen.queryByText('More meanings')).toBeNull();
  },
);

it('shows the fetched meanings when connected', async () => {
  await showFire({ outcome: 'ok' });

  expect(screen.getByText(ONLINE_MEANING)).toBeOnTheScreen();
});

it('shows the built-in meaning while a slow reply is awaited', async () => {
  await showFire({ outcome: 'slow' });

  expect(screen.getByText(BUILT_IN_MEANING)).toBeOnTheScreen();
  expect(screen.getByText('Looking for more meanings…')).toBeOnTheScreen();
});

it('makes no call while offline', async () => {
  const { fetch } = await showFire({ outcome: 'ok', isConnected: false });

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalled();
});

it('shows the offline message when no endpoint is configured', async () => {
  await showFire({ outcome: null });

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});

it('calls again on Retry', async () => {
  const { fetch } = await showFire({ outcome: 'httpError' });
  fetch.mockImplementation(createFakeDefinitionSource('ok').fetch);

  await pressControl('Retry');

  expect(screen.getByText(ONLINE_MEANING)).toBeOnTheScreen();
});

it.each([
  [29, 1],
  [30, 2],
])('after a relaunch %i days later, has made %i calls in all', async (dayCount, expectedCallCount) => {
  const { services, fetch } = await showFire({ outcome: 'ok' });
  services.clock.advance(dayCount * DAY_MS);
  await launchApp(services);

  await openCharacter('火');

  expect(fetch).toHaveBeenCalledTimes(expectedCallCount);
});
