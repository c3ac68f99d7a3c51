import { PDFDocument, PDFName, PageSizes, PrintScaling } from '@cantoo/pdf-lib';
import type { SheetLayout } from '../sheet';
import { createContentWriter } from './contentWriter';

/** pdf-lib yields to the event loop after serialising this many objects. */
const OBJECTS_PER_TICK = 200;

/**
 * Writes `layout` as a vector A4 PDF. `onProgress` is awaited after each page with the fraction of pages
 * written, so that a caller can yield to the event loop there.
 */
export async function createSheetPdf(
  layout: SheetLayout,
  onProgress?: (fraction: number) => Promise<void> | void,
): Promise<Uint8Array> {
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(layout.title, { showInWindowTitleBar: true });
  document.setCreator('Inkgrid');
  // Without this a desktop viewer shrinks the page to fit, and the cells lose their size.
  document.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);

  const { context } = document;
  const writePage = createContentWriter(context);
  for (const [pageIndex, page] of layout.pages.entries()) {
    const { operators, formRefs } = writePage(page);
    const { node } = document.addPage(PageSizes.A4);
    node.set(PDFName.Contents, context.register(context.flateStream(operators)));
    node.set(PDFName.Resources, context.obj({ XObject: formRefs }));
    await onProgress?.((pageIndex + 1) / layout.pages.length);
  }
  // Some printers' built-in PDF interpreters cannot read object streams.
  return document.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_TICK });
}
