import path from 'node:path';

import { loadCharacterAnalyses } from '../analysis';
import { getReferenceDirectory } from '../commandArguments';
import { composeGlyphs } from '../composition/composeGlyphs';
import { createComponentIndex } from '../composition/createComponentIndex';
import { openGuideFonts } from '../composition/guides';
import { writeResultTables } from '../composition/resultTables';
import { writeReviewSheets } from '../composition/reviewSheets';
import { readSketches } from '../composition/sketches';
import { addVariantIds, readComponentVariants } from '../composition/variants';
import { Decomposer, readIdsTable } from '../decomposition';
import { PIPELINE_DIRECTORY } from '../paths';
import { readStrokeOrder } from '../reference/strokeOrder';
import { loadSourceGlyphs } from '../sourceGlyphs';

const REVIEW_DIRECTORY = path.join(PIPELINE_DIRECTORY, 'output', 'composition');

const referenceDirectory = getReferenceDirectory('compose:glyphs');
const listGuides = openGuideFonts();
const sequences = readStrokeOrder(referenceDirectory);
const idsTable = addVariantIds(readIdsTable(referenceDirectory), readComponentVariants());
const sourceGlyphs = loadSourceGlyphs();
const index = createComponentIndex(new Decomposer(idsTable, sequences), sourceGlyphs, readSketches());
const targets = [...loadCharacterAnalyses().keys()]
  .filter((character) => !sourceGlyphs.has(character))
  .map((character) => ({ component: character, sequence: sequences.get(character)! }));

console.log(`Composing ${targets.length} glyphs; this takes several minutes`);
const compositions = writeResultTables(composeGlyphs(index, targets, listGuides));
writeReviewSheets(compositions, REVIEW_DIRECTORY);
console.log(`Composed: ${compositions.size}; missing: ${targets.length - compositions.size}`);
console.log(`Contact sheets: ${REVIEW_DIRECTORY}`);
