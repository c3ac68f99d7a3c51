import { decodePDFRawStream, PDFDocument, PDFHexString, PDFName, PDFRawStream } from '@cantoo/pdf-lib';

const MILLIMETERS_PER_POINT = 25.4 / 72;

function decodeStream(stream) {
  return Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1');
}

function listTaggedTexts(operators, tag) {
  const pattern = new RegExp(`/${tag} <</\\w+ <(\\w+)>>> BDC`, 'g');
  return [...operators.matchAll(pattern)].map(([, hex]) => PDFHexString.of(hex).decodeText());
}

/** The operators of `stream`, with each form that it draws expanded in place. Throws on an undefined form. */
function expandForms(stream, resources) {
  return decodeStream(stream).replace(/\/(\w+) Do/g, (_, name) => {
    const form = resources.lookup(PDFName.XObject).lookup(PDFName.of(name), PDFRawStream);
    return expandForms(form, form.dict.lookup(PDFName.Resources));
  });
}

/** Parses `bytes` and describes what a viewer would draw. */
export async function inspectPdf(bytes) {
  const document = await PDFDocument.load(bytes, { parseSpeed: Infinity, updateMetadata: false });
  const streams = document.context
    .enumerateIndirectObjects()
    .map(([, object]) => object)
    .filter((object) => object instanceof PDFRawStream);
  const pages = document.getPages().map((page) => {
    const operators = expandForms(page.node.Contents(), page.node.Resources());
    return {
      sizeInMillimeters: [page.getWidth(), page.getHeight()].map((points) =>
        Math.round(points * MILLIMETERS_PER_POINT),
      ),
      blockTexts: listTaggedTexts(operators, 'Block'),
      texts: listTaggedTexts(operators, 'Span'),
      fillCount: operators.match(/ f\b/g).length,
      operators,
    };
  });
  const hasImageObject = streams.some(({ dict }) => dict.get(PDFName.of('Subtype')) === PDFName.of('Image'));
  const hasInlineImage = pages.some(({ operators }) => /\bBI\b/.test(operators));
  return { title: document.getTitle(), pages, hasRasterImage: hasImageObject || hasInlineImage };
}
