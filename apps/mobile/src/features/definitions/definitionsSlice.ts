import { DAY_MS } from '@inkgrid/core';
import { z } from 'zod';
import type { Definition } from '../../services/appServices';
import { codeSchema, timestampSchema } from '../../store/fieldSchemas';
import { DEVICE_OWNER_ID } from '../../store/storageKeys';
import { createTable } from '../../store/table';
import type { AppThunk } from '../appState/appThunk';
import type { RootState } from '../appState/rootReducer';

const MAX_AGE_MS = 30 * DAY_MS;
const MAX_ENTRY_COUNT = 200;
/** In UTF-16 units of JSON. A longer definition is shown but not cached. */
const MAX_DEFINITION_LENGTH = 100_000;

const cacheEntrySchema = z.object({
  definition: z.object({
    char: codeSchema,
    senses: z.array(
      z.object({ pinyin: z.string().optional(), text: z.string(), examples: z.array(z.string()) }),
    ),
  }) satisfies z.ZodType<Definition>,
  fetchedAt: timestampSchema,
});

type CacheEntry = z.infer<typeof cacheEntrySchema>;

export const definitionsTable = createTable({
  name: 'definitions',
  rowSchema: cacheEntrySchema,
  maxPageLength: 16_000,
  getRowId: (entry) => entry.definition.char,
});

/** An entry dated in the future came from a wrong clock, and its age is unknown. */
function isFresh({ fetchedAt }: CacheEntry, now: number): boolean {
  return fetchedAt <= now && now - fetchedAt < MAX_AGE_MS;
}

/** Undefined when `char` is not cached, or was fetched 30 days or more before `now`. */
export function selectCachedDefinition(state: RootState, char: string, now: number): Definition | undefined {
  const entry = definitionsTable.getRows(state.definitions, DEVICE_OWNER_ID)[char];
  return entry && isFresh(entry, now) ? entry.definition : undefined;
}

/** Also evicts the expired entries, and the oldest ones beyond the count limit. */
export function cacheDefinition(definition: Definition): AppThunk {
  return (dispatch, getState, { clock }) => {
    if (JSON.stringify(definition).length > MAX_DEFINITION_LENGTH) return;
    const now = clock.now();
    const otherEntries = Object.values(
      definitionsTable.getRows(getState().definitions, DEVICE_OWNER_ID),
    ).filter((entry) => entry.definition.char !== definition.char);
    const keptEntries = otherEntries
      .filter((entry) => isFresh(entry, now))
      .sort((a, b) => a.fetchedAt - b.fetchedAt)
      .slice(1 - MAX_ENTRY_COUNT);
    const evictedEntries = otherEntries.filter((entry) => !keptEntries.includes(entry));
    dispatch(definitionsTable.removeRows(DEVICE_OWNER_ID, evictedEntries.map(definitionsTable.getRowId)));
    dispatch(definitionsTable.putRows(DEVICE_OWNER_ID, [{ definition, fetchedAt: now }]));
  };
}
