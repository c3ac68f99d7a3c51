import type { UnknownAction } from '@reduxjs/toolkit';
import type { GuardedStorage } from './guardedStorage';
import { DEVICE_OWNER_ID, getTablePrefix } from './storageKeys';
import { isOwnedBy, type Rows, type Table, type TableState } from './table';
import { TablePages } from './tablePages';
import { createTaskQueue, type TaskQueue } from './taskQueue';

export type PersistedState = Record<string, TableState<unknown>>;

interface OpenTable {
  pages: TablePages<unknown>;
  runInOrder: TaskQueue;
  savedRows?: Rows<unknown>;
}

/** Keeps the tables in the Redux state and their pages in storage equal. */
export class TableStorage {
  private readonly openTables = new Map<string, OpenTable>();

  /** One `saveState` writes in the order of `tables`. */
  constructor(
    private readonly storage: GuardedStorage,
    private readonly tables: readonly Table<unknown>[],
    private readonly dispatch: (action: UnknownAction) => void,
    private readonly onUnavailable: () => void,
  ) {}

  /** Reads the device's rows of `tables`, as the state to rehydrate. */
  async readDeviceState(tables: readonly Table<unknown>[]): Promise<PersistedState> {
    const state: PersistedState = {};
    await this.settleLoads(
      tables.map((table) =>
        this.getOpenTable(table, DEVICE_OWNER_ID).pages.load(this.storage, (rows) => {
          state[table.name] = table.reducer(undefined, table.loadRows(DEVICE_OWNER_ID, rows));
        }),
      ),
    );
    return state;
  }

  /**
   * Loads `ownerId`'s rows of `tables`, once. Rows that were put earlier are merged with them and then saved.
   * Resolves to false when storage is unavailable, in which case the next call tries again.
   */
  open(tables: readonly Table<unknown>[], ownerId: string): Promise<boolean> {
    const openTables = tables.map((table) => this.getOpenTable(table, ownerId));
    return this.loadTables(openTables, (pages) => !pages.isOpen);
  }

  /** Reads every unreadable page again, and merges the rows that it recovers. Resolves as `open` does. */
  async retryReads(): Promise<boolean> {
    const isAvailable = await this.loadTables([...this.openTables.values()], (pages) => !pages.isComplete);
    await this.storage.recheckKeys((key) => !this.openTables.has(key.slice(0, key.lastIndexOf('/') + 1)));
    return isAvailable;
  }

  /** Whether every stored row of `ownerId` in `table` is in memory. */
  isComplete(table: Table<unknown>, ownerId: string): boolean {
    return this.openTables.get(getTablePrefix(ownerId, table.name))?.pages.isComplete ?? false;
  }

  /** Stops reading and writing the tables of `ownerId` and of the owners nested under it. */
  close(ownerId: string): void {
    for (const [prefix, { pages }] of this.openTables) {
      if (isOwnedBy(pages.ownerId, ownerId)) this.openTables.delete(prefix);
    }
  }

  saveState(state: PersistedState): void {
    for (const table of this.tables) {
      for (const [ownerId, rows] of Object.entries(state[table.name])) {
        const openTable = this.openTables.get(getTablePrefix(ownerId, table.name));
        if (!openTable?.pages.isOpen || openTable.savedRows === rows) continue;
        openTable.savedRows = rows;
        for (const [key, value] of openTable.pages.diff(rows)) this.storage.enqueueWrite(key, value);
      }
    }
  }

  private getOpenTable(table: Table<unknown>, ownerId: string): OpenTable {
    const prefix = getTablePrefix(ownerId, table.name);
    const openTable = this.openTables.get(prefix) ?? {
      pages: new TablePages(table, ownerId),
      runInOrder: createTaskQueue(),
    };
    this.openTables.set(prefix, openTable);
    return openTable;
  }

  private loadTables(
    openTables: OpenTable[],
    needsLoad: (pages: TablePages<unknown>) => boolean,
  ): Promise<boolean> {
    return this.settleLoads(
      openTables.map(({ pages, runInOrder }) =>
        runInOrder(async () => {
          if (needsLoad(pages)) await pages.load(this.storage, (rows) => this.publishRows(pages, rows));
        }),
      ),
    );
  }

  private async settleLoads(loads: Promise<void>[]): Promise<boolean> {
    const isAvailable = (await Promise.allSettled(loads)).every((result) => result.status === 'fulfilled');
    if (!isAvailable) this.onUnavailable();
    return isAvailable;
  }

  private publishRows({ table, ownerId }: TablePages<unknown>, rows: unknown[]): void {
    const isStillOpen = this.openTables.has(getTablePrefix(ownerId, table.name));
    if (isStillOpen) this.dispatch(table.loadRows(ownerId, rows));
  }
}
