import type { ReactNode } from 'react';
import { TextField } from '../../components/TextField';
import { sheetStrings } from '../../locales/sheets';
import { useStrings } from '../../locales/stringTable';
import { isTitleTooLong } from './sheetDraft';
import type { SheetFields } from './sheetsSlice';

interface Props {
  title: string;
  kind: SheetFields['kind'];
  autoFocus?: boolean;
  onChange: (title: string) => void;
}

export function SheetTitleField({ title, kind, autoFocus, onChange }: Props): ReactNode {
  const strings = useStrings(sheetStrings);
  return (
    <TextField
      autoFocus={autoFocus}
      returnKeyType="done"
      label={strings.titleLabel}
      placeholder={strings.defaultTitles[kind]}
      error={isTitleTooLong(title) ? strings.titleTooLong : undefined}
      defaultValue={title}
      onChangeText={onChange}
    />
  );
}
