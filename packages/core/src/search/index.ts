export { isQueryTooLong, MAX_QUERY_LENGTH, QueryTooLongError } from './queryLimit';
export { extractEnglishKeys, listStems } from './searchEnglish';
export { createSearchIndex, type SearchIndex, type SearchResult } from './searchIndex';
export { getGroupKey, type Radical, type SearchTables } from './searchTables';
