import {
  ASSET_NAMES,
  getShardAssetName,
  getVolumeAssetName,
  type AssetEnvelope,
  type Catalog,
} from '@inkgrid/core';
import type { AssetSources } from './assetSources';
import { createReadingTable } from './createReadingTable';
import { createSearchTables } from './createSearchTables';
import { encodeShard } from './encodeShard';
import { groupValues } from '../collections';

/** A smaller shard opens little faster, while the assets multiply and compress worse. */
const CHARACTERS_PER_SHARD = 32;

/** One Han character would make the engine hold a whole asset as UTF-16: twice the size, and slower to decode. */
function escapeNonAscii(json: string): string {
  return json.replace(/[\u0080-\uFFFF]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

function encodeEnvelope<Content>(name: string, content: Content): [string, string] {
  return [name, escapeNonAscii(JSON.stringify({ name, content } satisfies AssetEnvelope<Content>))];
}

/** Maps each asset's name to its text. */
export function encodeAssets(sources: AssetSources): Map<string, string> {
  const shards = [
    ...groupValues(
      sources.characters.map((character, rank) => [Math.floor(rank / CHARACTERS_PER_SHARD), character]),
    ).values(),
  ];
  const catalog: Catalog = shards.map((characters) => characters.map(({ code }) => code).join(''));

  return new Map([
    ...shards.map(
      (characters, index) => [getShardAssetName(index), escapeNonAscii(encodeShard(characters))] as const,
    ),
    encodeEnvelope(ASSET_NAMES.catalog, catalog),
    encodeEnvelope(ASSET_NAMES.search, createSearchTables(sources)),
    encodeEnvelope(ASSET_NAMES.readings, createReadingTable(sources)),
    encodeEnvelope(ASSET_NAMES.levels, Object.fromEntries(sources.levelLists)),
    encodeEnvelope(ASSET_NAMES.licenses, sources.licenseTexts),
    ...sources.volumes.map((volume) => encodeEnvelope(getVolumeAssetName(volume), volume)),
  ]);
}
