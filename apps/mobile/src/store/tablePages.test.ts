import fc from 'fast-check';
import { z } from 'zod';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createGuardedStorage } from './guardedStorage';
import { serializeValue } from './storedValue';
import { createTable } from './table';
import { TablePages } from './tablePages';

const MAX_PAGE_LENGTH = 120;
const table = createTable({
  name: 'notes',
  rowSchema: z.object({ id: z.string(), text: z.string() }),
  maxPageLength: MAX_PAGE_LENGTH,
  getRowId: (row) => row.id,
});

/** A null text removes the row. */
const changesArbitrary = fc.array(
  fc.record({
    id: fc.constantFrom(...'abcdefghij'),
    text: fc.option(fc.nat(60).map((length) => 'x'.repeat(length))),
  }),
  { maxLength: 40, size: 'max' },
);

async function openTable(values) {
  const listener = { onUnreadableKeysChange: jest.fn(), onWriteFailureChange: jest.fn() };
  const pages = new TablePages(table, 'owner');
  let state;
  await pages.load(createGuardedStorage(createMemoryStorage(values), listener), (rows) => {
    state = table.reducer(undefined, table.loadRows('owner', rows));
  });
  return { pages, rows: state.owner };
}

/** Applies each change, and calls `onWrite` after each write that it causes. */
async function applyChanges(changes, onWrite) {
  const values = new Map();
  const { pages } = await openTable(values);
  let rows = {};
  for (const { id, text } of changes) {
    const previousRows = rows;
    rows = { ...rows, [id]: { id, text } };
    if (text === null) delete rows[id];
    const writes = pages.diff(rows);
    for (const [index, [key, value]] of writes.entries()) {
      values.set(key, value);
      await onWrite({ values, value, previousRows, rows, isLastWrite: index === writes.length - 1 });
    }
  }
}

function assertAfterEachWrite(onWrite) {
  return fc.assert(
    fc.asyncProperty(changesArbitrary, (changes) => applyChanges(changes, onWrite)),
    { numRuns: 40 },
  );
}

describe('TablePages', () => {
  it('reads back the rows that were saved', () =>
    assertAfterEachWrite(async ({ values, rows, isLastWrite }) => {
      if (isLastWrite) expect((await openTable(values)).rows).toEqual(rows);
    }));

  it('has the previous or the new rows after a kill between two writes', () =>
    assertAfterEachWrite(async ({ values, previousRows, rows }) => {
      expect([previousRows, rows]).toContainEqual((await openTable(values)).rows);
    }));

  it('keeps every page within maxPageLength as its rows grow', () =>
    assertAfterEachWrite(({ value }) => {
      expect(value.length).toBeLessThanOrEqual(serializeValue([]).length + MAX_PAGE_LENGTH);
    }));

  it('rewrites one page of a large table when one row changes', async () => {
    const rows = Array.from({ length: 300 }, (_, index) => ({ id: `row${index}`, text: 'old' }));
    const opened = await openTable(TablePages.paginate(table, 'owner', rows));

    const writes = opened.pages.diff({ ...opened.rows, row250: { id: 'row250', text: 'new' } });

    expect([Object.keys(opened.rows).length, writes.length]).toEqual([300, 1]);
  });
});
