import { DAY_MS } from '@inkgrid/core';
import { launchApp } from '../../../dev/testing/headlessApp';
import { cacheDefinition, selectCachedDefinition } from './definitionsSlice';

function createDefinition(char) {
  return { char, senses: [{ text: `sense of ${char}`, examples: [] }] };
}

describe('the definition cache', () => {
  it.each([
    [30 * DAY_MS - 1, createDefinition('火')],
    [30 * DAY_MS, undefined],
    [-1, undefined],
  ])('at an age of %i ms gives %j', async (ageMs, expectedDefinition) => {
    const app = await launchApp();
    app.dispatch(cacheDefinition(createDefinition('火')));

    const definition = (await app.restart()).select(selectCachedDefinition, '火', app.clock.now() + ageMs);

    expect(definition).toEqual(expectedDefinition);
  });

  it('evicts an expired entry from storage', async () => {
    const app = await launchApp();
    app.dispatch(cacheDefinition(createDefinition('火')));
    await app.flush();

    app.clock.advance(31 * DAY_MS);
    app.dispatch(cacheDefinition(createDefinition('水')));
    await app.flush();

    expect([...app.storage.values.values()].join()).not.toContain('火');
  });

  it('keeps the newest 200 entries', async () => {
    const app = await launchApp();
    const codes = Array.from({ length: 203 }, (_, index) => String.fromCodePoint(0x4e00 + index));

    for (const code of codes) {
      app.clock.advance(1);
      app.dispatch(cacheDefinition(createDefinition(code)));
    }

    expect(codes.filter((code) => app.select(selectCachedDefinition, code, app.clock.now()))).toEqual(
      codes.slice(3),
    );
  });
});
