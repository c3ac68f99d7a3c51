import { writeCharacterAnalyses } from '../analysis/analysisTable';
import { analyzeCharacters } from '../analysis/analyzeCharacters';

const [referenceDirectory] = process.argv.slice(2);

if (referenceDirectory === undefined) {
  console.error('Usage: npm run analyze:characters -- <referenceDirectory>');
  process.exitCode = 2;
} else {
  const analyses = analyzeCharacters(referenceDirectory);
  writeCharacterAnalyses(analyses);
  console.log(`Analysed ${analyses.size} characters`);
}
