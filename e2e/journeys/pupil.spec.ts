import { createFirstProfile, searchFromHome } from '../support/navigation';
import { expect, test } from '../support/test';

test('a pupil looks up 火, watches it, is corrected, and finishes it', async ({ app, page }) => {
  const medians = await app.loadMedians('火');
  await createFirstProfile(app, '小雨', 2);
  await searchFromHome(app, 'huo');
  await app.press(/^火,/);
  await page.getByTestId('demonstrated-stroke-4').waitFor({ state: 'attached' });

  await app.press('练习');
  await app.drawStroke(medians[2]);
  await expect(app.getText('这是第 3 笔。先写“点”。')).toBeVisible();
  await app.writeCharacter('火');

  await expect(app.getControl('第 1 笔，笔顺不对，错了 1 次')).toBeVisible();
  await expect(app.getText('写得不错')).toBeVisible();
  await app.open();
  await expect(app.getText('今天已写 1 次')).toBeVisible();
});
