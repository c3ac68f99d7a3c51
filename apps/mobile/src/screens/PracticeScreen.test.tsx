import { BOX_SIZE, resamplePolyline } from '@inkgrid/core';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { drawStroke, sendTouches, writeCharacter } from '../../dev/testing/drawing';
import {
  advanceTime,
  enterText,
  loadStoredStore,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import { doubleTapControl } from '../../dev/testing/taps';
import { openPractice } from '../../dev/testing/openPractice';
import { loadAttempt } from '../features/history/historyQueries';
import { commonStrings } from '../locales/common';

/** Moves the start of `median` by `offset` grid sides, and the rest less and less, to nothing at the end. */
function offsetStart(median, offset) {
  return resamplePolyline(median, 32).map(([x, y], index) => [x - offset * BOX_SIZE * (1 - index / 31), y]);
}

async function loadFirstAttempt(services) {
  return (await loadStoredStore(services)).dispatch(loadAttempt(1));
}

describe('checking', () => {
  it.each([2, 3, 4])(
    'acceptance check 3: stroke %i of 火 written first is rejected for order',
    async (strokeNumber) => {
      const { medians } = await openPractice('火', { grid: 'mi', mode: 'follow' });

      await drawStroke(medians[strokeNumber - 1]);

      expect(screen.getByText('Wrong order')).toBeOnTheScreen();
      expect(screen.getByText(`That is stroke ${strokeNumber}. Write the dot first.`)).toBeOnTheScreen();
      expect(screen.getByText('Stroke 1 of 4')).toBeOnTheScreen();
    },
  );

  it('acceptance check 4: the third miss on stroke 1 draws its hint', async () => {
    const { medians } = await openPractice('火');
    await drawStroke(medians[2]);
    await drawStroke(medians[2]);
    expect(screen.queryByTestId('hint-stroke-1')).toBeNull();

    await drawStroke(medians[2]);

    expect(screen.getByTestId('hint-stroke-1')).toBeOnTheScreen();
  });

  describe.each(['follow', 'stroke', 'trace'])('in %s mode', (mode) => {
    it('acceptance check 5: a start 0.13 d off is rejected on the tian grid', async () => {
      const { medians } = await openPractice('十', { grid: 'tian', mode });
      await drawStroke(medians[0]);

      await drawStroke(offsetStart(medians[1], 0.13));

      expect(screen.getByText('Wrong start')).toBeOnTheScreen();
    });

    it('acceptance check 5: a start 0.13 d off is accepted on the mi grid', async () => {
      const { medians } = await openPractice('十', { grid: 'mi', mode });
      await drawStroke(medians[0]);

      await drawStroke(offsetStart(medians[1], 0.13));
      await advanceTime(700);

      expect(screen.getByLabelText('Stroke 2, right first time')).toBeOnTheScreen();
    });
  });

  it.each([240, 700])('accepts the same stroke on a grid %i points wide', async (canvasSide) => {
    const { medians } = await openPractice('火', {}, canvasSide);

    await drawStroke(medians[0]);

    expect(screen.getByText('Stroke 2 of 4')).toBeOnTheScreen();
  });

  it('says which way a reversed stroke must run', async () => {
    const { medians } = await openPractice('十');

    await drawStroke([...medians[0]].reverse());

    expect(screen.getByText('Wrong direction. Write it from left to right.')).toBeOnTheScreen();
  });

  it('announces a rejection to the screen reader', async () => {
    const { medians } = await openPractice('火');

    await drawStroke(medians[2]);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('Wrong order'),
    );
  });
});

describe('guides', () => {
  it('shows one dot in stroke mode, numbered as the expected stroke', async () => {
    const { medians } = await openPractice('火', { mode: 'stroke' });

    await drawStroke(medians[0]);

    expect(screen.getAllByTestId(/start-dot/).map((dot) => dot.props.testID)).toEqual(['start-dot-2']);
  });

  it.each(['follow', 'stroke', 'trace'])(
    'removes the guide of %s mode when the model is hidden',
    async (mode) => {
      await openPractice('火', { mode });
      expect(screen.getByTestId(/ghost|start-dot/)).toBeOnTheScreen();

      await pressControl('Model');

      expect(screen.queryByTestId(/ghost|start-dot/)).toBeNull();
    },
  );

  it('identifies the character by a masked word and its meaning while the model is hidden', async () => {
    await openPractice('她', { showModel: false });

    expect(screen.getByLabelText(/tā character to write/)).toBeOnTheScreen();
    expect(screen.getByText('she')).toBeOnTheScreen();
  });

  it('keeps the hint while the model is hidden', async () => {
    const { medians } = await openPractice('火', { showModel: false });

    for (let missCount = 0; missCount < 3; missCount++) await drawStroke(medians[2]);

    expect(screen.getByTestId('hint-stroke-1')).toBeOnTheScreen();
  });

  it('ends the demonstration when the learner touches the grid', async () => {
    await openPractice('火');
    await pressControl('Show me');
    expect(screen.getByTestId('demonstrated-stroke-1')).toBeOnTheScreen();

    sendTouches('Down', [[500, 500]]);
    await advanceTime();

    expect(screen.queryByTestId(/demonstrated-stroke/)).toBeNull();
  });
});

describe('lenient placement', () => {
  async function missByPosition(missCount, settings) {
    const { medians } = await openPractice('一', settings);
    const shiftedStroke = medians[0].map(([x, y]) => [x, y + 0.16 * BOX_SIZE]);
    for (let index = 0; index < missCount; index++) await drawStroke(shiftedStroke);
    return shiftedStroke;
  }

  it('accepts the displaced stroke once the learner takes the offer', async () => {
    const shiftedStroke = await missByPosition(3, { showModel: false });

    await pressControl('Turn on');
    await drawStroke(shiftedStroke);
    await advanceTime(700);

    expect(screen.getByTestId('score')).toBeOnTheScreen();
  });

  it('is not offered again after a refusal', async () => {
    const shiftedStroke = await missByPosition(3, { showModel: false });

    await pressControl('No, thanks');
    await drawStroke(shiftedStroke);

    expect(screen.queryByLabelText('Turn on')).toBeNull();
  });

  it('does not apply while the model is shown', async () => {
    await missByPosition(1, { showModel: true, lenientPlacement: true });

    expect(screen.getByText('The shape is right, but it sits too low.')).toBeOnTheScreen();
  });
});

describe('the attempt', () => {
  it('shows the score and the reason of each missed stroke', async () => {
    const { medians } = await openPractice('十');
    await drawStroke(medians[1]);

    await writeCharacter('十');

    expect(screen.getByTestId('score')).toHaveTextContent('65');
    expect(screen.getByLabelText('Stroke 1, wrong order, missed 1 time')).toBeOnTheScreen();
  });

  it('is stored as completed after the last stroke', async () => {
    const { services } = await openPractice('十');

    await writeCharacter('十');

    expect(await loadFirstAttempt(services)).toMatchObject({
      code: '十',
      kind: 'practice',
      state: 'completed',
      score: 100,
    });
  });

  it('is stored as abandoned when the learner leaves', async () => {
    const { services, medians } = await openPractice('火');
    await drawStroke(medians[0]);
    const leavingTime = services.clock.now();

    await pressControl('Close');
    services.clock.advance(60_000);

    expect(await loadFirstAttempt(services)).toMatchObject({ state: 'abandoned', finishedAt: leavingTime });
  });

  it('is abandoned by the launch after a kill', async () => {
    const { services, medians } = await openPractice('火');

    await drawStroke(medians[0]);

    expect(await loadFirstAttempt(services)).toMatchObject({ code: '火', state: 'abandoned' });
  });

  it('begins again at stroke 1 on Retry', async () => {
    await openPractice('十');
    await writeCharacter('十');

    await pressControl('Retry');

    expect(screen.getByText('Stroke 1 of 2')).toBeOnTheScreen();
  });

  it('keeps its grid on a double tap of Retry', async () => {
    await openPractice('十', { grid: 'mi' });
    await writeCharacter('十');

    await doubleTapControl('Retry', commonStrings.en.grids.mi);

    expect(screen.getByLabelText(commonStrings.en.grids.mi)).toBeOnTheScreen();
  });

  it('moves to the following character of the list on Next', async () => {
    await renderApp();
    await pressControl('Search characters or pinyin');
    await enterText('Search', '十八');
    await pressControl(/^十,/);
    await pressControl('Practice');
    await writeCharacter('十');

    await pressControl('Next');

    expect(screen.getByText('bā')).toBeOnTheScreen();
  });
});
