import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { Screen, ScrollColumn } from '../components/Screen';
import { useAppDispatch } from '../features/appState/hooks';
import { ProfileForm } from '../features/profiles/ProfileForm';
import { createProfile } from '../features/profiles/profileThunks';
import { useProfileForm } from '../features/profiles/useProfileForm';
import { Welcome } from '../features/profiles/Welcome';
import { profileStrings } from '../locales/profiles';
import { useStrings } from '../locales/stringTable';

export function FirstRunScreen(): ReactNode {
  const strings = useStrings(profileStrings);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const form = useProfileForm((fields) => dispatch(createProfile(fields)));
  return (
    <Screen footer={<Button label={strings.start} onPress={form.submit} />}>
      <ScrollColumn style={styles.content}>
        <Welcome />
        <ProfileForm form={form} />
        <Button variant="link" label={strings.restoreInstead} onPress={() => navigation.navigate('Backup')} />
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingBottom: 0 },
});
