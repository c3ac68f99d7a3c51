import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { openBuiltLibrary } from '../assets/builtAssets';
import { generateExportLines } from '../assets/exportRecords';
import { formatExportLicenses } from '../assets/licenses';
import { getPathArgument } from '../commandArguments';

const outputFile = getPathArgument('export:data', 'outputFile');
await mkdir(path.dirname(outputFile), { recursive: true });
const licenseFile = `${outputFile}.licenses.txt`;
const library = openBuiltLibrary();
await writeFile(outputFile, generateExportLines(library));
await writeFile(licenseFile, formatExportLicenses(await library.loadLicenseTexts()));
console.log(`Wrote ${outputFile} and ${licenseFile}`);
