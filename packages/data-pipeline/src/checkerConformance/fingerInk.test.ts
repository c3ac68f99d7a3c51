import { randomLcg } from 'd3-random';
import { expect, it } from 'vitest';

import { DISTORTIONS, distortStroke, type UniformSampler } from './testing/fingerStroke';
import { checkInk, library, loadStrokes } from './testing/glyphChecks';
import { drawTaughtStroke } from './testing/taughtStroke';

const SEED = 2312;
const COMMON_CODES = (await library.loadCharacterCodes()).slice(0, 1000);
const ALL_DISTORTIONS = Object.values(DISTORTIONS);

/** The verdict on each stroke of `codes`, distorted from its median or from its taught form. */
async function checkFingerInk(codes: readonly string[], distortions: typeof ALL_DISTORTIONS) {
  const random = randomLcg(SEED);
  const sampleUniform: UniformSampler = (min, max) => min + random() * (max - min);
  const verdicts = [];
  for (const code of codes) {
    const strokes = await loadStrokes(code);
    const medians = strokes.map(({ median }) => median);
    const strokeKinds = strokes.map(({ kind }) => kind);
    const inks = strokes.map((stroke) =>
      distortStroke(random() < 0.5 ? stroke.median : drawTaughtStroke(stroke), distortions, sampleUniform),
    );
    for (const [index, ink] of inks.entries()) {
      const verdict = checkInk(medians, index, ink, { strokeKinds, acceptedStrokes: inks.slice(0, index) });
      verdicts.push({ code, strokeNumber: index + 1, ...verdict });
    }
  }
  return verdicts;
}

it.each(Object.keys(DISTORTIONS))(
  'accepts every stroke of the 1,000 commonest characters with %s',
  async (name) => {
    const verdicts = await checkFingerInk(COMMON_CODES, [DISTORTIONS[name]]);

    expect(verdicts.filter(({ status }) => status !== 'accepted')).toEqual([]);
  },
);

it('accepts over 99.5% of the strokes of the 1,000 commonest characters with every distortion at once', async () => {
  const verdicts = await checkFingerInk(COMMON_CODES, ALL_DISTORTIONS);

  expect(verdicts.filter(({ status }) => status === 'accepted').length / verdicts.length).toBeGreaterThan(
    0.995,
  );
});

it.each([...'口日田王三'])(
  'finds no broken relation in 100 writings of %s with every distortion',
  async (code) => {
    const verdicts = await checkFingerInk(Array(100).fill(code), ALL_DISTORTIONS);

    expect(verdicts.filter((verdict) => 'detail' in verdict && 'otherStrokeIndex' in verdict.detail)).toEqual(
      [],
    );
  },
);
