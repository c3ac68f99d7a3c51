import { screen } from '@testing-library/react-native';
import { PointerType } from 'react-native-gesture-handler';
import { beginStroke, drawStroke, sendTouches, writeCharacter } from '../../../dev/testing/drawing';
import { openPractice } from '../../../dev/testing/openPractice';
import { advanceTime } from '../../../dev/testing/renderApp';

const STRAY_STROKE = [
  [900, 950],
  [700, 980],
];

describe('stray touches', () => {
  it('costs no miss for a cancelled gesture', async () => {
    await openPractice('火');

    await beginStroke(STRAY_STROKE);
    sendTouches('Cancelled', STRAY_STROKE.slice(-1));
    await writeCharacter('火');

    expect(screen.getByText(/First try 4\/4/)).toBeOnTheScreen();
  });

  it('costs no miss for a second finger that drags during a stroke', async () => {
    const { medians } = await openPractice('一');

    await beginStroke(STRAY_STROKE, { id: 1 });
    await beginStroke(medians[0]);
    sendTouches('Up', STRAY_STROKE.slice(-1), { id: 1 });
    sendTouches('Up', medians[0].slice(-1));
    await advanceTime();
    await advanceTime(700);

    expect(screen.getByText(/First try 1\/1/)).toBeOnTheScreen();
  });

  it('costs no miss for a palm that slides between two stylus strokes', async () => {
    const { medians } = await openPractice('十');
    const stylus = { pointerType: PointerType.STYLUS };

    await drawStroke(medians[0], stylus);
    await drawStroke(STRAY_STROKE);
    await drawStroke(medians[1], stylus);
    await advanceTime(700);

    expect(screen.getByText(/First try 2\/2/)).toBeOnTheScreen();
  });

  it('still corrects a wrong stroke while a palm rests on the grid', async () => {
    const { medians } = await openPractice('火');
    sendTouches('Down', [[950, 950]], { id: 1 });

    await drawStroke(medians[2]);

    expect(screen.getByText('Wrong order')).toBeOnTheScreen();
  });
});
