import { existsSync } from 'node:fs';
import path from 'node:path';

const USAGE_EXIT_CODE = 2;

function exitWithUsageError(message: string): never {
  console.error(message);
  process.exit(USAGE_EXIT_CODE);
}

/** Returns the command's only argument as an absolute path, or exits with its usage. */
export function getPathArgument(scriptName: string, argumentName: string): string {
  const commandArguments = process.argv.slice(2);
  if (commandArguments.length !== 1) exitWithUsageError(`Usage: npm run ${scriptName} -- <${argumentName}>`);
  // npm runs a script in the repository root, and names the caller's directory in INIT_CWD.
  return path.resolve(process.env.INIT_CWD ?? '', commandArguments[0]);
}

/** Exits unless the directory that the command's argument names contains `requiredFile`. */
export function getReferenceDirectory(scriptName: string, requiredFile = 'stroke-order/order.tsv'): string {
  const referenceDirectory = getPathArgument(scriptName, 'referenceDirectory');
  if (!existsSync(path.join(referenceDirectory, requiredFile))) {
    exitWithUsageError(`referenceDirectory ${referenceDirectory} does not contain ${requiredFile}`);
  }
  return referenceDirectory;
}
