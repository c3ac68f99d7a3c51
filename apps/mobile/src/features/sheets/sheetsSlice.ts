import { MAX_TRACE_ROW_COUNT } from '@inkgrid/core';
import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod';
import { gridSchema, idSchema, readingSchema, timestampSchema, titleSchema } from '../../store/fieldSchemas';
import { createTable, type Rows } from '../../store/table';
import type { AppThunk } from '../appState/appThunk';
import type { RootState } from '../appState/rootReducer';
import { requireActiveProfile, selectActiveProfileId } from '../profiles/profilesSlice';

/** In UTF-16 units. */
export const MAX_SHEET_TEXT_LENGTH = 10_000;

const savedSheetSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  title: titleSchema,
  kind: z.enum(['tracing', 'words']),
  /** As typed; the sheet's characters and words are extracted from it. */
  text: z.string().max(MAX_SHEET_TEXT_LENGTH),
  /** One for each Han character of `text`; null takes the default reading. */
  readings: z.array(readingSchema.nullable()).max(MAX_SHEET_TEXT_LENGTH).readonly(),
  grid: gridSchema,
  traceRows: z.int().min(0).max(MAX_TRACE_ROW_COUNT),
  modelStyle: z.enum(['faint', 'hidden']),
  showPinyin: z.boolean(),
  cellSize: z.enum(['standard', 'large']),
  leftHanded: z.boolean(),
  includeAnswers: z.boolean(),
});

export type SavedSheet = z.infer<typeof savedSheetSchema>;
export type SheetFields = Omit<SavedSheet, 'id' | 'createdAt'>;

export const sheetsTable = createTable({
  name: 'sheets',
  rowSchema: savedSheetSchema,
  maxPageLength: 16_000,
  getRowId: (sheet) => sheet.id,
});

function selectSheetRows(state: RootState): Rows<SavedSheet> {
  return sheetsTable.getRows(state.sheets, selectActiveProfileId(state));
}

export function selectSheet(state: RootState, sheetId: string): SavedSheet | undefined {
  return selectSheetRows(state)[sheetId];
}

/** Newest first. */
export const selectSheets = createSelector([selectSheetRows], (rows): readonly SavedSheet[] =>
  Object.values(rows).sort((a, b) => b.createdAt - a.createdAt),
);

/** Replaces the sheet `fields.id`, or creates one when there is no id. Returns the sheet's id. */
export function saveSheet(fields: SheetFields & { id?: string }): AppThunk<string> {
  return (dispatch, getState, { clock, idGenerator }) => {
    const id = fields.id ?? idGenerator.createUuid();
    const createdAt = selectSheet(getState(), id)?.createdAt ?? clock.now();
    const sheet = { ...fields, id, createdAt, title: fields.title.trim() };
    dispatch(sheetsTable.putRows(requireActiveProfile(getState()).id, [sheet]));
    return id;
  };
}

export function renameSheet(sheetId: string, title: string): AppThunk {
  return (dispatch, getState) => {
    const sheet = selectSheet(getState(), sheetId);
    if (sheet) dispatch(saveSheet({ ...sheet, title }));
  };
}

export function deleteSheet(sheetId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(sheetsTable.removeRows(requireActiveProfile(getState()).id, [sheetId]));
  };
}
