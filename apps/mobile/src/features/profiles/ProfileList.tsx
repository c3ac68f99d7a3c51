import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { RadioRow } from '../../components/RadioRow';
import { Row, RowGroup } from '../../components/Row';
import { profileStrings } from '../../locales/profiles';
import { useStrings } from '../../locales/stringTable';
import { colors, spacing } from '../../theme/tokens';
import { useAppDispatch, useAppSelector } from '../appState/hooks';
import { Avatar } from './Avatar';
import { selectActiveProfileId, selectProfiles } from './profilesSlice';
import { switchProfile } from './profileThunks';
import { useSchoolingLabel } from './useSchoolingLabel';

interface Props {
  isEditable?: boolean;
  /** Called when a profile or Add is pressed. */
  onSelect?: () => void;
}

export function ProfileList({ isEditable, onSelect }: Props): ReactNode {
  const strings = useStrings(profileStrings);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const profiles = useAppSelector(selectProfiles);
  const activeProfileId = useAppSelector(selectActiveProfileId);
  const formatSchooling = useSchoolingLabel();

  function selectProfile(profileId: string): void {
    onSelect?.();
    void dispatch(switchProfile(profileId));
  }

  function addProfile(): void {
    onSelect?.();
    navigation.navigate('ProfileEditor');
  }

  return (
    <RowGroup>
      {profiles.map((profile) => (
        <View key={profile.id} style={styles.profile}>
          <View style={styles.choice}>
            <RadioRow
              title={profile.name}
              subtitle={formatSchooling(profile)}
              leading={<Avatar name={profile.name} />}
              isSelected={profile.id === activeProfileId}
              onSelect={() => selectProfile(profile.id)}
            />
          </View>
          {isEditable && (
            <View style={styles.edit}>
              <IconButton
                label={strings.edit(profile.name)}
                icon={Pencil}
                color="secondaryText"
                onPress={() => navigation.navigate('ProfileEditor', { profileId: profile.id })}
              />
            </View>
          )}
        </View>
      ))}
      <Row icon={UserRoundPlus} title={strings.add} onPress={addProfile} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center' },
  choice: { flex: 1 },
  edit: { paddingHorizontal: spacing.tight, borderLeftWidth: 1, borderLeftColor: colors.separator },
});
