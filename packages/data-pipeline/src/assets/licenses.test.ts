import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { getShardAssetName } from '@inkgrid/core';
import { expect, it } from 'vitest';
import { openBuiltLibrary, readBuiltAsset } from './builtAssets';
import { formatExportLicenses } from './licenses';

const arphicLicense = readFileSync(
  createRequire(import.meta.url).resolve('hanzi-writer-data/ARPHICPL.TXT'),
  'utf8',
);
const licenseTexts = await openBuiltLibrary().loadLicenseTexts();

it('ships the Arphic Public License unaltered, after a notice of changes', () => {
  expect(licenseTexts.arphic).toMatch(/^NOTICE OF CHANGES/);
  expect(licenseTexts.arphic).toContain(arphicLicense);
});

it('ends a shard with a notice of changes', async () => {
  const shard = JSON.parse(await readBuiltAsset(getShardAssetName(0)));

  expect(shard.at(-1)).toMatch(/Arphic Public License.*Inkgrid flipped/);
});

it.each(['cnchar', 'pinyinPro', 'jieba', 'lucide', 'pdfLib'])(
  'ships the copyright and permission notice of %s',
  (licenseId) => {
    expect(licenseTexts[licenseId]).toMatch(/Copyright[^]*Permission/);
  },
);

it("ships Andika's Open Font License to its last clause", () => {
  expect(licenseTexts.andika).toMatch(/SIL OPEN FONT LICENSE Version 1\.1[^]*DEALINGS IN THE FONT SOFTWARE/);
});

it('accompanies an export with the Arphic Public License and the credit of CC-CEDICT', () => {
  const text = formatExportLicenses(licenseTexts);

  expect(text).toContain(arphicLicense);
  expect(text).toMatch(/CC-CEDICT.*CC BY-SA 4\.0/);
});
