import { createRequire } from 'node:module';
import path from 'node:path';

/** Resolved through the workspace link, because `import.meta` names the bundle in a bundled benchmark. */
const entryFile = createRequire(path.resolve('package.json')).resolve('@inkgrid/data-pipeline');

export const PIPELINE_DIRECTORY = path.resolve(entryFile, '../..');
export const REPOSITORY_DIRECTORY = path.resolve(PIPELINE_DIRECTORY, '../..');
export const CORE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'packages/core');
export const APP_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile');
export const ASSET_DIRECTORY = path.join(APP_DIRECTORY, 'assets/data');
