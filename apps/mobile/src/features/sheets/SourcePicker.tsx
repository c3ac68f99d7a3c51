import { type ReactNode, useCallback } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { ResourceView, useResource } from '../../components/Resource';
import { Row, RowGroup } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { sheetStrings } from '../../locales/sheets';
import { useStrings } from '../../locales/stringTable';
import { textbookStrings } from '../../locales/textbook';
import { useAppSelector } from '../appState/hooks';
import { useCharacterLibrary } from '../characters/CharacterLibraryContext';
import { selectFavorites } from '../favorites/favoritesSlice';
import { selectCurrentLesson } from '../profiles/profilesSlice';
import { selectWordLists } from '../wordLists/wordListsSlice';
import type { SheetSource } from './sheetDraft';
import { summarizeParts } from './summarizeParts';

interface Choice {
  label: string;
  source: SheetSource;
}

interface Props {
  onSelect: (source: SheetSource) => void;
  onClose: () => void;
}

function listEntries({ items = [], words }: SheetSource): string[] {
  return words ? words.map(({ text }) => text) : items.map(({ code }) => code);
}

function hasEntries({ source }: Choice): boolean {
  return listEntries(source).length > 0;
}

function ChoiceGroup({
  title,
  choices,
  onSelect,
}: {
  title: string;
  choices: readonly Choice[];
  onSelect: Props['onSelect'];
}): ReactNode {
  if (choices.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {choices.map(({ label, source }, index) => (
          <Row
            key={index}
            title={label}
            subtitle={summarizeParts(listEntries(source))}
            onPress={() => onSelect(source)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** Offers the current lesson's lists, the favourites and the profile's own word lists. */
export function SourcePicker({ onSelect, onClose }: Props): ReactNode {
  const strings = useStrings(sheetStrings);
  const { listTypes } = useStrings(textbookStrings);
  const library = useCharacterLibrary();
  const lessonId = useAppSelector(selectCurrentLesson);
  const favorites = useAppSelector(selectFavorites);
  const wordLists = useAppSelector(selectWordLists);

  const loadLessonChoices = useCallback(async (): Promise<Choice[]> => {
    const lesson =
      lessonId && (await library.loadVolume(lessonId)).lessons.find(({ order }) => order === lessonId.order);
    if (!lesson) return [];
    const { title, writing, recognition, words } = lesson;
    return [
      { label: listTypes.writing, source: { title, items: writing } },
      { label: listTypes.recognition, source: { title, items: recognition } },
      { label: listTypes.words, source: { title, words } },
    ].filter(hasEntries);
  }, [library, lessonId, listTypes]);
  const lessonResource = useResource(loadLessonChoices);

  const ownChoices = [{ title: strings.favorites, items: favorites }, ...wordLists]
    .map((source) => ({ label: source.title, source }))
    .filter(hasEntries);

  return (
    <BottomSheet title={strings.addFromList} onClose={onClose}>
      <ResourceView resource={lessonResource}>
        {(choices) =>
          choices.length > 0 ? (
            <ChoiceGroup
              title={`${strings.sourceGroups.lesson} · ${choices[0].source.title}`}
              choices={choices}
              onSelect={onSelect}
            />
          ) : (
            ownChoices.length === 0 && <Text color="secondaryText">{strings.noSources}</Text>
          )
        }
      </ResourceView>
      <ChoiceGroup title={strings.sourceGroups.own} choices={ownChoices} onSelect={onSelect} />
    </BottomSheet>
  );
}
