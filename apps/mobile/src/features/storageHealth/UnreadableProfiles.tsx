import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen, ScrollColumn } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { recoveryStrings } from '../../locales/recovery';
import { useStrings } from '../../locales/stringTable';
import { useStorageRetry } from './useStorageRetry';

/** Replaces the welcome while stored profiles are unreadable, which would look like lost data. */
export function UnreadableProfiles({ onCreateProfile }: { onCreateProfile: () => void }): ReactNode {
  const strings = useStrings(recoveryStrings);
  const navigation = useNavigation();
  const { buttonProps, failureMessage } = useStorageRetry();
  return (
    <Screen>
      <ScrollColumn>
        <StateView icon={TriangleAlert} title={strings.profilesTitle} message={strings.profilesMessage} />
        {failureMessage && <Notice tone="error" message={failureMessage} />}
        <Button {...buttonProps} />
        <Button variant="secondary" label={strings.restore} onPress={() => navigation.navigate('Backup')} />
        <Button variant="link" label={strings.createProfile} onPress={onCreateProfile} />
      </ScrollColumn>
    </Screen>
  );
}
