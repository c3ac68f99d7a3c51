import {
  extractHanCharacters,
  findSheetTextFault,
  moveReadingOverrides,
  truncateSheetText,
  type ListItem,
  type SheetTextFault,
  type Word,
} from '@inkgrid/core';
import { MAX_TITLE_LENGTH } from '../../store/fieldSchemas';
import type { Settings } from '../settings/settingsSlice';
import { MAX_SHEET_TEXT_LENGTH, type SheetFields } from './sheetsSlice';

/** A sheet being edited. It has its id from the start, so that saving it twice replaces it. */
export type SheetDraft = SheetFields & { id: string };

/** A list that fills a sheet: a lesson, the favourites, an own list or a test's failures. */
export interface SheetSource {
  title: string;
  items?: readonly ListItem[];
  words?: readonly Word[];
}

export type TextFault = SheetTextFault | { type: 'textTooLong' };

export function createDraft(id: string, { grid, leftHanded }: Settings, source?: SheetSource): SheetDraft {
  const draft: SheetDraft = {
    id,
    title: '',
    kind: source?.words ? 'words' : 'tracing',
    text: '',
    readings: [],
    grid,
    traceRows: 1,
    modelStyle: 'faint',
    showPinyin: true,
    cellSize: 'standard',
    leftHanded,
    includeAnswers: false,
  };
  return source ? appendSource(draft, source) : draft;
}

/** Exactly one for each Han character. A stored sheet may have fewer. */
function listOverrides({ text, readings }: SheetDraft): (string | null)[] {
  return extractHanCharacters(text).map((_, index) => readings[index] ?? null);
}

/** An item as a word of its own, or on a `words` sheet as the word that it is taught in. */
function convertItem(
  { code, reading, word }: ListItem,
  kind: SheetDraft['kind'],
): { text: string; pinyin: readonly (string | null)[] } {
  if (word && kind === 'words') return word;
  const readingInWord = word?.pinyin[Array.from(word.text).indexOf(code)];
  return { text: code, pinyin: [reading ?? readingInWord ?? null] };
}

/** Adds the source's entries after the draft's text, with the readings that the source teaches. */
export function appendSource(draft: SheetDraft, source: SheetSource): SheetDraft {
  const itemWords = (source.items ?? []).map((item) => convertItem(item, draft.kind));
  // Two characters of a list are often taught in the same word.
  const distinctItemWords = [...new Map(itemWords.map((word) => [word.text, word])).values()];
  const words = source.words ?? (draft.kind === 'words' ? distinctItemWords : itemWords);
  return {
    ...draft,
    title: draft.title || source.title,
    text: [draft.text.trimEnd(), ...words.map(({ text }) => text)].join(' ').trimStart(),
    readings: [
      ...listOverrides(draft),
      ...words.flatMap(({ pinyin }) => pinyin.map((reading) => reading || null)),
    ],
  };
}

/** While the text is still the source's own, it changes with the kind: characters become their words. */
export function changeKind(draft: SheetDraft, kind: SheetDraft['kind'], source?: SheetSource): SheetDraft {
  const emptyDraft = { ...draft, text: '', readings: [] };
  const isSourceText = source && draft.text === appendSource(emptyDraft, source).text;
  const refilledDraft = isSourceText && appendSource({ ...emptyDraft, kind }, source);
  return refilledDraft && refilledDraft.text !== draft.text ? refilledDraft : { ...draft, kind };
}

export function replaceText(draft: SheetDraft, text: string): SheetDraft {
  return { ...draft, text, readings: moveReadingOverrides(draft.readings, draft.text, text) };
}

export function truncateDraft(draft: SheetDraft): SheetDraft {
  return replaceText(draft, truncateSheetText(draft.text, draft.kind));
}

export function replaceReading(draft: SheetDraft, characterIndex: number, reading: string): SheetDraft {
  const readings = listOverrides(draft);
  readings[characterIndex] = reading;
  return { ...draft, readings };
}

export function findTextFault({ text, kind }: SheetDraft): TextFault | null {
  return text.length > MAX_SHEET_TEXT_LENGTH ? { type: 'textTooLong' } : findSheetTextFault(text, kind);
}

export function isTitleTooLong(title: string): boolean {
  return title.length > MAX_TITLE_LENGTH;
}

/** Whether `other` has all the content and options of `draft`. */
export function isSameSheet(draft: SheetDraft, other: SheetDraft): boolean {
  const fieldNames = Object.keys(draft).filter(
    (name) => name !== 'id' && name !== 'createdAt',
  ) as (keyof SheetDraft)[];
  const serialize = (sheet: SheetDraft): string =>
    JSON.stringify(fieldNames.map((name) => (name === 'title' ? sheet.title.trim() : sheet[name])));
  return draft.text === other.text && serialize(draft) === serialize(other);
}
