import { createAction, freeze, type UnknownAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { getOwnerPrefix } from './storageKeys';
import { createValueParser, type ValueParser } from './storedValue';

export type Rows<Row> = Readonly<Record<string, Row>>;
/** The rows of each owner that is in memory, by owner id and then by row id. */
export type TableState<Row> = Readonly<Record<string, Rows<Row>>>;

export interface TableOptions<Row> {
  /** The key of the slice in the root state, and a segment of its storage keys. */
  name: string;
  rowSchema: z.ZodType<Row>;
  /** A page of several rows stays within this many UTF-16 units. Changing a row rewrites its page. */
  maxPageLength: number;
  getRowId(row: Row): string;
  /**
   * Combines two rows with one id, as arise when `newer` was created while `older` was unreadable, or when a
   * kill interrupted a row's move between pages. The default keeps `newer`.
   */
  mergeRows?(older: Row, newer: Row): Row;
}

/** A persisted slice: rows with ids, grouped by the owner whose storage keys hold them. */
export interface Table<Row> extends TableOptions<Row> {
  reducer(state: TableState<Row> | undefined, action: UnknownAction): TableState<Row>;
  parsePage: ValueParser<Row[]>;
  /** Throws when a row is invalid, because storing it would make its whole page unreadable. */
  putRows(ownerId: string, rows: readonly Row[]): UnknownAction;
  removeRows(ownerId: string, rowIds: readonly string[]): UnknownAction;
  /** Merges `rows`, which come from storage in page order, beneath the rows in memory. */
  loadRows(ownerId: string, rows: readonly Row[]): UnknownAction;
  getRows(state: TableState<Row>, ownerId: string | null): Rows<Row>;
}

/** Drops from every table the rows of this owner id and of the owner ids nested under it. */
export const unloadOwner = createAction<string>('store/unloadOwner');

const NO_ROWS = Object.freeze({});

export function isOwnedBy(ownerId: string, parentOwnerId: string): boolean {
  return getOwnerPrefix(ownerId).startsWith(getOwnerPrefix(parentOwnerId));
}

export function createTable<Row>(options: TableOptions<Row>): Table<Row> {
  const { name, rowSchema, getRowId, mergeRows = (_older, newer) => newer } = options;
  const putRows = createAction<{ ownerId: string; rows: readonly Row[] }>(`${name}/putRows`);
  const loadRows = createAction<{ ownerId: string; rows: readonly Row[] }>(`${name}/loadRows`);
  const removeRows = createAction<{ ownerId: string; rowIds: readonly string[] }>(`${name}/removeRows`);

  function mergeInOrder(rows: readonly Row[]): Rows<Row> {
    const merged: Record<string, Row> = {};
    for (const row of rows) {
      const rowId = getRowId(row);
      merged[rowId] = rowId in merged ? mergeRows(merged[rowId], row) : row;
    }
    return merged;
  }

  // Not an Immer reducer: a draft of thousands of rows is slow to finalise on Hermes.
  function reducer(state: TableState<Row> = NO_ROWS, action: UnknownAction): TableState<Row> {
    if (putRows.match(action)) {
      const { ownerId, rows } = action.payload;
      const changedRows = Object.fromEntries(rows.map((row) => [getRowId(row), row]));
      return { ...state, [ownerId]: { ...state[ownerId], ...changedRows } };
    }
    if (loadRows.match(action)) {
      const { ownerId, rows } = action.payload;
      return { ...state, [ownerId]: mergeInOrder([...rows, ...Object.values(state[ownerId] ?? NO_ROWS)]) };
    }
    if (removeRows.match(action)) {
      const { ownerId, rowIds } = action.payload;
      const rows = { ...state[ownerId] };
      rowIds.forEach((rowId) => delete rows[rowId]);
      return { ...state, [ownerId]: rows };
    }
    if (unloadOwner.match(action)) {
      return Object.fromEntries(
        Object.entries(state).filter(([ownerId]) => !isOwnedBy(ownerId, action.payload)),
      );
    }
    return state;
  }

  return {
    ...options,
    reducer,
    parsePage: createValueParser(z.array(rowSchema)),
    putRows: (ownerId, rows) => putRows({ ownerId, rows: rows.map((row) => freeze(rowSchema.parse(row))) }),
    removeRows: (ownerId, rowIds) => removeRows({ ownerId, rowIds }),
    loadRows: (ownerId, rows) => loadRows({ ownerId, rows }),
    getRows: (state, ownerId) => (ownerId === null ? NO_ROWS : (state[ownerId] ?? NO_ROWS)),
  };
}
