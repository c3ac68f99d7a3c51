import type { ListItem } from '@inkgrid/core';
import type { AppThunk } from '../appState/appThunk';
import { requireActiveProfile } from '../profiles/profilesSlice';
import { favoritesTable, selectIsFavorite, type Favorite } from './favoritesSlice';

/** Undoes `removeFavorite`. Has no effect when the character is a favourite again. */
export function restoreFavorite(favorite: Favorite): AppThunk {
  return (dispatch, getState) => {
    if (selectIsFavorite(getState(), favorite.code)) return;
    dispatch(favoritesTable.putRows(requireActiveProfile(getState()).id, [favorite]));
  };
}

/** Has no effect on an existing favourite, so a failure is never counted twice. */
export function addFavorite(item: ListItem): AppThunk {
  return (dispatch, _getState, { clock }) =>
    dispatch(
      restoreFavorite({ ...item, addedAt: clock.now(), lastErrorAt: null, errorCount: 0, review: null }),
    );
}

export function removeFavorite(code: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(favoritesTable.removeRows(requireActiveProfile(getState()).id, [code]));
  };
}

export function toggleFavorite(item: ListItem): AppThunk {
  return (dispatch, getState) =>
    dispatch(selectIsFavorite(getState(), item.code) ? removeFavorite(item.code) : addFavorite(item));
}
