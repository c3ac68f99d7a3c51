import { describe, expect, it } from 'vitest';

import { LayoutIndex } from './layoutIndex';

const BOX = { left: 0, top: 0, right: 800, bottom: 800 };

function createRow(...components) {
  const parts = components.map(([component, sequence]) => ({ component, sequence, strokeIndices: [] }));
  return { operator: '⿰', parts, cost: 0 };
}

function divideBox(x) {
  return [
    { ...BOX, right: x },
    { ...BOX, left: x },
  ];
}

describe('LayoutIndex', () => {
  const index = new LayoutIndex();
  index.addSplit(createRow(['木', '1234'], ['卜', '24']), BOX, divideBox(450));
  index.addSplit(createRow(['木', '1234'], ['覃', '125221251112']), BOX, divideBox(280));

  it('ranks first the template whose other part has a similar stroke count', () => {
    const [[leftBox]] = index.listLayouts(createRow(['木', '1234'], ['黄', '12212512134']), BOX);

    expect(leftBox.right).toBe(280);
  });

  it('moves the layout into the requested box', () => {
    const [[leftBox]] = index.listLayouts(createRow(['木', '1234'], ['卜', '24']), {
      ...BOX,
      left: 100,
      right: 900,
    });

    expect(leftBox).toMatchObject({ left: 100, right: 550 });
  });

  it('has no layout for an operator that no glyph uses', () => {
    expect(index.listLayouts({ ...createRow(['木', '1234'], ['卜', '24']), operator: '⿱' }, BOX)).toEqual(
      [],
    );
  });
});
