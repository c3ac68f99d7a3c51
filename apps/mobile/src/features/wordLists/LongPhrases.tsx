import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { Row, RowGroup } from '../../components/Row';
import { Section } from '../../components/Section';
import { useStrings } from '../../locales/stringTable';
import { wordListStrings } from '../../locales/wordLists';
import type { LongPhrase } from './wordListDraft';

const PREVIEW_CHARACTER_COUNT = 16;

function abbreviatePhrase(text: string): string {
  const codes = [...text];
  return codes.length > PREVIEW_CHARACTER_COUNT
    ? `${codes.slice(0, PREVIEW_CHARACTER_COUNT).join('')}…`
    : text;
}

interface Props {
  phrases: readonly LongPhrase[];
  onSplit: (phrase: LongPhrase) => void;
}

/** Offers to split each run of characters that had no separators. */
export function LongPhrases({ phrases, onSplit }: Props): ReactNode {
  const strings = useStrings(wordListStrings);
  if (phrases.length === 0) return null;
  return (
    <Section title={strings.longPhrasesTitle}>
      <RowGroup>
        {phrases.map((phrase, index) => (
          <Row
            key={index + phrase.text}
            icon={Scissors}
            title={abbreviatePhrase(phrase.text)}
            subtitle={strings.splitPhrase(phrase.characters.length)}
            onPress={() => onSplit(phrase)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
