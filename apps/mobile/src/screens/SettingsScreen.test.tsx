import { screen } from '@testing-library/react-native';
import { Dimensions, processColor, StyleSheet } from 'react-native';
import { drawStroke, layOutCanvas, loadMedians, writeCharacter } from '../../dev/testing/drawing';
import { createAttemptResult } from '../../dev/testing/headlessApp';
import {
  launchApp,
  loadStoredStore,
  openCharacter,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import { addFavorite } from '../features/favorites/favoriteThunks';
import { selectFavorites } from '../features/favorites/favoritesSlice';
import { completeAttempt, startAttempt } from '../features/history/attemptThunks';
import { selectCompletedCount } from '../features/history/historySelectors';
import { createProfile } from '../features/profiles/profileThunks';
import { selectSettings } from '../features/settings/settingsSlice';
import { inkColors } from '../theme/tokens';

const DEFAULT_WINDOW = Dimensions.get('window');

async function openSettings(options) {
  const services = await renderApp(options);
  await pressControl('Settings');
  return services;
}

async function pickValue(title, label) {
  await pressControl(new RegExp(`^${title},`));
  await pressControl(label);
}

async function leaveForPractice() {
  await pressControl('Back');
  await openCharacter('火');
  await pressControl('Practice');
  await layOutCanvas();
}

/** The flattened styles of the view with `testID` and of its host ancestors. */
function listAncestorStyles(testID) {
  const styles = [];
  for (let element = screen.getByTestId(testID); element; element = element.parent) {
    if (typeof element.type === 'string') styles.push(StyleSheet.flatten(element.props.style) ?? {});
  }
  return styles;
}

describe('SettingsScreen', () => {
  it('opens Practice with the chosen grid, mode and stroke colour', async () => {
    await openSettings();
    await pickValue('Default grid', 'Tian grid');
    await pickValue('Default mode', 'Trace');
    await pickValue('Stroke colour', 'Blue');
    await pressControl('Stroke colour, Blue');
    expect(screen.getByLabelText('Blue')).toBeChecked();
    await pressControl('Close');
    await leaveForPractice();
    for (const median of (await loadMedians('火')).slice(0, 2)) await drawStroke(median);

    expect(screen.getByLabelText('Tian grid')).toBeOnTheScreen();
    expect(screen.getByLabelText('Trace')).toBeChecked();
    const blue = processColor(inkColors.blue);
    expect(screen.root.findAll(({ props }) => props.fill?.payload === blue)).not.toHaveLength(0);
  });

  it('stores each switch, for the active profile only', async () => {
    const services = await openSettings({
      prepare: (dispatch) => dispatch(createProfile({ name: 'Mei', system: '6-3', grade: 1 })),
    });
    for (const label of ['Left-handed layout', 'Lenient placement', 'Sound', 'Haptics'])
      await pressControl(label);
    expect(selectSettings((await loadStoredStore(services)).getState())).toMatchObject({
      leftHanded: true,
      lenientPlacement: true,
      soundEnabled: false,
      hapticsEnabled: false,
    });

    await pressControl('Lin');
    expect(screen.getByLabelText('Left-handed layout')).not.toBeChecked();
    expect(screen.getByLabelText('Sound')).toBeChecked();
  });

  it('changes the language at once, and keeps it after a relaunch', async () => {
    const services = await openSettings();
    await pickValue('Language', '简体中文');
    expect(screen.getByText('笔迹颜色')).toBeOnTheScreen();

    await launchApp(services);
    expect(screen.getByText('Lin，晚上好')).toBeOnTheScreen();
  });

  it('resets the history after saying what goes and what stays, and keeps the favourites', async () => {
    const services = await openSettings({
      async prepare(dispatch) {
        const attemptId = dispatch(startAttempt({ code: '火', kind: 'practice', grid: 'mi' }));
        await dispatch(completeAttempt(attemptId, createAttemptResult()));
        await dispatch(addFavorite({ code: '火' }));
      },
    });
    await pressControl('Reset practice history');
    expect(screen.getByText(/Deleted for good: attempts.* Kept: favourites/)).toBeOnTheScreen();
    expect(selectCompletedCount((await loadStoredStore(services)).getState())).toBe(1);
    await pressControl('Reset');

    expect(screen.getByText('Practice history was reset')).toBeOnTheScreen();
    const state = (await loadStoredStore(services)).getState();
    expect(selectCompletedCount(state)).toBe(0);
    expect(selectFavorites(state)).toMatchObject([{ code: '火' }]);
  });
});

describe.each([
  { orientation: 'portrait', size: { width: 390, height: 844 }, isGridMoved: false },
  { orientation: 'landscape', size: { width: 1180, height: 820 }, isGridMoved: true },
])('left-handed layout in $orientation', ({ size, isGridMoved }) => {
  beforeEach(() => Dimensions.set({ window: { ...DEFAULT_WINDOW, ...size } }));
  afterAll(() => Dimensions.set({ window: DEFAULT_WINDOW }));

  it('mirrors the controls, but neither the glyph nor the stroke direction', async () => {
    await openSettings();
    await pressControl('Left-handed layout');
    await leaveForPractice();

    expect(screen.getByTestId('practice-toolbar')).toHaveStyle({ flexDirection: 'row-reverse' });
    const glyphStyles = listAncestorStyles('ghost');
    expect(glyphStyles.some((style) => style.flexDirection === 'row-reverse')).toBe(isGridMoved);
    expect(glyphStyles.filter((style) => style.transform)).toEqual([]);

    const [firstMedian] = await loadMedians('火');
    await drawStroke([...firstMedian].reverse());
    expect(screen.getByText(/^Wrong direction/)).toBeOnTheScreen();
    await writeCharacter('火');
    expect(screen.getByLabelText('Retry')).toBeOnTheScreen();
  });
});
