import { extractHanCharacters, isQueryTooLong, MAX_QUERY_LENGTH, type SearchIndex } from '@inkgrid/core';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactNode } from 'react';
import { ScrollColumn } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { searchStrings } from '../../locales/search';
import { useStrings } from '../../locales/stringTable';
import { ResultList } from './ResultList';

const STROKE_COUNT_QUERY = /^(\d+)\s*(?:画|笔|strokes?)?$/i;

interface Props {
  index: SearchIndex;
  query: string;
  onSearchByRadical: () => void;
}

/** The results for typed text, in any mode: a number is a stroke count, and the index reads the rest. */
export const TextSearch = memo(function TextSearch({ index, query, onSearchByRadical }: Props): ReactNode {
  const strings = useStrings(searchStrings);
  if (query === '') {
    return (
      <ScrollColumn>
        <StateView icon={Search} title={strings.promptTitle} message={strings.promptMessage} />
      </ScrollColumn>
    );
  }
  if (isQueryTooLong(query)) {
    return (
      <ScrollColumn>
        <StateView
          icon={SearchX}
          title={strings.tooLong}
          message={strings.tooLongMessage(MAX_QUERY_LENGTH)}
        />
      </ScrollColumn>
    );
  }

  const strokeCountMatch = STROKE_COUNT_QUERY.exec(query.normalize('NFKC'));
  const results = strokeCountMatch
    ? index.searchStrokeCount(Number(strokeCountMatch[1]))
    : index.searchText(query);
  if (results.length === 0) {
    return (
      <ScrollColumn>
        <StateView
          icon={SearchX}
          title={strings.noResult}
          message={strings.noResultMessage}
          action={{ label: strings.searchByRadical, onPress: onSearchByRadical }}
        />
      </ScrollColumn>
    );
  }
  const isInTextOrder = !strokeCountMatch && extractHanCharacters(query).length > 0;
  return <ResultList results={results} isInTextOrder={isInTextOrder} />;
});
