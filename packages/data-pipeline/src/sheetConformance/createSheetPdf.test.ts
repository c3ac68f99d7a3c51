import { createSheetPdf } from '@inkgrid/core/pdf';
import { inspectPdf } from '@inkgrid/core/testing';
import { describe, expect, it } from 'vitest';
import { flattenMarks, layOutSheet, library } from './testing/layOutSheet';

function countOutlines(page) {
  return flattenMarks([...page.marks, ...page.blocks.flatMap((block) => block.marks)])
    .flatMap((mark) => mark.letters ?? mark)
    .flatMap((mark) => mark.paths ?? []).length;
}

describe('createSheetPdf', () => {
  it.each([
    ['tracing', { traceRows: 3 }],
    ['words', { includeAnswers: true }],
  ])('fills every outline of a %s layout, on A4 pages without an image', async (kind, changes) => {
    const layout = await layOutSheet('绿色 银行', { kind, ...changes });

    const { pages, hasRasterImage } = await inspectPdf(await createSheetPdf(layout));

    expect(pages.map((page) => page.fillCount)).toEqual(layout.pages.map(countOutlines));
    expect(pages.map((page) => page.sizeInMillimeters)).toEqual([
      [210, 297],
      [210, 297],
    ]);
    expect(pages.filter(({ operators }) => /NaN|undefined|Infinity|\de-\d/.test(operators))).toEqual([]);
    expect(hasRasterImage).toBe(false);
  });

  it('keeps a title with PDF delimiters and emoji as text', async () => {
    const title = 'a) >> /B <c> \\ % 😀 火';

    const pdf = await inspectPdf(await createSheetPdf(await layOutSheet('火', { title })));

    expect(pdf.title).toBe(title);
    expect(pdf.pages[0].texts[0]).toBe(title);
  });

  it('reports progress after each page', async () => {
    const fractions = [];

    await createSheetPdf(
      await layOutSheet('一二三四', { traceRows: 8 }),
      (fraction) => void fractions.push(fraction),
    );

    expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
  });

  it('writes the 60 primary characters with most strokes, in 8 rows each, within 600 KB', async () => {
    const characters = await Promise.all((await library.loadLevelList('primary')).map(library.loadCharacter));
    const codes = characters.sort((a, b) => b.totalStrokes - a.totalStrokes).map(({ code }) => code);

    const bytes = await createSheetPdf(
      await layOutSheet(codes.slice(0, 60).join(''), { traceRows: 8, grid: 'mi' }),
    );

    expect(bytes.length).toBeLessThanOrEqual(600_000);
  });
});
