import { loadSheetLayout, loadSheetWords, type SheetFont, type SheetLayout } from '@inkgrid/core';
import { useCallback } from 'react';
import { type Resource, useResource } from '../../components/Resource';
import { commonStrings } from '../../locales/common';
import { sheetStrings } from '../../locales/sheets';
import { useStrings } from '../../locales/stringTable';
import type { AssetReader } from '../../services/appServices';
import { useServices } from '../../services/ServicesContext';
import { useCharacterLibrary } from '../characters/CharacterLibraryContext';
import { requirePdfModule } from './requirePdfModule';
import type { SheetFields } from './sheetsSlice';
import { useSheetTitle } from './useSheetTitle';

const parsedFonts = new WeakMap<AssetReader, SheetFont>();

async function loadFont(assetReader: AssetReader): Promise<SheetFont> {
  const cachedFont = parsedFonts.get(assetReader);
  if (cachedFont) return cachedFont;
  const fontBytes = await assetReader.readPinyinFont();
  const font = requirePdfModule().createSheetFont(fontBytes);
  parsedFonts.set(assetReader, font);
  return font;
}

/** Lays the sheet out, with its printed labels in the app's language. */
export function useSheetLayout(fields: SheetFields): Resource<SheetLayout> {
  const { headerFields, answerSuffix } = useStrings(sheetStrings);
  const { strokeCount } = useStrings(commonStrings);
  const { assetReader } = useServices();
  const library = useCharacterLibrary();
  const title = useSheetTitle(fields);
  const load = useCallback(async () => {
    const [words, font] = await Promise.all([
      loadSheetWords(fields.text, fields.readings, library),
      loadFont(assetReader),
    ]);
    const labels = { headerFields: headerFields[fields.kind], answerSuffix, formatStrokeCount: strokeCount };
    return loadSheetLayout({ ...fields, title, words, labels }, library, font);
  }, [fields, title, library, assetReader, headerFields, answerSuffix, strokeCount]);
  return useResource(load);
}
