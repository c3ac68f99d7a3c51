import { createRequire } from 'node:module';
import path from 'node:path';

/** Resolved through the workspace link, because `import.meta` names the bundle in a bundled benchmark. */
const entryFile = createRequire(path.resolve('package.json')).resolve('@inkgrid/data-pipeline');

export const PIPELINE_DIRECTORY = path.resolve(entryFile, '../..');
export const REPOSITORY_DIRECTORY = path.resolve(PIPELINE_DIRECTORY, '../..');
export const ASSET_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile/assets/data');
