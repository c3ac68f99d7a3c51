import { getReferenceDirectory } from '../commandArguments';
import { importCurriculum } from '../curriculum/importCurriculum';

importCurriculum(getReferenceDirectory('import:curriculum', 'curriculum/characters.json'));
