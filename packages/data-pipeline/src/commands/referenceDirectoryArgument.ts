import { existsSync } from 'node:fs';
import path from 'node:path';

const USAGE_EXIT_CODE = 2;

/** Returns the command's only argument as an absolute path, or exits with a message that names the cause. */
export function getReferenceDirectory(scriptName: string): string {
  const commandArguments = process.argv.slice(2);
  if (commandArguments.length !== 1) {
    console.error(`Usage: npm run ${scriptName} -- <referenceDirectory>`);
    process.exit(USAGE_EXIT_CODE);
  }
  // npm runs a script in the repository root, and names the caller's directory in INIT_CWD.
  const referenceDirectory = path.resolve(process.env.INIT_CWD ?? '', commandArguments[0]);
  if (!existsSync(path.join(referenceDirectory, 'stroke-order', 'order.tsv'))) {
    console.error(`referenceDirectory ${referenceDirectory} does not contain stroke-order/order.tsv`);
    process.exit(USAGE_EXIT_CODE);
  }
  return referenceDirectory;
}
