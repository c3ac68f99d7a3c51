import { extractHanCharacters } from '@inkgrid/core';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { commonStrings } from '../../locales/common';
import { sheetStrings } from '../../locales/sheets';
import { useStrings } from '../../locales/stringTable';
import { colors, sizes, spacing } from '../../theme/tokens';
import { useAppDispatch } from '../appState/hooks';
import { CharacterTile } from '../characters/CharacterTile';
import { isTitleTooLong } from './sheetDraft';
import { deleteSheet, renameSheet, type SavedSheet } from './sheetsSlice';
import { SheetTitleField } from './SheetTitleField';
import { summarizeParts } from './summarizeParts';
import { useSheetTitle } from './useSheetTitle';

const TILE_SIZE = 44;

function RenameDialog({ sheet, onClose }: { sheet: SavedSheet; onClose: () => void }): ReactNode {
  const strings = useStrings(sheetStrings);
  const common = useStrings(commonStrings);
  const dispatch = useAppDispatch();
  const [title, setTitle] = useState(sheet.title);

  function confirmTitle(): void {
    if (isTitleTooLong(title)) return;
    dispatch(renameSheet(sheet.id, title));
    onClose();
  }

  return (
    <Dialog title={strings.rename} confirmLabel={common.save} onConfirm={confirmTitle} onCancel={onClose}>
      <SheetTitleField autoFocus title={title} kind={sheet.kind} onChange={setTitle} />
    </Dialog>
  );
}

export function SavedSheetRow({ sheet, onOpen }: { sheet: SavedSheet; onOpen: () => void }): ReactNode {
  const strings = useStrings(sheetStrings);
  const common = useStrings(commonStrings);
  const dispatch = useAppDispatch();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const title = summarizeParts([useSheetTitle(sheet)]);
  const codes = extractHanCharacters(sheet.text);
  const details = `${strings.kinds[sheet.kind]} · ${common.characterCount(codes.length)}`;
  return (
    <View style={styles.row}>
      <Touchable label={`${title}, ${details}`} onPress={onOpen} style={styles.summary}>
        {codes.length > 0 && <CharacterTile code={codes[0]} size={TILE_SIZE} />}
        <View style={styles.texts}>
          <Text numberOfLines={2}>{title}</Text>
          <Text preset="caption" color="secondaryText">
            {details}
          </Text>
        </View>
      </Touchable>
      <IconButton
        label={`${strings.rename}: ${title}`}
        icon={Pencil}
        color="secondaryText"
        onPress={() => setDialog('rename')}
      />
      <IconButton
        label={`${common.delete}: ${title}`}
        icon={Trash}
        color="secondaryText"
        onPress={() => setDialog('delete')}
      />
      {dialog === 'rename' && <RenameDialog sheet={sheet} onClose={() => setDialog(null)} />}
      {dialog === 'delete' && (
        <Dialog
          isDestructive
          title={strings.deleteTitle(title)}
          message={strings.deleteMessage}
          confirmLabel={common.delete}
          onConfirm={() => dispatch(deleteSheet(sheet.id))}
          onCancel={() => setDialog(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.tight,
    backgroundColor: colors.card,
  },
  summary: {
    flex: 1,
    minHeight: sizes.tallRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingLeft: spacing.inset,
    paddingVertical: spacing.small,
  },
  texts: { flex: 1 },
});
