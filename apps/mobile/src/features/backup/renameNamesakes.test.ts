import { renameNamesakes } from './renameNamesakes';

const createProfiles = (names) => names.map((name) => ({ name }));

it.each([
  ['keeps a name that is not taken', ['小红'], ['小明'], ['小红']],
  ['keeps namesakes that are both restored', ['小明', '小明'], [], ['小明', '小明']],
  ['numbers a name that is taken', ['小明', '小明'], ['小明'], ['小明 (2)', '小明 (3)']],
  ['skips a number that a restored profile has', ['小明', '小明 (2)'], ['小明'], ['小明 (3)', '小明 (2)']],
  ['shortens a name by whole characters', ['👩‍🎨'.repeat(20)], ['👩‍🎨'.repeat(20)], [`${'👩‍🎨'.repeat(16)} (2)`]],
])('%s', (_name, restoredNames, storedNames, expectedNames) => {
  expect(renameNamesakes(createProfiles(restoredNames), createProfiles(storedNames))).toEqual(
    createProfiles(expectedNames),
  );
});
