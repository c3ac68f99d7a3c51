import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { openBuiltLibrary } from '../assets/builtAssets';
import { generateExportLines } from '../assets/exportRecords';
import { formatExportLicenses } from '../assets/licenses';

const commandArguments = process.argv.slice(2);
if (commandArguments.length !== 1) {
  console.error('Usage: npm run export:data -- <outputFile>');
  process.exit(2);
}

// npm runs a script in the repository root, and names the caller's directory in INIT_CWD.
const outputFile = path.resolve(process.env.INIT_CWD ?? '', commandArguments[0]);
await mkdir(path.dirname(outputFile), { recursive: true });
const licenseFile = `${outputFile}.licenses.txt`;
const library = openBuiltLibrary();
await writeFile(outputFile, generateExportLines(library));
await writeFile(licenseFile, formatExportLicenses(await library.loadLicenseTexts()));
console.log(`Wrote ${outputFile} and ${licenseFile}`);
