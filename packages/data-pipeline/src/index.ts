export { openBuiltLibrary, readBuiltAsset } from './assets/builtAssets';
export { ASSET_DIRECTORY } from './paths';
