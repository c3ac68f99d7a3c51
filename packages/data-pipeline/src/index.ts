export { BUILD_STAMP_FILE, openBuiltLibrary, readBuiltAsset } from './assets/builtAssets';
export { ASSET_DIRECTORY } from './paths';
