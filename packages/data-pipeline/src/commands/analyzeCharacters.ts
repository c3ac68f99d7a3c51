import { writeCharacterAnalyses } from '../analysis/analysisTable';
import { analyzeCharacters } from '../analysis/analyzeCharacters';
import { getReferenceDirectory } from '../commandArguments';

const analyses = analyzeCharacters(getReferenceDirectory('analyze:characters'));
writeCharacterAnalyses(analyses);
console.log(`Analysed ${analyses.size} characters`);
