import path from 'node:path';
import { findRareCode } from '../../apps/mobile/dev/testing/findCharacter';
import { commonStrings } from '../../apps/mobile/src/locales/common';
import { characterStrings } from '../../apps/mobile/src/locales/character';
import { discardStrings } from '../../apps/mobile/src/locales/discard';
import { homeStrings } from '../../apps/mobile/src/locales/home';
import { sheetStrings } from '../../apps/mobile/src/locales/sheets';
import { textbookStrings } from '../../apps/mobile/src/locales/textbook';
import { OUTPUT_DIRECTORY } from '../support/AppDriver';
import { test } from '../support/test';

const TWELVE_CHARACTERS = '两条哪宽那短孩成长绿装鼓';
const SIXTY_CHARACTERS =
  '天地玄黄宇宙洪荒日月盈昃辰宿列张寒来暑往秋收冬藏闰余成岁律吕调阳云腾致雨露结为霜金生丽水玉出昆冈剑号巨阙珠称夜光果珍李柰';

async function openBuilder(app) {
  await app.open('sample');
  await app.press(app.getStrings(homeStrings).shortcuts.SheetBuilder);
}

async function addTracingRows(app, rowCount) {
  const label = app.getStrings(commonStrings).increase(app.getStrings(sheetStrings).traceRows);
  for (let index = 0; index < rowCount; index++) await app.press(label);
}

/** Previews the sheet, saves what Share PDF hands over at `filePath`, and returns to the builder. */
async function savePdf(app, filePath) {
  const strings = app.getStrings(sheetStrings);
  await app.press(strings.preview);
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.press(strings.sharePdf)]);
  await download.saveAs(filePath);
  await app.press(app.getStrings(commonStrings).back);
}

test('sheet builder and preview', async ({ app }) => {
  const strings = app.getStrings(sheetStrings);
  const common = app.getStrings(commonStrings);
  await openBuilder(app);
  await app.capture('sheet-builder-empty');
  await app.press(strings.addFromList);
  await app.capture('sheet-builder-sources');
  await app.press(new RegExp(`^${app.getStrings(textbookStrings).listTypes.writing}, `));
  await app.capture('sheet-builder');
  await app.press(strings.preview);
  await app.capture('sheet-preview');
  await app.page.getByLabel(app.getStrings(characterStrings).zoomIn).filter({ visible: true }).first().tap();
  await app.press(strings.print);
  await app.getText(strings.printRefused).waitFor();
  await app.capture('sheet-preview-zoomed-print-refused');
  await app.press(common.back);

  await app.enterText(strings.textLabels.tracing, `${SIXTY_CHARACTERS}菜重芥姜`);
  await app.capture('sheet-builder-over-limit');
  await app.enterText(
    strings.textLabels.tracing,
    `1. 银行 bank, 长大 ${await findRareCode(({ glyph }) => glyph === null)}`,
  );
  await app.capture('sheet-builder-notices');
  await app.press(strings.leftHanded);
  await app.capture('sheet-builder-options');

  await app.press(strings.kinds.words);
  await app.enterText(
    strings.textLabels.words,
    '各位家长好！今晚听写：看见、头顶、眼睛、雪白、孩子、小心翼翼、图书馆',
  );
  await app.capture('sheet-builder-message');
  await app.press(strings.keepWords);
  await app.press(strings.includeAnswers);
  await app.capture('sheet-builder-words');
  await app.press(strings.preview);
  await app.capture('sheet-preview-words');
  await app.press(common.back);
  await app.press(common.back);
  await app.capture('sheet-builder-discard');
  await app.press(app.getStrings(discardStrings).keepEditing);

  await app.press(strings.saveSheet);
  await app.enterText(strings.textLabels.words, '春天 花朵');
  await app.press(strings.saveSheet);
  await app.capture('sheet-builder-replace');
  await app.press(strings.saveAsNew);
  await app.press(strings.savedSheets);
  await app.capture('saved-sheets');
  await app.press(new RegExp(`^${strings.rename}: `));
  await app.capture('saved-sheets-rename');
  await app.press(common.cancel);
  for (let sheetIndex = 0; sheetIndex < 3; sheetIndex++) {
    await app.press(new RegExp(`^${common.delete}: `));
    await app.press(common.delete);
  }
  await app.capture('saved-sheets-empty');
});

test('sample sheets', async ({ app }, { project }) => {
  // One project writes the samples at the top level, so that parallel projects never write the same file.
  const outputDirectory = project.name === 'capture-phone-zh' ? OUTPUT_DIRECTORY : app.screenshotDirectory;
  const strings = app.getStrings(sheetStrings);
  await openBuilder(app);
  await app.enterText(strings.titleLabel, '小蝌蚪找妈妈');
  await app.enterText(strings.textLabels.tracing, TWELVE_CHARACTERS);
  await app.press(app.getStrings(commonStrings).grids.tian);
  await addTracingRows(app, 2);
  await savePdf(app, path.join(outputDirectory, 'sheet-12-characters.pdf'));

  await app.enterText(strings.titleLabel, '《千字文》（一）');
  await app.enterText(strings.textLabels.tracing, SIXTY_CHARACTERS);
  await app.press(app.getStrings(commonStrings).grids.mi);
  await addTracingRows(app, 5);
  await savePdf(app, path.join(outputDirectory, 'sheet-60-characters.pdf'));
});
