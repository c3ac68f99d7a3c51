import { openCharacter } from '../support/navigation';
import { expect, test } from '../support/test';

test('a parent checks a stroke order, then sees what the child misses most', async ({ app }) => {
  await app.open('sample');
  await openCharacter(app, '方');
  await expect(app.getControl('第 3 笔，横折钩')).toBeVisible();
  await app.press('返回');
  await app.press('返回');

  await app.press('进步');
  await app.press(/^短,/);
  await app.press(/分, .+ · 测验/);

  await expect(app.getControl('回放我写的')).toBeVisible();
  await expect(app.getControl(/^第 2 笔，.+不对/)).toBeVisible();
});

test('a parent moves a profile to a new phone through a backup file', async ({ app, page }, testInfo) => {
  const backupPath = testInfo.outputPath('backup.json');
  await app.open('sample');
  await app.press('设置');
  await app.press(/^备份/);
  const [download] = await Promise.all([page.waitForEvent('download'), app.press('导出备份')]);
  await download.saveAs(backupPath);
  await page.evaluate(() => localStorage.clear());

  await app.open();
  await app.press(/从备份恢复/);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.press('选择备份文件')]);
  await chooser.setFiles(backupPath);
  await app.press('恢复');

  await expect(page.getByRole('heading', { name: /^小明，/ })).toBeVisible();
});
