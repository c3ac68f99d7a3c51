import { PDFHexString, type PDFContext, type PDFRef } from '@cantoo/pdf-lib';
import { BOX_SIZE } from '../geometry';
import {
  PAGE_HEIGHT,
  PAGE_WIDTH,
  type LineMark,
  type Mark,
  type OutlineMark,
  type SheetPage,
} from '../sheet';
import { convertPath } from './convertPath';

const POINTS_PER_MILLIMETER = 72 / 25.4;

/** A form is clipped to its box. Accents and wide letters overhang the outline box, and lines overhang the origin. */
const OUTLINE_FORM_BOX = [-999, -999, 2999, 1999];
const GROUP_FORM_BOX = [-9, -9, PAGE_WIDTH, PAGE_HEIGHT];

/** Deflate's fixed cost for each stream outweighs the few bytes that it saves on a shorter one. */
const MIN_COMPRESSED_LENGTH = 280;

/** The forms that one content stream draws, by resource name. */
type FormRefs = Record<string, PDFRef>;

export interface PageContent {
  operators: string;
  formRefs: FormRefs;
}

function roundOperand(value: number): number {
  return Math.round(value * 1000) / 1000;
}

function getBoxScale(length: number): number {
  return Math.round((length / BOX_SIZE) * 1e6) / 1e6;
}

function formatColor(color: string): string {
  const rgb = parseInt(color.slice(1), 16);
  return `${roundOperand((rgb >> 16) / 255)} ${roundOperand(((rgb >> 8) & 255) / 255)} ${roundOperand((rgb & 255) / 255)}`;
}

function translateOperators(x: number, y: number, operators: string): string {
  return `q 1 0 0 1 ${roundOperand(x)} ${roundOperand(y)} cm ${operators} Q\n`;
}

/** Marked content gives screen readers and other tools the text that the outlines stand for. */
function tagOperators(tag: 'Block' | 'Span', text: string, operators: string): string {
  const key = tag === 'Span' ? 'ActualText' : 'Alt';
  return `/${tag} <</${key} ${PDFHexString.fromText(text).toString()}>> BDC\n${operators}EMC\n`;
}

function writeLine({ path, color, lineWidth, dashLength }: LineMark): string {
  return `q ${formatColor(color)} RG ${lineWidth} w [${dashLength ?? ''}] 0 d ${convertPath(path)}S Q\n`;
}

/**
 * Returns a function that writes a page's content stream. Each distinct outline and each repeated group becomes
 * one Form XObject in `context`, which every later use refers to.
 */
export function createContentWriter(context: PDFContext): (page: SheetPage) => PageContent {
  const forms = new Map<string | readonly Mark[], PDFRef>();

  function registerForm(source: string | readonly Mark[]): PDFRef {
    const formRefs: FormRefs = {};
    const isOutline = typeof source === 'string';
    const operators = isOutline ? `${convertPath(source)}f` : writeMarks(source, formRefs);
    const entries = isOutline
      ? { Subtype: 'Form', BBox: OUTLINE_FORM_BOX }
      : { Subtype: 'Form', BBox: GROUP_FORM_BOX, Resources: { XObject: formRefs } };
    const stream =
      operators.length < MIN_COMPRESSED_LENGTH
        ? context.stream(operators, entries)
        : context.flateStream(operators, entries);
    const ref = context.register(stream);
    forms.set(source, ref);
    return ref;
  }

  function writeFormCall(source: string | readonly Mark[], formRefs: FormRefs): string {
    const ref = forms.get(source) ?? registerForm(source);
    const name = `F${ref.objectNumber}`;
    formRefs[name] = ref;
    return `/${name} Do`;
  }

  function writeOutline({ paths, x, y, width, height, color }: OutlineMark, formRefs: FormRefs): string {
    const matrix = `${getBoxScale(width)} 0 0 ${getBoxScale(height)} ${roundOperand(x)} ${roundOperand(y)}`;
    const calls = paths.map((path) => writeFormCall(path, formRefs)).join(' ');
    return `q ${formatColor(color)} rg ${matrix} cm ${calls} Q\n`;
  }

  function writeMark(mark: Mark, formRefs: FormRefs): string {
    switch (mark.type) {
      case 'outline':
        return writeOutline(mark, formRefs);
      case 'line':
        return writeLine(mark);
      case 'text':
        return tagOperators('Span', mark.text, writeMarks(mark.letters, formRefs));
      case 'repeat': {
        const call = writeFormCall(mark.marks, formRefs);
        return mark.offsets.map(([x, y]) => translateOperators(x, y, call)).join('');
      }
    }
  }

  function writeMarks(marks: readonly Mark[], formRefs: FormRefs): string {
    return marks.map((mark) => writeMark(mark, formRefs)).join('');
  }

  return (page) => {
    const formRefs: FormRefs = {};
    // The layout is in millimetres with y down; a PDF page is in points with y up.
    const pageMatrix = [1, 0, 0, -1, 0, PAGE_HEIGHT].map((value) =>
      (value * POINTS_PER_MILLIMETER).toFixed(5),
    );
    const blocks = page.blocks.map(({ text, x, y, marks }) =>
      tagOperators('Block', text, translateOperators(x, y, writeMarks(marks, formRefs))),
    );
    const operators = `${pageMatrix.join(' ')} cm\n${writeMarks(page.marks, formRefs)}${blocks.join('')}`;
    return { operators, formRefs };
  };
}
