import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { discardStrings } from '../locales/discard';
import { useStrings } from '../locales/stringTable';
import { Dialog } from './Dialog';

/** Asks before the screen is left while `hasUnsavedWork`. */
export function DiscardGuard({ hasUnsavedWork }: { hasUnsavedWork: boolean }): ReactNode {
  const strings = useStrings(discardStrings);
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedWork, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <Dialog
      isDestructive
      title={strings.title}
      message={strings.message}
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
