import { type ReactNode, useState } from 'react';
import { Dialog } from './Dialog';
import type { IconShape } from './Icon';
import { Row } from './Row';

interface Props {
  title: string;
  icon: IconShape;
  confirmation: { title: string; message: string; confirmLabel: string };
  onConfirm: () => void;
}

/** A row whose action runs only after a confirmation. */
export function DestructiveRow({ title, icon, confirmation, onConfirm }: Props): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Row isDestructive title={title} icon={icon} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          isDestructive
          {...confirmation}
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            onConfirm();
          }}
        />
      )}
    </>
  );
}
