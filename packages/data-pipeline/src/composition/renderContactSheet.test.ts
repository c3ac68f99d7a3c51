import { createCanvas, loadImage } from '@napi-rs/canvas';
import { expect, it } from 'vitest';

import { renderContactSheet } from './renderContactSheet';

const strokes = [{ outlinePath: 'M0 0L1024 0L1024 400L0 400Z' }];

async function readPixel(png, x, y) {
  const image = await loadImage(png);
  const context = createCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  return [...context.getImageData(x, y, 1, 1).data.slice(0, 3)];
}

it('draws each glyph in its own cell', async () => {
  const cells = [
    { label: 'a', strokes: [] },
    { label: 'b', strokes },
  ];
  const png = renderContactSheet(cells, { columnCount: 2, cellSize: 100 });

  expect(await readPixel(png, 50, 10)).toEqual([255, 255, 255]);
  expect(await readPixel(png, 150, 10)).toEqual([17, 17, 17]);
});
