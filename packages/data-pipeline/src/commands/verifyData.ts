import { openBuiltLibrary } from '../assets/builtAssets';
import { getReferenceDirectory } from '../commandArguments';
import { verifyBuiltData } from '../verification/verifyBuiltData';

const { summaryLines, failures } = await verifyBuiltData(
  openBuiltLibrary(),
  getReferenceDirectory('verify:data'),
);

for (const line of summaryLines) console.log(line);
for (const failure of failures) console.error(failure);
console.log(`Failures: ${failures.length}`);
process.exitCode = failures.length === 0 ? 0 : 1;
