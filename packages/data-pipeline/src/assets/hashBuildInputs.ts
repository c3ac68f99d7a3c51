import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { PIPELINE_DIRECTORY, REPOSITORY_DIRECTORY } from '../paths';

interface Lockfile {
  packages: Record<string, { version?: string; dependencies?: Record<string, string> }>;
}

/** The code that `entryFile` uses, so that an edit elsewhere in core or the pipeline costs no rebuild. */
function bundleCode(entryFile: string): string {
  return buildSync({
    entryPoints: [entryFile],
    absWorkingDir: REPOSITORY_DIRECTORY,
    bundle: true,
    write: false,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    alias: { '@inkgrid/core': './packages/core/src/index.ts' },
    minifyWhitespace: true,
  }).outputFiles[0].text;
}

function listDependencyVersions(): string[] {
  const lockfileText = readFileSync(path.join(REPOSITORY_DIRECTORY, 'package-lock.json'), 'utf8');
  const { packages } = JSON.parse(lockfileText) as Lockfile;
  const workspace = 'packages/data-pipeline';
  return Object.keys(packages[workspace].dependencies ?? {}).map((name) => {
    const entry = packages[`${workspace}/node_modules/${name}`] ?? packages[`node_modules/${name}`];
    return `${name}@${entry.version}`;
  });
}

/** Hashes the code reached from `entryFile`, the pipeline's locked dependencies and the files in `tableDirectory`. */
export function hashBuildInputs(
  entryFile = path.join(PIPELINE_DIRECTORY, 'src/commands/buildData.ts'),
  tableDirectory = path.join(PIPELINE_DIRECTORY, 'tables'),
): string {
  const hash = createHash('sha256').update(bundleCode(entryFile)).update(listDependencyVersions().join());
  const tableFiles = readdirSync(tableDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  for (const file of tableFiles.sort())
    hash.update(path.relative(tableDirectory, file)).update(readFileSync(file));
  return hash.digest('hex');
}
