import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { deflateRawSync } from 'node:zlib';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { ASSET_DIRECTORY } from '../paths';
import { isAssetDirectoryCurrent, writeAssetDirectory } from './assetDirectory';
import { hashBuildInputs } from './hashBuildInputs';

let directory;
const getFile = (fileName) => path.join(directory, fileName);

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'inkgrid-assets-'));
});

afterEach(() => {
  rmSync(directory, { recursive: true });
});

describe('the asset directory', () => {
  const assets = new Map([
    ['first', '[1]'],
    ['second', '[2]'],
  ]);

  it('is not current before the first build', () => {
    expect(isAssetDirectoryCurrent(getFile('missing'), 'hash')).toBe(false);
  });

  it('is created by the first build, and is current for the same inputs only', () => {
    writeAssetDirectory(getFile('data'), assets, 'hash');

    expect(isAssetDirectoryCurrent(getFile('data'), 'hash')).toBe(true);
    expect(isAssetDirectoryCurrent(getFile('data'), 'otherHash')).toBe(false);
  });

  it.each([
    ['deleted', (file) => rmSync(file)],
    ['truncated', (file) => writeFileSync(file, '[')],
  ])('is not current after an asset is %s', (_, damage) => {
    writeAssetDirectory(directory, assets, 'hash');
    damage(getFile('first.inkdata'));

    expect(isAssetDirectoryCurrent(directory, 'hash')).toBe(false);
  });

  it('lists each asset in the module table', () => {
    writeAssetDirectory(directory, assets, 'hash');

    expect(readFileSync(getFile('index.ts'), 'utf8')).toContain("second: require('./second.inkdata'),");
  });

  it('keeps an unchanged file and removes an obsolete one on a rebuild', () => {
    writeAssetDirectory(directory, assets, 'hash');
    const expectedInode = statSync(getFile('first.inkdata')).ino;

    writeAssetDirectory(directory, new Map([['first', '[1]']]), 'otherHash');

    expect(statSync(getFile('first.inkdata')).ino).toBe(expectedInode);
    expect(readdirSync(directory).sort()).toEqual(['build.stamp', 'first.inkdata', 'index.ts']);
  });
});

describe('hashBuildInputs', () => {
  const hashInputs = () => hashBuildInputs(getFile('entry.ts'), getFile('tables'));

  beforeEach(() => {
    mkdirSync(getFile('tables/nested'), { recursive: true });
    writeFileSync(getFile('tables/nested/table.tsv'), '1');
    writeFileSync(getFile('entry.ts'), "import './imported';");
    writeFileSync(getFile('imported.ts'), 'console.log(1);');
  });

  it.each(['imported.ts', 'tables/nested/table.tsv', 'tables/added.tsv'])('changes with %s', (fileName) => {
    const previousHash = hashInputs();
    writeFileSync(getFile(fileName), 'console.log(2);');

    expect(hashInputs()).not.toBe(previousHash);
  });

  it('ignores code that the build does not import', () => {
    const expectedHash = hashInputs();
    writeFileSync(getFile('unrelated.ts'), 'console.log(2);');

    expect(hashInputs()).toBe(expectedHash);
  });
});

it('builds at most 25 MB of compressed data', () => {
  const compressedSizes = readdirSync(ASSET_DIRECTORY).map(
    (fileName) => deflateRawSync(readFileSync(path.join(ASSET_DIRECTORY, fileName))).length,
  );

  expect(compressedSizes.reduce((total, size) => total + size)).toBeLessThanOrEqual(25_000_000);
});
