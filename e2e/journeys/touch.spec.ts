import { createCanvas, loadImage } from '@napi-rs/canvas';
import { createFirstProfile, openCharacter } from '../support/navigation';
import { installRenderCounter } from '../support/renderCounter';
import { expect, test } from '../support/test';

const PAPER_RED = 255;
const INK_RED = 31;

test.use({ deviceScaleFactor: 2 });

async function openFire(app) {
  await createFirstProfile(app, '小雨', 2);
  await openCharacter(app, '火');
}

async function pinchOpen(app, center) {
  const getFingers = (spread) =>
    [-1, 1].map((side, id) => ({ id, x: center.x, y: center.y + side * spread }));
  await app.sendTouch('touchStart', getFingers(4));
  for (let spread = 5; spread <= 160; spread += 5) await app.sendTouch('touchMove', getFingers(spread));
  await app.endStroke();
}

/** For each pixel row, the position at which paper turns to ink, to a fraction of a pixel. */
async function findEdgePositions(png) {
  const image = await loadImage(png);
  const context = createCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  return Array.from({ length: image.height }, (_, y) => {
    const reds = context.getImageData(0, y, image.width, 1).data.filter((_channel, index) => index % 4 === 0);
    const firstInk = reds.indexOf(INK_RED);
    const blendedReds = [...reds.slice(0, firstInk)].filter((red) => red < 220);
    const coverage = blendedReds.reduce((sum, red) => sum + (PAPER_RED - red) / (PAPER_RED - INK_RED), 0);
    return { position: firstInk - coverage, blendedPixelCount: blendedReds.length };
  });
}

test('pinching zooms the glyph, and stops at 8×', async ({ app, page }) => {
  await openFire(app);
  const box = await page.getByTestId('zoomable-glyph').boundingBox();
  const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };

  await pinchOpen(app, center);
  await pinchOpen(app, center);

  await expect(app.getText('8×')).toBeVisible();
});

test('acceptance check 9: at 8×, an edge is sharp and has no pixel steps', async ({ app, page }) => {
  await openFire(app);
  await page.getByTestId('demonstrated-stroke-1').waitFor({ state: 'attached' });
  await page.getByTestId('whole-glyph').waitFor({ state: 'attached' });
  const box = await page.getByTestId('zoomable-glyph').boundingBox();

  for (let step = 0; step < 3; step++) await app.press('放大');

  await expect(app.getText('8×')).toBeVisible();
  const edges = await findEdgePositions(
    await page.screenshot({ clip: { ...box, y: box.y + 10, height: 100 } }),
  );
  const steps = edges.slice(1).map((edge, index) => Math.abs(edge.position - edges[index].position));
  // A magnified bitmap blurs an edge over 8 pixels, or moves it 8 pixels at a time.
  expect(Math.abs(edges[0].position - edges.at(-1).position)).toBeGreaterThan(16);
  expect(Math.max(...edges.map((edge) => edge.blendedPixelCount))).toBeLessThanOrEqual(2);
  expect(Math.max(...steps)).toBeLessThan(1.5);
});

test('ink follows a touch without a React render', async ({ app, page }) => {
  const countRenders = await installRenderCounter(page);
  const [, , longStroke] = await app.loadMedians('火');
  await openFire(app);
  await page.getByTestId('whole-glyph').waitFor({ state: 'attached' });
  await app.press('练习');
  await page.getByTestId('ink-surface').waitFor();
  await page.waitForTimeout(1000);

  const whileMoving = await countRenders(() => app.beginStroke(longStroke));
  await expect(page.getByTestId('live-ink')).toHaveAttribute('d', /(Q.+){10}/);
  const onLifting = await countRenders(() => app.endStroke().then(() => app.getText('笔顺不对').waitFor()));

  expect(whileMoving.commitCount).toBe(0);
  expect(onLifting.commitCount).toBeGreaterThan(0);
});

test('a second finger on the grid leaves the stroke as it was drawn', async ({ app, page }) => {
  const [[start, ...rest]] = await app.loadMedians('火');
  await openFire(app);
  await app.press('练习');
  const box = await page.getByTestId('ink-surface').boundingBox();
  const createTouch = (id, [x, y]) => ({
    id,
    x: box.x + (x * box.width) / 1024,
    y: box.y + (y * box.height) / 1024,
  });
  const restingFinger = createTouch(0, [900, 950]);

  await app.sendTouch('touchStart', [restingFinger]);
  await app.sendTouch('touchStart', [restingFinger, createTouch(1, start)]);
  for (const point of rest) await app.sendTouch('touchMove', [restingFinger, createTouch(1, point)]);
  await app.endStroke();

  await expect(app.getText('第 2 笔，共 4 笔')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});
