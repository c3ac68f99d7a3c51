import path from 'node:path';
import { BOX_SIZE, resamplePolyline } from '@inkgrid/core';
import { openBuiltLibrary } from '@inkgrid/data-pipeline';
import { expect } from '@playwright/test';
import { DOUBLE_TAP_INTERVAL_MS } from '../../apps/mobile/src/components/doubleTap';

export const OUTPUT_DIRECTORY = path.join(__dirname, '../output');
const SAMPLES_PER_STROKE = 14;
const library = openBuiltLibrary();

/** Operates the app in Chromium as a user does: by visible labels and real touch events. */
export class AppDriver {
  constructor(page, touchSession, language, screenshotDirectory) {
    this.page = page;
    this.touchSession = touchSession;
    this.language = language;
    this.screenshotDirectory = screenshotDirectory;
    this.lastPressTime = 0;
  }

  /** `devOptions` is the dev entry's query string, such as `sample`. */
  async open(devOptions = '') {
    await this.page.goto(`/?${devOptions}`, { timeout: 200_000 });
    await this.page.getByRole('button').first().waitFor({ timeout: 120_000 });
  }

  /** The string table's strings in the language under test. */
  getStrings(table) {
    return table[this.language];
  }

  getControl(label) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  /** Keeps a user's pace, since the app ignores the second tap of a double tap. */
  async press(label) {
    const remainingMs = this.lastPressTime + DOUBLE_TAP_INTERVAL_MS - Date.now();
    if (remainingMs > 0) await this.page.waitForTimeout(remainingMs);
    await this.getControl(label).tap();
    this.lastPressTime = Date.now();
  }

  /** Taps twice at the control's centre. The events carry their own times, so a slow render cannot part them. */
  async doubleTap(label) {
    const { x, y, width, height } = await this.getControl(label).boundingBox();
    await this.page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
    const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
    const startTime = Date.now();
    for (const offsetMs of [0, DOUBLE_TAP_INTERVAL_MS / 2]) {
      const timestamp = (startTime + offsetMs) / 1000;
      await this.touchSession.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints,
        timestamp,
      });
      await this.touchSession.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
        timestamp,
      });
      await this.page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS / 2);
    }
  }

  async enterText(label, text) {
    await this.getControl(label).fill(text);
  }

  async loadMedians(code) {
    return (await library.loadCharacter(code)).glyph.strokes.map((stroke) => stroke.median);
  }

  /** `type` is touchStart, touchMove, touchEnd or touchCancel; `touchPoints` are in page pixels. */
  async sendTouch(type, touchPoints) {
    await this.touchSession.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  /** Touches down on the writing grid and moves along `points` (1024 box), without lifting. */
  async beginStroke(points) {
    const box = await this.page.getByTestId('ink-surface').filter({ visible: true }).boundingBox();
    const [first, ...rest] = resamplePolyline(points, Math.max(SAMPLES_PER_STROKE, 2 * points.length)).map(
      ([x, y]) => ({
        x: box.x + (x / BOX_SIZE) * box.width,
        y: box.y + (y / BOX_SIZE) * box.height,
      }),
    );
    await this.sendTouch('touchStart', [first]);
    for (const point of rest) await this.sendTouch('touchMove', [point]);
  }

  /** Lifts from rest: after a fling, Chromium swallows the next tap. */
  async endStroke() {
    await this.page.waitForTimeout(100);
    await this.sendTouch('touchEnd', []);
  }

  async drawStroke(points) {
    await this.beginStroke(points);
    await this.endStroke();
  }

  /** Writes every stroke. Each of the first `missedStrokeCount` is drawn backwards first. */
  async writeCharacter(code, { missedStrokeCount = 0 } = {}) {
    for (const [strokeIndex, median] of (await this.loadMedians(code)).entries()) {
      if (strokeIndex < missedStrokeCount) await this.drawStroke([...median].reverse());
      await this.drawStroke(median);
    }
  }

  /** Writes a screenshot, once loading has ended and `delayMs` has let animations settle. */
  async capture(name, delayMs = 400) {
    await expect(this.page.locator('[role=progressbar]:not([aria-valuenow]):visible')).toHaveCount(0);
    await this.page.waitForTimeout(delayMs);
    await this.page.screenshot({ path: path.join(this.screenshotDirectory, `${name}.png`) });
  }
}
