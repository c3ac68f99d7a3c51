import ArchiveX from 'lucide-react-native/icons/archive-x';
import type { ReactNode } from 'react';
import { DestructiveRow } from '../../components/DestructiveRow';
import { recoveryStrings } from '../../locales/recovery';
import { useStrings } from '../../locales/stringTable';
import { useAppDispatch, useAppSelector } from '../appState/hooks';
import { selectStorageHealth } from './storageHealthSlice';
import { quarantineCorruptValues } from './storageHealthThunks';

/** Lets the user accept the loss of corrupt values, which ends their report. */
export function QuarantineRow(): ReactNode {
  const strings = useStrings(recoveryStrings);
  const dispatch = useAppDispatch();
  const { corruptParts } = useAppSelector(selectStorageHealth);
  return (
    <DestructiveRow
      icon={ArchiveX}
      title={strings.quarantine}
      confirmation={{
        title: strings.quarantineTitle,
        message: strings.quarantineMessage(corruptParts.map((part) => strings.parts[part])),
        confirmLabel: strings.quarantineConfirm,
      }}
      onConfirm={() => void dispatch(quarantineCorruptValues())}
    />
  );
}
