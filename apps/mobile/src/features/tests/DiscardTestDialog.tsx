import type { ReactNode } from 'react';
import { Dialog } from '../../components/Dialog';
import { useStrings } from '../../locales/stringTable';
import { testStrings } from '../../locales/tests';

interface Props {
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardTestDialog({ confirmLabel, onConfirm, onClose }: Props): ReactNode {
  const strings = useStrings(testStrings);
  return (
    <Dialog
      isDestructive
      title={strings.discardTitle}
      message={strings.discardMessage}
      confirmLabel={confirmLabel}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        onConfirm();
      }}
    />
  );
}
