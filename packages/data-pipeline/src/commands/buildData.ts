import { isAssetDirectoryCurrent, writeAssetDirectory } from '../assets/assetDirectory';
import { hashBuildInputs } from '../assets/hashBuildInputs';
import { ASSET_DIRECTORY } from '../paths';

const inputHash = hashBuildInputs();

if (!isAssetDirectoryCurrent(ASSET_DIRECTORY, inputHash)) {
  console.log('Building character data…');
  // Imported on demand: loading the dictionary packages takes seconds.
  const { loadAssetSources } = await import('../assets/loadAssetSources');
  const { encodeAssets } = await import('../assets/encodeAssets');
  const sources = loadAssetSources();
  writeAssetDirectory(ASSET_DIRECTORY, encodeAssets(sources), inputHash);
  const glyphCount = sources.characters.filter(({ glyph }) => glyph).length;
  console.log(
    `Built ${sources.characters.length} characters, ${glyphCount} with stroke data, in ${process.uptime().toFixed(1)} s.`,
  );
}
