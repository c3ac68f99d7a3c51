import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { LicenseTexts } from '@inkgrid/core';
import { create, type Font } from 'fontkit';
import { APP_DIRECTORY, CORE_DIRECTORY, PIPELINE_DIRECTORY } from '../paths';
import { ARPHIC_NOTICE, EXPORT_NOTICE } from './notices';

/** Searches as Node does, because a package's `exports` hides its licence from `require.resolve`. */
function readPackageFile(workspaceDirectory: string, specifier: string): Buffer {
  const file = createRequire(path.join(workspaceDirectory, 'package.json'))
    .resolve.paths(specifier)!
    .map((directory) => path.join(directory, specifier))
    .find((candidate) => existsSync(candidate));
  if (!file) throw new Error(`specifier ${specifier} is not installed for ${workspaceDirectory}`);
  return readFileSync(file);
}

/** The font's package has no licence file, but the font's name table holds the whole text. */
function readAndikaLicense(): string {
  const font = create(readPackageFile(APP_DIRECTORY, '@expo-google-fonts/andika/Andika_400Regular.ttf'));
  return (font as Font).getName('license', 'en')!;
}

export function loadLicenseTexts(): LicenseTexts {
  return {
    arphic: `${ARPHIC_NOTICE}\n\n${readPackageFile(PIPELINE_DIRECTORY, 'hanzi-writer-data/ARPHICPL.TXT')}`,
    cnchar: readPackageFile(PIPELINE_DIRECTORY, 'cnchar/LICENSE').toString(),
    pinyinPro: readPackageFile(PIPELINE_DIRECTORY, 'pinyin-pro/LICENSE').toString(),
    jieba: readPackageFile(PIPELINE_DIRECTORY, '@node-rs/jieba/LICENSE').toString(),
    andika: readAndikaLicense(),
    lucide: readPackageFile(APP_DIRECTORY, 'lucide-react-native/LICENSE').toString(),
    pdfLib: readPackageFile(CORE_DIRECTORY, '@cantoo/pdf-lib/LICENSE.md').toString(),
  };
}

/** The credits and licence texts that must accompany the output of `export:data`. */
export function formatExportLicenses({ arphic, cnchar, pinyinPro, jieba }: LicenseTexts): string {
  return [EXPORT_NOTICE, arphic, cnchar, pinyinPro, jieba].join('\n\n----------\n\n');
}
