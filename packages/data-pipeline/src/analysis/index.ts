export { loadCharacterAnalyses } from './analysisTable';
export { loadRadicals } from './radicalTable';
