import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createTestServices } from '../../dev/testing/createTestServices';
import { findRareCode } from '../../dev/testing/findCharacter';
import { advanceTime, enterText, openCharacter, pressControl, renderApp } from '../../dev/testing/renderApp';
import { setLanguage } from '../features/settings/preferencesSlice';

const FRAME_MS = 100;

function getDemonstratedStroke() {
  return screen
    .queryByTestId(/^demonstrated-stroke/)
    ?.props.testID.split('-')
    .at(-1);
}

/** The number of the stroke being drawn, sampled until the demonstration ends. */
async function recordDemonstration() {
  const frames = [];
  while (getDemonstratedStroke() !== undefined) {
    frames.push(getDemonstratedStroke());
    await advanceTime(FRAME_MS);
  }
  return frames;
}

function pinchGlyph(scaleChange) {
  const { onChange } = getByGestureTestId('glyph-pinch').handlers;
  act(() => onChange({ scaleChange, focalX: 100, focalY: 100 }));
}

async function showCharacter(code) {
  const services = await renderApp();
  await openCharacter(code);
  return services;
}

async function showRareCharacter(predicate) {
  jest.useRealTimers();
  await showCharacter(await findRareCode(predicate));
}

describe('the demonstration', () => {
  it('acceptance check 2: offline, searching huo lists 火, which plays its four strokes', async () => {
    await renderApp();
    await pressControl('Search characters or pinyin');
    await enterText('Search', 'huo');

    await pressControl(/^火,/);

    expect([...new Set(await recordDemonstration())]).toEqual(['1', '2', '3', '4']);
  });

  it('steps forward one stroke at a time', async () => {
    await showCharacter('火');

    await pressControl('Next stroke');
    await advanceTime(5000);

    expect(getDemonstratedStroke()).toBe('2');
  });

  it('steps back from a stroke chosen in the strip', async () => {
    await showCharacter('火');
    await pressControl('Stroke 4, right sweep');

    await pressControl('Previous stroke');

    expect(getDemonstratedStroke()).toBe('3');
  });

  it('takes more than twice as long at half speed as at double speed', async () => {
    await showCharacter('火');
    await pressControl('2×');
    const fastFrames = await recordDemonstration();
    await pressControl('0.5×');
    await pressControl('Play');

    const slowFrames = await recordDemonstration();

    expect(slowFrames.length).toBeGreaterThan(2 * fastFrames.length);
  });
});

describe('zoom', () => {
  it('acceptance check 9: at 8× the same vector path fills an eighth of the view box, on a surface of the same size', async () => {
    await showCharacter('火');
    await recordDemonstration();
    const { width } = screen.getByTestId('zoomable-glyph').props;
    const { d: outline } = screen.getByTestId('whole-glyph').props;

    pinchGlyph(8);

    expect(screen.getByTestId('zoomable-glyph').props).toMatchObject({ width, vbWidth: 128, vbHeight: 128 });
    expect(screen.getByTestId('whole-glyph')).toHaveProp('d', outline);
  });

  it.each([
    [20, 128],
    [0.1, 1024],
  ])('stays between 1× and 8× for a pinch of %d', async (scaleChange, expectedSide) => {
    await showCharacter('火');

    pinchGlyph(scaleChange);

    expect(screen.getByTestId('zoomable-glyph')).toHaveProp('vbWidth', expectedSide);
  });

  it('pans no further than the edge of the grid', async () => {
    await showCharacter('火');
    pinchGlyph(2);

    act(() => getByGestureTestId('glyph-pan').handlers.onChange({ changeX: -5000, changeY: 5000 }));

    expect(screen.getByTestId('zoomable-glyph').props).toMatchObject({ minX: 512, minY: 0 });
  });
});

describe('the entry', () => {
  it('speaks the character', async () => {
    const { speechSynthesizer } = await showCharacter('火');

    await pressControl('Listen');

    expect(speechSynthesizer.speak).toHaveBeenCalledWith('火');
  });

  it('opens the page of a component', async () => {
    await showCharacter('好');

    await pressControl(/^女 nǚ/);

    expect(screen.getByLabelText('Stroke order of 女')).toBeOnTheScreen();
  });

  it('gives the meaning in the app’s language', async () => {
    await renderApp({ prepare: (dispatch) => dispatch(setLanguage('zh')) });
    await pressControl('输入汉字或拼音');
    await enterText('查字', '火');

    await pressControl(/^火,/);

    expect(screen.getByText(/^东西烧起来/)).toBeOnTheScreen();
  });

  it('says so when there is no meaning', async () => {
    await showRareCharacter(({ meaning }) => !meaning.zh && !meaning.en);

    expect(screen.getByText(/we have no meaning for it/)).toBeOnTheScreen();
  });

  it('notes that a glyph was composed', async () => {
    await showRareCharacter(({ glyph }) => glyph?.origin === 'composed');

    expect(screen.getByText(/composed from parts/)).toBeOnTheScreen();
  });

  it('disables practice for a character without stroke data', async () => {
    await showRareCharacter(({ glyph }) => glyph === null);

    expect(screen.getByText('Stroke data unavailable')).toBeOnTheScreen();
    expect(screen.getByLabelText('Practice')).toBeDisabled();
  });

  it('opens on Retry after its shard was damaged', async () => {
    const { assetReader } = createTestServices();
    let isDamaged = true;
    const readText = async (name) =>
      (await assetReader.readText(name)).slice(0, isDamaged && /^characters/.test(name) ? 500 : undefined);
    await renderApp({ services: { assetReader: { ...assetReader, readText } } });
    await openCharacter('火');
    isDamaged = false;

    await pressControl('Retry');

    expect(screen.getByLabelText('Stroke order of 火')).toBeOnTheScreen();
  });
});
