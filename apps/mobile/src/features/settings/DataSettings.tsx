import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactNode } from 'react';
import { DestructiveRow } from '../../components/DestructiveRow';
import { Row, RowGroup } from '../../components/Row';
import { Section } from '../../components/Section';
import { backupStrings } from '../../locales/backup';
import { settingsStrings } from '../../locales/settings';
import { useStrings } from '../../locales/stringTable';
import { useAppDispatch, useAppSelector } from '../appState/hooks';
import { resetHistory } from '../profiles/profileThunks';
import { QuarantineRow } from '../storageHealth/QuarantineRow';
import { selectStorageHealth } from '../storageHealth/storageHealthSlice';
import { StorageProblemCard } from '../storageHealth/StorageProblemCard';
import { useStorageProblem } from '../storageHealth/useStorageProblem';

interface Props {
  profileName: string;
  onHistoryReset: () => void;
}

/** Backup and reset, under any storage problem, which stays here after its banner is dismissed. */
export function DataSettings({ profileName, onHistoryReset }: Props): ReactNode {
  const strings = useStrings(settingsStrings);
  const backup = useStrings(backupStrings);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const problem = useStorageProblem();
  const { corruptParts } = useAppSelector(selectStorageHealth);
  return (
    <Section title={strings.dataSection} footer={strings.dataFooter}>
      {problem && <StorageProblemCard problem={problem} />}
      <RowGroup>
        {corruptParts.length > 0 && <QuarantineRow />}
        <Row icon={Archive} title={backup.title} onPress={() => navigation.navigate('Backup')} />
        <DestructiveRow
          icon={Eraser}
          title={strings.reset}
          confirmation={{
            title: strings.resetTitle(profileName),
            message: strings.resetMessage,
            confirmLabel: strings.resetConfirm,
          }}
          onConfirm={() => void dispatch(resetHistory()).then(onHistoryReset)}
        />
      </RowGroup>
    </Section>
  );
}
