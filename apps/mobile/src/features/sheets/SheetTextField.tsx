import {
  extractHanCharacters,
  listDroppedParts,
  MAX_SHEET_CHARACTER_COUNT,
  MAX_SHEET_WORD_LENGTH,
} from '@inkgrid/core';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Scissors from 'lucide-react-native/icons/scissors';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { sheetStrings } from '../../locales/sheets';
import { useStrings } from '../../locales/stringTable';
import { MessageWordsOffer } from './MessageWordsOffer';
import { appendSource, replaceText, truncateDraft, type SheetDraft, type TextFault } from './sheetDraft';
import { SourcePicker } from './SourcePicker';
import { summarizeParts } from './summarizeParts';

function describeFault(fault: TextFault, strings: typeof sheetStrings.zh): string {
  switch (fault.type) {
    case 'empty':
      return strings.emptyText;
    case 'textTooLong':
      return strings.textTooLong;
    case 'tooManyCharacters':
      return strings.tooManyCharacters(fault.characterCount, MAX_SHEET_CHARACTER_COUNT);
    case 'wordTooLong':
      return strings.wordTooLong(summarizeParts([fault.word]), MAX_SHEET_WORD_LENGTH);
  }
}

interface Props {
  draft: SheetDraft;
  fault: TextFault | null;
  onType: (draft: SheetDraft) => void;
  /** Called when a button changes the text. The parent then remounts the field, which shows the new text. */
  onRewrite: (draft: SheetDraft) => void;
}

/** The sheet's text, with what is wrong with it, what is left out of it and the lists that can fill it. */
export function SheetTextField({ draft, fault, onType, onRewrite }: Props): ReactNode {
  const strings = useStrings(sheetStrings);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { kind } = draft;
  const checkedText = fault?.type === 'textTooLong' ? '' : draft.text;
  const droppedParts = listDroppedParts(checkedText, kind);
  return (
    <>
      <TextField
        multiline
        autoCapitalize="none"
        label={strings.textLabels[kind]}
        placeholder={strings.textPlaceholders[kind]}
        hint={strings.characterCount(extractHanCharacters(checkedText).length, MAX_SHEET_CHARACTER_COUNT)}
        error={fault ? describeFault(fault, strings) : undefined}
        defaultValue={draft.text}
        onChangeText={(text) => onType(replaceText(draft, text))}
      />
      {droppedParts.length > 0 && (
        <Notice tone="info" message={strings.droppedParts(summarizeParts(droppedParts))} />
      )}
      {kind === 'words' && <MessageWordsOffer draft={draft} onRewrite={onRewrite} />}
      {fault?.type === 'tooManyCharacters' || fault?.type === 'textTooLong' ? (
        <Button
          variant="secondary"
          icon={Scissors}
          label={strings.keepFirst(MAX_SHEET_CHARACTER_COUNT)}
          onPress={() => onRewrite(truncateDraft(draft))}
        />
      ) : (
        <Button
          variant="secondary"
          icon={ListPlus}
          label={strings.addFromList}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <SourcePicker
          onClose={() => setIsPickerOpen(false)}
          onSelect={(source) => {
            setIsPickerOpen(false);
            onRewrite(appendSource(draft, source));
          }}
        />
      )}
    </>
  );
}
