import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createCharacterLibrary, type CharacterLibrary } from '@inkgrid/core';
import { ASSET_DIRECTORY } from '../paths';

/** Not `.json`, which Metro would put in the JS bundle. */
export const ASSET_EXTENSION = '.inkdata';
/** Records the inputs of the last build; without it, the next `build:data` builds again. */
export const BUILD_STAMP_FILE = 'build.stamp';

export function readBuiltAsset(assetName: string): Promise<string> {
  return readFile(path.join(ASSET_DIRECTORY, assetName + ASSET_EXTENSION), 'utf8');
}

/** Opens what `build:data` wrote, through the app's own decoder. */
export function openBuiltLibrary(): CharacterLibrary {
  return createCharacterLibrary(readBuiltAsset);
}
