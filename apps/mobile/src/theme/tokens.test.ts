import { colors, inkColors } from './tokens';

function parseChannels(hexColor) {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

function calculateLuminance(hexColor) {
  const [red, green, blue] = parseChannels(hexColor)
    .map((channel) => channel / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = ['text', 'secondaryText', 'primary', 'success', 'error', 'hint'];
const SURFACES = ['page', 'card', 'paper', 'track'];

it.each([
  ...TEXT_COLORS.flatMap((textColor) => SURFACES.map((surface) => [textColor, surface])),
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['onPrimary', 'frame'],
  ['tint', 'frame'],
  ['primary', 'tint'],
  ['success', 'successTint'],
  ['error', 'errorTint'],
  ['hint', 'hintTint'],
])('%s text on %s has a contrast of at least 4.5', (textColor, surface) => {
  expect(calculateContrast(colors[textColor], colors[surface])).toBeGreaterThanOrEqual(4.5);
});

it.each(Object.entries(inkColors))('%s ink is far from the error colour', (_name, inkColor) => {
  const errorChannels = parseChannels(colors.error);
  const differences = parseChannels(inkColor).map((channel, index) => channel - errorChannels[index]);

  expect(Math.hypot(...differences)).toBeGreaterThan(100);
});
