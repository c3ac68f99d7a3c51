import { LRUCache } from 'lru-cache';
import { createSearchIndex, type SearchIndex } from '../search';
import { createTextAnnotator } from './annotateText';
import { ASSET_NAMES, getShardAssetName, getVolumeAssetName, type Catalog } from './assetFormat';
import type { Character } from './character';
import type { LevelId, Volume, VolumeId } from './curriculum';
import { decodeCharacter, decodeEnvelope, splitShard } from './decodeAsset';
import type { LicenseTexts } from './licenses';

const MAX_CACHED_CHARACTERS = 1000;
const MAX_CACHED_SHARDS = 96;
/** Room for every asset that is not a shard. */
const MAX_CACHED_TABLES = 32;

/** A failed load rejects and is not cached, so that calling again reads the asset again. */
export interface CharacterLibrary {
  /** Null when `code` is not in the character set. */
  loadCharacter(code: string): Promise<Character | null>;
  /** The object that `loadCharacter` resolved with, while it is among the recently used. */
  getCachedCharacter(code: string): Character | undefined;
  /** The whole character set, commonest first. */
  loadCharacterCodes(): Promise<readonly string[]>;
  loadSearchIndex(): Promise<SearchIndex>;
  loadVolume(id: VolumeId): Promise<Volume>;
  loadLevelList(id: LevelId): Promise<readonly string[]>;
  loadLicenseTexts(): Promise<LicenseTexts>;
  /** One toned reading for each item of `extractHanCharacters(text)`; empty for an unknown character. */
  annotateText(text: string): Promise<string[]>;
}

type PromiseCache = LRUCache<string, Promise<unknown>>;

export function createCharacterLibrary(readAsset: (assetName: string) => Promise<string>): CharacterLibrary {
  const characters = new LRUCache<string, Character>({ max: MAX_CACHED_CHARACTERS });
  const shards: PromiseCache = new LRUCache({ max: MAX_CACHED_SHARDS });
  const tables: PromiseCache = new LRUCache({ max: MAX_CACHED_TABLES });

  /** Caches the promise, so that concurrent callers share one read. */
  function loadAsset<Value>(
    cache: PromiseCache,
    assetName: string,
    decode: (assetName: string, text: string) => Value,
  ): Promise<Value> {
    let promise = cache.get(assetName) as Promise<Value> | undefined;
    if (!promise) {
      promise = readAsset(assetName).then((text) => decode(assetName, text));
      promise.catch(() => cache.delete(assetName));
      cache.set(assetName, promise);
    }
    return promise;
  }

  function loadTable<Content>(assetName: string): Promise<Content> {
    return loadAsset(tables, assetName, decodeEnvelope<Content>);
  }

  function loadIndexedTable<Content, Index>(
    assetName: string,
    createIndex: (content: Content) => Index,
  ): Promise<Index> {
    return loadAsset(tables, assetName, (_, text) => createIndex(decodeEnvelope<Content>(assetName, text)));
  }

  async function loadUncachedCharacter(code: string): Promise<Character | null> {
    const catalog = await loadTable<Catalog>(ASSET_NAMES.catalog);
    const shardIndex = catalog.findIndex((shardCodes) => shardCodes.includes(code));
    const lineIndex = Array.from(catalog[shardIndex] ?? '').indexOf(code);
    if (lineIndex < 0) return null;

    const assetName = getShardAssetName(shardIndex);
    const lines = await loadAsset(shards, assetName, splitShard);
    try {
      // A concurrent call for the same code may have decoded it already.
      const character = characters.get(code) ?? decodeCharacter(assetName, lines[lineIndex], code);
      characters.set(code, character);
      return character;
    } catch (error) {
      shards.delete(assetName);
      throw error;
    }
  }

  return {
    loadCharacter: async (code) => characters.get(code) ?? loadUncachedCharacter(code),
    getCachedCharacter: (code) => characters.get(code),
    loadCharacterCodes: async () => Array.from((await loadTable<Catalog>(ASSET_NAMES.catalog)).join('')),
    loadSearchIndex: async () => loadIndexedTable(ASSET_NAMES.search, createSearchIndex),
    loadVolume: async (id) => loadTable<Volume>(getVolumeAssetName(id)),
    loadLevelList: async (id) => (await loadTable<Record<LevelId, string[]>>(ASSET_NAMES.levels))[id],
    loadLicenseTexts: async () => loadTable<LicenseTexts>(ASSET_NAMES.licenses),
    annotateText: async (text) => (await loadIndexedTable(ASSET_NAMES.readings, createTextAnnotator))(text),
  };
}
