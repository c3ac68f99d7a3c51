import { DAY_MS } from '@inkgrid/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { inspectPdf } from '../../../../packages/core/src/pdf/testing/inspectPdf';
import { advanceTime, enterText, pressControl, renderApp } from '../../dev/testing/renderApp';

async function openBuilder(text) {
  const services = await renderApp();
  await pressControl('Sheets');
  await enterText('Characters', text);
  return services;
}

async function openPreview(text) {
  const services = await openBuilder(text);
  await pressControl('Preview');
  return services;
}

function getSharedFile({ fileSharer, temporaryFileStore }) {
  const [uri] = fileSharer.shareFile.mock.lastCall;
  return temporaryFileStore.files.get(uri);
}

describe('Sheet Preview', () => {
  it('acceptance check 8: shares 12 characters in a tian grid with 3 tracing rows as an A4 PDF of 12 blocks', async () => {
    const text = '天地人你我他金木水火土日';
    const services = await openBuilder(text);
    await pressControl('Tian grid');
    await pressControl('Increase: Tracing rows');
    await pressControl('Increase: Tracing rows');
    await pressControl('Preview');

    await pressControl('Share PDF');

    expect(services.fileSharer.shareFile).toHaveBeenCalledWith(expect.any(String), 'application/pdf');
    const { pages, hasRasterImage } = await inspectPdf(getSharedFile(services).bytes);
    expect(pages.map((page) => page.sizeInMillimeters)).toEqual(new Array(4).fill([210, 297]));
    expect(pages.flatMap((page) => page.blockTexts)).toEqual([...text]);
    expect(pages[0].texts).toEqual(expect.arrayContaining(['Name', 'tiān', '4 strokes', '1 / 4']));
    expect(hasRasterImage).toBe(false);
  });

  it('prints without sharing', async () => {
    const { printer, fileSharer, temporaryFileStore } = await openPreview('火');

    await pressControl('Print');

    expect(printer.printPdf.mock.calls).toEqual([[...temporaryFileStore.files.keys()]]);
    expect(fileSharer.shareFile).not.toHaveBeenCalled();
  });

  it('shares the same file when printing is refused', async () => {
    const { printer, fileSharer } = await openPreview('火');
    printer.printPdf.mockRejectedValue(new Error('no printer'));

    await pressControl('Print');

    expect(fileSharer.shareFile).toHaveBeenCalledWith(printer.printPdf.mock.lastCall[0], 'application/pdf');
    expect(screen.getByText(/^Printing is not available/)).toBeOnTheScreen();
  });

  it('reports a full disk, and shares the sheet once there is space', async () => {
    const { temporaryFileStore, fileSharer } = await openPreview('火');
    temporaryFileStore.isDiskFull = true;

    await pressControl('Share PDF');
    expect(screen.getByText(/^There is not enough space/)).toBeOnTheScreen();
    temporaryFileStore.isDiskFull = false;
    await pressControl('Share PDF');

    expect(fileSharer.shareFile).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(/^There is not enough space/)).toBeNull();
  });

  it('reports unavailable sharing and keeps the sheet', async () => {
    const { fileSharer } = await openPreview('火');
    fileSharer.shareFile.mockRejectedValue(new Error('unavailable'));

    await pressControl('Share PDF');

    expect(screen.getByText(/^Sharing is not available/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Page 1 of 1: 火')).toBeOnTheScreen();
  });

  it('shows progress and ignores a second tap while it makes the PDF', async () => {
    const { fileSharer } = await openPreview('火');

    fireEvent.press(screen.getByLabelText('Share PDF'));
    expect(screen.getByLabelText('Making the PDF')).toBeOnTheScreen();
    fireEvent.press(screen.getByLabelText('Share PDF'));
    await advanceTime();

    expect(fileSharer.shareFile).toHaveBeenCalledTimes(1);
    expect(screen.queryByLabelText('Making the PDF')).toBeNull();
  });

  it('opens no share sheet after the user has left', async () => {
    const { fileSharer } = await openPreview('火');

    fireEvent.press(screen.getByLabelText('Share PDF'));
    await pressControl('Back');

    expect(fileSharer.shareFile).not.toHaveBeenCalled();
  });

  it('deletes only the temporary files older than a day when it makes a PDF', async () => {
    const { temporaryFileStore, clock } = await openPreview('火');
    for (const fileName of ['old.pdf', 'recent.pdf']) {
      await (await temporaryFileStore.createFile(fileName)).close();
      clock.advance(0.6 * DAY_MS);
    }

    await pressControl('Share PDF');

    expect([...temporaryFileStore.files.values()].map((file) => file.fileName)).toEqual([
      'recent.pdf',
      'Writing-practice.pdf',
    ]);
  });

  it('names the emoji that it leaves out of the title, and shares under a safe file name', async () => {
    const services = await openBuilder('火');
    await enterText('Title', '../第1课 <A/B> 😀');
    await pressControl('Preview');

    await pressControl('Share PDF');

    expect(screen.getByText('These cannot be printed and are left out of the title: 😀')).toBeOnTheScreen();
    expect(getSharedFile(services).fileName).toBe('第1课-A-B.pdf');
  });

  it('draws only the first of 10 pages at first, and zooms it by its viewBox', async () => {
    await openPreview('一'.repeat(60));

    await pressControl('Zoom in');

    expect(screen.getByText('10 pages, A4')).toBeOnTheScreen();
    expect(screen.getAllByTestId('sheet-page')).toHaveLength(1);
    expect(screen.getByTestId('sheet-page').props).toMatchObject({ vbWidth: 105, vbHeight: 148.5 });
  });

  it('offers nothing to print when no character has stroke data', async () => {
    await openPreview('\u{2A6D6}');

    expect(screen.getByText('Nothing to print')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Print')).toBeNull();
  });
});
