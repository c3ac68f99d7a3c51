import { isReviewDue, recordReviewPass } from '@inkgrid/core';
import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  compileLazily,
  countSchema,
  idSchema,
  listItemSchema,
  timestampSchema,
} from '../../store/fieldSchemas';
import { createTable, type Rows } from '../../store/table';
import type { RootState } from '../appState/rootReducer';
import { isPassingAttempt, isRecallAttempt, type FinishedAttempt } from '../history/attempt';
import { selectActiveProfileId } from '../profiles/profilesSlice';

/** A list item, so that a review asks for the reading and word that the learner failed. */
const favoriteSchema = listItemSchema.extend({
  addedAt: timestampSchema,
  lastErrorAt: timestampSchema.nullable(),
  errorCount: countSchema,
  review: z.object({ passCount: z.int().positive(), lastPassDay: z.int() }).nullable(),
  /** The last attempt that changed this row, which a replay must not count again. */
  lastAttemptId: idSchema.optional(),
});

export type Favorite = z.infer<typeof favoriteSchema>;

function mergeFavorites(older: Favorite, newer: Favorite): Favorite {
  if (newer.addedAt <= older.addedAt) return newer;
  return {
    ...older,
    ...newer,
    addedAt: older.addedAt,
    lastErrorAt: newer.lastErrorAt ?? older.lastErrorAt,
    errorCount: older.errorCount + newer.errorCount,
  };
}

export const favoritesTable = createTable({
  name: 'favorites',
  rowSchema: compileLazily(favoriteSchema),
  maxPageLength: 4000,
  getRowId: (favorite) => favorite.code,
  mergeRows: mergeFavorites,
});

/** The favourite after `attempt`, or null when the attempt neither adds nor changes one. */
export function applyAttemptToFavorite(
  favorite: Favorite | undefined,
  attempt: FinishedAttempt,
): Favorite | null {
  if (!isRecallAttempt(attempt) || favorite?.lastAttemptId === attempt.id) return null;
  if (isPassingAttempt(attempt)) {
    if (!favorite || !isReviewDue(favorite.review, attempt.localDay)) return null;
    return {
      ...favorite,
      review: recordReviewPass(favorite.review, attempt.localDay),
      lastAttemptId: attempt.id,
    };
  }
  return {
    ...listItemSchema.parse(attempt),
    addedAt: favorite?.addedAt ?? attempt.finishedAt,
    lastErrorAt: attempt.finishedAt,
    errorCount: (favorite?.errorCount ?? 0) + 1,
    review: null,
    lastAttemptId: attempt.id,
  };
}

function selectFavoriteRows(state: RootState): Rows<Favorite> {
  return favoritesTable.getRows(state.favorites, selectActiveProfileId(state));
}

export function selectFavorite(state: RootState, code: string): Favorite | undefined {
  return selectFavoriteRows(state)[code];
}

export function selectIsFavorite(state: RootState, code: string): boolean {
  return selectFavorite(state, code) !== undefined;
}

/** Latest error first; those without an error follow, latest added first. */
export const selectFavorites = createSelector([selectFavoriteRows], (rows): readonly Favorite[] =>
  Object.values(rows).sort((a, b) => (b.lastErrorAt ?? 0) - (a.lastErrorAt ?? 0) || b.addedAt - a.addedAt),
);

export const selectDueFavorites = createSelector(
  [selectFavorites, (_state: RootState, today: number) => today],
  (favorites, today): readonly Favorite[] =>
    favorites.filter((favorite) => isReviewDue(favorite.review, today)),
);
