import { fireEvent, render, screen } from '@testing-library/react-native';
import { createGestureTimestamp, tapElement } from '../../dev/testing/taps';
import { Touchable } from './Touchable';

/** Renders controls A and B, taps A, and returns the list to which each press adds its control's label. */
function tapFirstControl(timestamp) {
  const presses = [];
  render(
    <>
      <Touchable label="A" onPress={() => presses.push('A')} />
      <Touchable label="B" onPress={() => presses.push('B')} />
    </>,
  );
  tapElement(screen.getByLabelText('A'), timestamp);
  return presses;
}

describe('a second press', () => {
  it.each([
    ['is ignored on another control, soon and nearby', 'B', 10, 150, ['A']],
    ['counts on the same control', 'A', 0, 150, ['A', 'A']],
    ['counts on a neighbouring control', 'B', 48, 150, ['A', 'B']],
    ['counts after the double-tap interval', 'B', 0, 400, ['A', 'B']],
  ])('%s', (_, label, pageX, delayMs, expectedPresses) => {
    const timestamp = createGestureTimestamp();
    const presses = tapFirstControl(timestamp);

    tapElement(screen.getByLabelText(label), timestamp + delayMs, pageX);

    expect(presses).toEqual(expectedPresses);
  });

  it("counts without a touch, as a screen reader's does", () => {
    const presses = tapFirstControl(createGestureTimestamp());

    fireEvent.press(screen.getByLabelText('B'));

    expect(presses).toEqual(['A', 'B']);
  });
});
