export * from './assetFormat';
export * from './character';
export { createCharacterLibrary, type CharacterLibrary } from './characterLibrary';
export * from './curriculum';
export { DamagedAssetError } from './decodeAsset';
export type { LicenseId, LicenseTexts } from './licenses';
export { getMeaningForReading } from './meaning';
export { parseOutlinePath } from './outlinePath';
