import { importCurriculum } from '../curriculum/importCurriculum';

const [referenceDirectory] = process.argv.slice(2);

if (referenceDirectory === undefined) {
  console.error('Usage: npm run import:curriculum -- <referenceDirectory>');
  process.exitCode = 2;
} else {
  importCurriculum(referenceDirectory);
}
