export { loadLevelLists } from './levelTables';
export { loadVolumes } from './loadVolumes';
