import { readFile } from 'node:fs/promises';
import { PDFDocument } from '@cantoo/pdf-lib';
import { sheetStrings } from '../../apps/mobile/src/locales/sheets';
import { createFirstProfile } from '../support/navigation';
import { expect, test } from '../support/test';

test('a teacher picks a lesson and shares its sheet as an A4 PDF', async ({ app, page }) => {
  const strings = app.getStrings(sheetStrings);
  await createFirstProfile(app, '王老师', null);
  await app.press('课本');
  await app.press('三年级');
  await app.press(/花的学校/);
  await app.press('做字帖');
  await app.press(strings.preview);

  const [download] = await Promise.all([page.waitForEvent('download'), app.press(strings.sharePdf)]);

  const pdf = await PDFDocument.load(await readFile(await download.path()));
  expect(pdf.getTitle()).toBe('花的学校');
  expect(Object.values(pdf.getPage(0).getSize()).map(Math.round)).toEqual([595, 842]);
});
