import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Dialog } from '../../components/Dialog';
import { sheetStrings } from '../../locales/sheets';
import { useStrings } from '../../locales/stringTable';

/** Asks before the screen is left while `hasUnsavedWork`. */
export function DiscardGuard({ hasUnsavedWork }: { hasUnsavedWork: boolean }): ReactNode {
  const strings = useStrings(sheetStrings);
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedWork, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <Dialog
      isDestructive
      title={strings.discardTitle}
      message={strings.discardMessage}
      confirmLabel={strings.discard}
      cancelLabel={strings.keepEditing}
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
