import type * as PdfModule from '@inkgrid/core/pdf';

/** Evaluates pdf-lib and fontkit on first use. A static import would add them to every launch. */
export function requirePdfModule(): typeof PdfModule {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro evaluates a module at its first require.
  return require('@inkgrid/core/pdf');
}
