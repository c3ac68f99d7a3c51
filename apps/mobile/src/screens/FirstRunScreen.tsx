import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { Screen, ScrollColumn } from '../components/Screen';
import { useAppDispatch, useAppSelector } from '../features/appState/hooks';
import { ProfileForm } from '../features/profiles/ProfileForm';
import { createProfile } from '../features/profiles/profileThunks';
import { useProfileForm } from '../features/profiles/useProfileForm';
import { Welcome } from '../features/profiles/Welcome';
import { selectStorageHealth } from '../features/storageHealth/storageHealthSlice';
import { StorageProblemCard } from '../features/storageHealth/StorageProblemCard';
import { UnreadableProfiles } from '../features/storageHealth/UnreadableProfiles';
import { useStorageProblem } from '../features/storageHealth/useStorageProblem';
import { profileStrings } from '../locales/profiles';
import { useStrings } from '../locales/stringTable';

export function FirstRunScreen(): ReactNode {
  const strings = useStrings(profileStrings);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const form = useProfileForm((fields) => dispatch(createProfile(fields)));
  const problem = useStorageProblem();
  const { unreadableParts } = useAppSelector(selectStorageHealth);
  const [isFormRequested, setIsFormRequested] = useState(false);

  if (unreadableParts.includes('profiles') && !isFormRequested) {
    return <UnreadableProfiles onCreateProfile={() => setIsFormRequested(true)} />;
  }
  return (
    <Screen footer={<Button label={strings.start} onPress={form.submitFields} />}>
      <ScrollColumn style={styles.content}>
        {problem ? <StorageProblemCard problem={problem} /> : <Welcome />}
        <ProfileForm form={form} />
        <Button variant="link" label={strings.restoreInstead} onPress={() => navigation.navigate('Backup')} />
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingBottom: 0 },
});
