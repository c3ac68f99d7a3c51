import type { GuardedStorage, ReadResult } from './guardedStorage';
import { getStorageKey } from './storageKeys';
import { serializeValue } from './storedValue';
import type { Rows, Table } from './table';

/** Most tables have one page, so the first batch is that page and the absent key after it. */
const FIRST_BATCH_SIZE = 2;
const BATCH_SIZE = 32;

export type StorageWrite = readonly [key: string, value: string];

interface Page<Row> {
  rows: Row[];
  /** The length of the serialised rows; measured when first needed. */
  length?: number;
}

/** The storage keys of one owner's rows of one table: pages numbered from 0 with no gap. */
export class TablePages<Row> {
  /** Null until the page count is known. A null page is unreadable, and is never written. */
  private pages: (Page<Row> | null)[] | null = null;

  constructor(
    readonly table: Table<Row>,
    readonly ownerId: string,
  ) {}

  /** The writes that store `rows` for an owner that has no page yet. */
  static paginate<Row>(table: Table<Row>, ownerId: string, rows: readonly Row[]): StorageWrite[] {
    const tablePages = new TablePages(table, ownerId);
    tablePages.pages = [];
    return tablePages.diff(Object.fromEntries(rows.map((row) => [table.getRowId(row), row])));
  }

  get isOpen(): boolean {
    return this.pages !== null;
  }

  get isComplete(): boolean {
    return this.pages !== null && !this.pages.includes(null);
  }

  /**
   * Reads the pages that have not been read. `onRows` runs synchronously with their adoption, because a
   * `diff` that lacked the new rows would delete them. Calls must not overlap.
   */
  async load(storage: GuardedStorage, onRows: (rows: Row[]) => void): Promise<void> {
    const unreadableIndices = this.pages?.flatMap((page, index) => (page === null ? [index] : []));
    const results = await (unreadableIndices
      ? this.readPages(storage, unreadableIndices)
      : this.readAllPages(storage));
    const pages = (this.pages ??= []);
    const loadedRows: Row[] = [];
    for (const [index, result] of results) {
      const rows = result.status === 'ok' ? result.data : [];
      pages[index] = result.status === 'unreadable' ? null : { rows };
      loadedRows.push(...rows);
    }
    onRows(loadedRows);
  }

  /** Records `rows` as the table's content, and returns the writes that store it, in a kill-safe order. */
  diff(rows: Rows<Row>): StorageWrite[] {
    const { pages } = this;
    if (pages === null) return [];
    const previousPageCount = pages.length;
    const changedIndices = new Set<number>();
    const unchangedRows = new Set<Row>();
    const previousIndices = new Map<string, number>();

    pages.forEach((page, index) => {
      for (const row of page?.rows ?? []) {
        const rowId = this.table.getRowId(row);
        if (rows[rowId] === row) {
          unchangedRows.add(row);
        } else {
          pages[index] = { rows: pages[index]!.rows.filter((otherRow) => otherRow !== row) };
          previousIndices.set(rowId, index);
          changedIndices.add(index);
        }
      }
    });

    // A later page holds the newer copy of a row, so a new row goes after every unreadable page.
    const firstIndexForNewRows = pages.lastIndexOf(null) + 1;
    for (const row of Object.values(rows)) {
      if (unchangedRows.has(row)) continue;
      const minimumIndex = previousIndices.get(this.table.getRowId(row)) ?? firstIndexForNewRows;
      changedIndices.add(this.insertRow(pages, row, minimumIndex));
    }

    // A row only moves to a later page, which is written first. New pages go in order, to leave no gap.
    const indices = [...changedIndices].sort((a, b) => a - b);
    return [
      ...indices.filter((index) => index >= previousPageCount),
      ...indices.filter((index) => index < previousPageCount).reverse(),
    ].map((index) => [this.getKey(index), serializeValue(pages[index]!.rows)]);
  }

  /** Returns the index of the first page from `minimumIndex` that had room for `row`. */
  private insertRow(pages: (Page<Row> | null)[], row: Row, minimumIndex: number): number {
    const rowLength = JSON.stringify(row).length + 1;
    for (let index = minimumIndex; ; index++) {
      if (index === pages.length) pages.push({ rows: [] });
      const page = pages[index];
      if (page === null) continue;
      page.length ??= JSON.stringify(page.rows).length;
      if (page.rows.length > 0 && page.length + rowLength > this.table.maxPageLength) continue;
      page.rows.push(row);
      page.length += rowLength;
      return index;
    }
  }

  private getKey(index: number): string {
    return getStorageKey(this.ownerId, this.table.name, index);
  }

  private readPages(storage: GuardedStorage, indices: number[]): Promise<[number, ReadResult<Row[]>][]> {
    return Promise.all(
      indices.map(async (index) => [index, await storage.read(this.getKey(index), this.table.parsePage)]),
    );
  }

  private async readAllPages(storage: GuardedStorage): Promise<[number, ReadResult<Row[]>][]> {
    const results: [number, ReadResult<Row[]>][] = [];
    for (let batchSize = FIRST_BATCH_SIZE; ; batchSize = BATCH_SIZE) {
      const batch = await this.readPages(
        storage,
        Array.from({ length: batchSize }, (_, offset) => results.length + offset),
      );
      for (const entry of batch) {
        if (entry[1].status === 'absent') return results;
        results.push(entry);
      }
    }
  }
}
