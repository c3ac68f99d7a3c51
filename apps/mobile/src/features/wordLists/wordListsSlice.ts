import { MAX_WORD_COUNT, type Word } from '@inkgrid/core';
import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod';
import { idSchema, timestampSchema, titleSchema, wordSchema } from '../../store/fieldSchemas';
import { createTable, type Rows } from '../../store/table';
import type { AppThunk } from '../appState/appThunk';
import type { RootState } from '../appState/rootReducer';
import { requireActiveProfile, selectActiveProfileId } from '../profiles/profilesSlice';

const wordListSchema = z.object({
  id: idSchema,
  title: titleSchema,
  words: z.array(wordSchema).max(MAX_WORD_COUNT),
  createdAt: timestampSchema,
});

export type WordList = z.infer<typeof wordListSchema>;

export const wordListsTable = createTable({
  name: 'wordLists',
  rowSchema: wordListSchema,
  maxPageLength: 16_000,
  getRowId: (wordList) => wordList.id,
});

function selectWordListRows(state: RootState): Rows<WordList> {
  return wordListsTable.getRows(state.wordLists, selectActiveProfileId(state));
}

export function selectWordList(state: RootState, wordListId: string): WordList | undefined {
  return selectWordListRows(state)[wordListId];
}

/** Newest first. */
export const selectWordLists = createSelector([selectWordListRows], (rows): readonly WordList[] =>
  Object.values(rows).sort((a, b) => b.createdAt - a.createdAt),
);

/** Replaces the list `fields.id`, or creates one when there is no id. Returns the list's id. */
export function saveWordList(fields: {
  id?: string;
  title: string;
  words: readonly Word[];
}): AppThunk<string> {
  return (dispatch, getState, { clock, idGenerator }) => {
    const id = fields.id ?? idGenerator.createUuid();
    const createdAt = selectWordList(getState(), id)?.createdAt ?? clock.now();
    const wordList = { id, title: fields.title.trim(), words: [...fields.words], createdAt };
    dispatch(wordListsTable.putRows(requireActiveProfile(getState()).id, [wordList]));
    return id;
  };
}

export function deleteWordList(wordListId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(wordListsTable.removeRows(requireActiveProfile(getState()).id, [wordListId]));
  };
}
