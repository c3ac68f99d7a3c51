import { readFile } from 'node:fs/promises';
import { backupStrings } from '../../apps/mobile/src/locales/backup';
import { commonStrings } from '../../apps/mobile/src/locales/common';
import { homeStrings } from '../../apps/mobile/src/locales/home';
import { profileStrings } from '../../apps/mobile/src/locales/profiles';
import { recoveryStrings } from '../../apps/mobile/src/locales/recovery';
import { settingsStrings } from '../../apps/mobile/src/locales/settings';
import { openCharacter } from '../support/navigation';
import { expect, test } from '../support/test';

async function pickFile(app, buffer) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press(app.getStrings(backupStrings).pick);
  await (await fileChooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

/** Holds back every file read until `window.resumeReads()`. */
function pauseFileReads(page) {
  return page.evaluate(() => {
    const resumed = new Promise((resolve) => (window.resumeReads = resolve));
    const { arrayBuffer } = Blob.prototype;
    Blob.prototype.arrayBuffer = function () {
      return resumed.then(() => arrayBuffer.call(this));
    };
  });
}

/** Corrupts every page of the table, and relaunches. */
async function corruptTable(app, tableName) {
  await app.page.evaluate((name) => {
    for (const key of Object.keys(localStorage)) if (key.includes(`/${name}/`)) localStorage[key] = '{';
  }, tableName);
  await app.open();
}

test('backup and restore', async ({ app, page }) => {
  const common = app.getStrings(commonStrings);
  const strings = app.getStrings(backupStrings);
  await app.open('sample');
  await app.press(app.getStrings(homeStrings).shortcuts.Settings);
  await app.press(strings.title);
  await app.capture('backup');
  const download = page.waitForEvent('download');
  await app.press(strings.share);
  const backup = await readFile(await (await download).path());
  await app.capture('backup-shared');

  await pickFile(app, backup.subarray(0, backup.length / 2));
  await app.capture('backup-truncated');
  await pickFile(app, backup);
  await expect(app.getControl(strings.confirm)).toBeVisible();
  await app.capture('backup-found');
  await pauseFileReads(page);
  await app.press(strings.confirm);
  await app.press(common.back);
  await app.capture('backup-restoring');
  await page.evaluate(() => window.resumeReads());
  await expect(app.getText(strings.restoredTitle(2))).toBeVisible();
  await app.capture('backup-restored');

  await page.evaluate(() => localStorage.clear());
  await app.open();
  await app.press(app.getStrings(profileStrings).restoreInstead);
  await app.capture('backup-first-run');
  await pickFile(app, backup);
  await app.press(strings.confirm);
  await expect(app.getControl(app.getStrings(profileStrings).openSwitcher('小明'))).toBeVisible();
});

test('storage problems', async ({ app, page }) => {
  const common = app.getStrings(commonStrings);
  const strings = app.getStrings(recoveryStrings);
  await app.open('sample');
  await corruptTable(app, 'favorites');
  await app.capture('storage-unreadable');
  await app.press(strings.later);
  await app.press(app.getStrings(homeStrings).shortcuts.Settings);
  await app.press(common.retry);
  await app.getControl(app.getStrings(settingsStrings).about).scrollIntoViewIfNeeded();
  await app.capture('storage-settings');
  await app.press(strings.quarantine);
  await app.capture('storage-quarantine');
  await app.press(common.cancel);
  await app.press(common.back);

  await openCharacter(app, '十');
  await app.press(common.practise);
  const [firstMedian] = await app.loadMedians('十');
  const gridBox = await page.getByTestId('ink-surface').boundingBox();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('storage is full', 'QuotaExceededError');
    };
  });
  await app.drawStroke(firstMedian);
  await expect(app.getText(strings.failedWriteTitle)).toBeVisible();
  expect(await page.getByTestId('ink-surface').boundingBox()).toEqual(gridBox);
  await app.capture('storage-failed-write');

  await corruptTable(app, 'profiles');
  await app.press(common.retry);
  await app.capture('storage-unreadable-profiles');
  await app.press(strings.createProfile);
  await app.capture('storage-first-run');
});

test('error boundary', async ({ app, page }) => {
  const strings = app.getStrings(recoveryStrings);
  await app.open('sample');
  // The render error that this test causes is logged, which would otherwise fail it.
  page.removeAllListeners('console');
  await page.evaluate(() => {
    window.Date = class extends Date {
      getTimezoneOffset() {
        throw new Error('the time zone is unavailable');
      }
    };
  });
  await app.press(app.getStrings(commonStrings).tabs.Progress);
  await expect(app.getText(strings.crashTitle)).toBeVisible();
  await app.capture('error-boundary');
});
