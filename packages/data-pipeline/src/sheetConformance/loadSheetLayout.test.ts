import { PRINT_COLORS } from '@inkgrid/core/testing';
import { describe, expect, it } from 'vitest';
import { flattenMarks, layOutSheet, library } from './testing/layOutSheet';

const CODE_WITHOUT_STROKES = '\u{2A6D6}';

function listBlocks(layout) {
  return layout.pages.flatMap((page) => page.blocks);
}

function listMarks(owner, type, color) {
  return flattenMarks(owner.marks).filter((mark) => mark.type === type && (!color || mark.color === color));
}

function listTexts(owner) {
  return listMarks(owner, 'text').map((mark) => mark.text);
}

function getTextExtent({ letters }) {
  return [letters[0].x, letters.at(-1).x];
}

async function layOutBlock(text, changes) {
  return listBlocks(await layOutSheet(text, changes))[0];
}

describe('a tracing sheet', () => {
  it('has one block for each character, in order and with duplicates', async () => {
    const layout = await layOutSheet('妈妈，好');

    expect(listBlocks(layout).map((block) => block.text)).toEqual(['妈', '妈', '好']);
  });

  it.each([0, 1, 3, 8])('adds one empty row to %i tracing rows', async (traceRows) => {
    const block = await layOutBlock('火', { traceRows });
    const rowTops = listMarks(block, 'line', PRINT_COLORS.frame).map((mark) => mark.y);
    const tracingGlyphs = listMarks(block, 'outline', PRINT_COLORS.tracing);

    expect(rowTops).toHaveLength(traceRows + 1);
    expect(tracingGlyphs).toHaveLength(Math.max(0, 12 * traceRows - 1));
    expect(tracingGlyphs.filter(({ y }) => y > rowTops.at(-1))).toEqual([]);
  });

  it.each([0, 1, 3, 8])(
    'has the solid model in the first cell only, with %i tracing rows',
    async (traceRows) => {
      const block = await layOutBlock('火', { traceRows });
      const [firstRow] = listMarks(block, 'line', PRINT_COLORS.frame);
      const [model, ...otherSolidGlyphs] = listMarks(block, 'outline', PRINT_COLORS.ink);

      expect(otherSolidGlyphs).toEqual([]);
      expect(model.x + model.width / 2).toBeCloseTo(7.5);
      expect(model.y + model.height / 2).toBeCloseTo(firstRow.y + 7.5);
    },
  );

  it('has nine 20 mm cells in a row of large cells', async () => {
    const block = await layOutBlock('火', { cellSize: 'large' });

    const centers = listMarks(block, 'outline', PRINT_COLORS.tracing).map(({ x, width }) =>
      Math.round(x + width / 2),
    );
    expect(centers).toEqual([30, 50, 70, 90, 110, 130, 150, 170]);
  });

  it('keeps the solid model and empties the tracing cells when the model is hidden', async () => {
    const block = await layOutBlock('火', { modelStyle: 'hidden' });

    expect(listMarks(block, 'outline', PRINT_COLORS.tracing)).toEqual([]);
    expect(listMarks(block, 'outline', PRINT_COLORS.ink)).toHaveLength(1);
  });

  it('puts the model and its pinyin on the right for a left-handed writer', async () => {
    const block = await layOutBlock('火', { leftHanded: true });

    const tracingLefts = listMarks(block, 'outline', PRINT_COLORS.tracing).map(({ x }) => x);
    expect(listMarks(block, 'outline', PRINT_COLORS.ink)[0].x).toBeGreaterThan(165);
    expect(getTextExtent(listMarks(block, 'text')[0])[0]).toBeGreaterThan(165);
    expect(Math.max(...tracingLefts)).toBeLessThan(165);
  });

  it('prints pinyin only when it is on', async () => {
    expect(listTexts(await layOutBlock('绿'))).toEqual(['lǜ', '11 画']);
    expect(listTexts(await layOutBlock('绿', { showPinyin: false }))).toEqual(['11 画']);
  });

  it('draws twice the guide lines in a mi grid as in a tian grid', async () => {
    const countGuides = async (grid) =>
      listMarks(await layOutBlock('火', { grid }), 'line')
        .find((mark) => mark.dashLength)
        .path.match(/M/g).length;

    expect(await countGuides('mi')).toBe(2 * (await countGuides('tian')));
  });

  it.each([false, true])(
    'wraps the stroke-order strip of a long character (leftHanded %s)',
    async (leftHanded) => {
      const { glyph } = await library.loadCharacter('囔');

      const steps = listMarks(await layOutBlock('囔', { leftHanded }), 'outline', PRINT_COLORS.currentStroke);

      expect(steps.map((step) => step.paths[0])).toEqual(glyph.strokes.map((stroke) => stroke.outlinePath));
      expect(new Set(steps.map((step) => step.y)).size).toBe(2);
      expect(steps.filter(({ x, width }) => x < 0 || x + width > 180)).toEqual([]);
    },
  );

  it.each(['standard', 'large'])(
    'keeps each block whole and inside the margins with %s cells',
    async (cellSize) => {
      for (let traceRows = 0; traceRows <= 8; traceRows++) {
        const layout = await layOutSheet('一囔龘火鬱水'.repeat(4), { cellSize, traceRows });

        for (const { blocks } of layout.pages) {
          blocks.forEach(({ x, y, width, height }, index) => {
            expect([x, width]).toEqual([15, 180]);
            expect(y + height).toBeLessThanOrEqual(blocks[index + 1]?.y ?? 282);
          });
        }
      }
    },
  );

  it('has the title, the header fields and the page number on every page', async () => {
    const { pages } = await layOutSheet('一二三四五六七');

    expect(pages.map(listTexts)).toEqual([
      ['写字练习', '班级', '姓名', '日期', '1 / 2'],
      ['写字练习', '班级', '姓名', '日期', '2 / 2'],
    ]);
  });

  it('leaves out a character without stroke data', async () => {
    const layout = await layOutSheet(`火${CODE_WITHOUT_STROKES}水`);

    expect(listBlocks(layout).map((block) => block.text)).toEqual(['火', '水']);
  });

  it('separates the model, the strip and the tracing by lightness, for a black-and-white printer', () => {
    const grayLevels = ['currentStroke', 'earlierStroke', 'tracing'].map((name) => {
      const [red, green, blue] = PRINT_COLORS[name].match(/\w\w/g).map((hex) => parseInt(hex, 16));
      return 0.299 * red + 0.587 * green + 0.114 * blue;
    });

    expect(grayLevels[1] - grayLevels[0]).toBeGreaterThan(60);
    expect(255 - grayLevels[2]).toBeGreaterThan(45);
  });
});

describe('a words sheet', () => {
  it('prints the pinyin of each word over empty cells', async () => {
    const blocks = listBlocks(await layOutSheet('银行、行走', { kind: 'words' }));

    expect(blocks.map(listTexts)).toEqual([
      ['yín', 'háng'],
      ['xíng', 'zǒu'],
    ]);
    expect(blocks.flatMap((block) => listMarks(block, 'outline'))).toEqual([]);
  });

  it('moves a word that does not fit to the next line', async () => {
    const blocks = listBlocks(await layOutSheet('看见 那边 头顶 眼睛 小心翼翼', { kind: 'words' }));

    expect(blocks.map((block) => block.y === blocks[0].y)).toEqual([true, true, true, true, false]);
    expect(blocks[4]).toMatchObject({ x: 15, width: 60 });
  });

  it('shrinks the large cells of a word that is wider than the line', async () => {
    const block = await layOutBlock('一二三四五六七八九十', { kind: 'words', cellSize: 'large' });

    expect(block.width).toBe(180);
  });

  it('joins an erhua ending to the syllable before it', async () => {
    const block = await layOutBlock('哪儿', {
      kind: 'words',
      words: [{ text: '哪儿', pinyin: ['nǎ', 'r'] }],
    });

    expect(listTexts(block)).toEqual(['nǎr']);
  });

  it('adds a separately numbered answer page with the characters filled in', async () => {
    const { pages } = await layOutSheet('看见', { kind: 'words', includeAnswers: true });

    expect(pages.map((page) => listMarks(page.blocks[0], 'outline').length)).toEqual([0, 2]);
    expect(listTexts(pages[1])).toEqual(['写字练习（答案）', '1 / 1']);
  });
});

describe('the title', () => {
  it('prints mixed scripts and Chinese punctuation', async () => {
    const layout = await layOutSheet('火', { title: '《静夜思》（一）、Week 3：<a/b>“好”。【１】' });

    expect(layout.omittedTitleParts).toEqual([]);
  });

  it('names what it cannot print, with an emoji sequence as one part', async () => {
    const layout = await layOutSheet('火', { title: '家👨‍👩‍👧\n한글 ok\u200B' });

    expect(layout.omittedTitleParts).toEqual(['👨‍👩‍👧', '한글']);
  });

  it('ends with an ellipsis inside the margins when it is too long', async () => {
    const { pages } = await layOutSheet('火', { title: '很长'.repeat(250) });

    const [title] = listMarks(pages[0], 'text');
    expect(title.text).toMatch(/^很长.*…$/);
    expect(getTextExtent(title)[0]).toBeGreaterThan(14.99);
    expect(getTextExtent(title)[1]).toBeLessThan(195);
  });
});

describe('the limits', () => {
  it.each([
    ['characterCount is 0', '', {}],
    ['characterCount is 61', '火'.repeat(61), {}],
    ['traceRows is 9', '火', { traceRows: 9 }],
    ['wordLength is 13', '火'.repeat(13), { kind: 'words' }],
  ])('rejects a sheet whose %s', async (message, text, changes) => {
    await expect(layOutSheet(text, changes)).rejects.toThrow(message);
  });
});
