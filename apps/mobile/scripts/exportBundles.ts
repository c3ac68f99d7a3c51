/** Exports the production bundles for iOS and Android, checks their sources and prints their sizes. */
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');
const PRODUCTION_ENTRY = /(^|\/)apps\/mobile\/index\.ts$/;
const DEV_SOURCE = /(^|\/)apps\/mobile\/dev\//;

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

function readJson<Value>(fileName: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function formatTotalSize(fileNames: string[]): string {
  const byteCount = fileNames.reduce(
    (sum, name) => sum + statSync(path.join(OUTPUT_DIRECTORY, name)).size,
    0,
  );
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

function checkSources(platform: string, bundle: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  // If the paths took another form, DEV_SOURCE could never match.
  if (!sources.some((source) => PRODUCTION_ENTRY.test(source))) {
    throw new Error(`The ${platform} source map has no source that matches ${PRODUCTION_ENTRY}`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE.test(source));
  if (devSources.length > 0) throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlag = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
execSync(`npx expo export --platform ios --platform android --source-maps ${bytecodeFlag}`, {
  cwd: APP_DIRECTORY,
  stdio: ['ignore', 'ignore', 'inherit'],
});

const { fileMetadata } = readJson<{ fileMetadata: Record<string, PlatformFiles> }>('metadata.json');
for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  checkSources(platform, bundle);
  const assetSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(
    `${platform}: bundle ${formatTotalSize([bundle])}, ${assets.length} assets ${assetSize}, no dev/ source`,
  );
}
