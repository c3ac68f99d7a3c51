import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import { type ReactNode, useState } from 'react';
import { Row, RowGroup } from '../components/Row';
import { Screen, ScrollColumn } from '../components/Screen';
import { Section } from '../components/Section';
import { Snackbar } from '../components/Snackbar';
import { useAppDispatch, useAppSelector } from '../features/appState/hooks';
import { ProfileList } from '../features/profiles/ProfileList';
import { selectActiveProfile } from '../features/profiles/profilesSlice';
import { DataSettings } from '../features/settings/DataSettings';
import { PickerRow } from '../features/settings/PickerRow';
import { selectLanguage, setLanguage } from '../features/settings/preferencesSlice';
import { ProfileSettings } from '../features/settings/ProfileSettings';
import { profileStrings } from '../locales/profiles';
import { settingsStrings } from '../locales/settings';
import { useStrings } from '../locales/stringTable';

export function SettingsScreen(): ReactNode {
  const strings = useStrings(settingsStrings);
  const { profiles } = useStrings(profileStrings);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectActiveProfile);
  const language = useAppSelector(selectLanguage);
  const [isResetMessageVisible, setIsResetMessageVisible] = useState(false);
  if (!profile) return null;
  return (
    <Screen title={strings.title}>
      <ScrollColumn>
        <Section title={profiles}>
          <ProfileList isEditable />
        </Section>
        <ProfileSettings profile={profile} />
        <DataSettings profileName={profile.name} onHistoryReset={() => setIsResetMessageVisible(true)} />
        <Section title={strings.generalSection}>
          <RowGroup>
            <PickerRow
              icon={Languages}
              title={strings.language}
              labels={strings.languages}
              value={language}
              onChange={(nextLanguage) => dispatch(setLanguage(nextLanguage))}
            />
            <Row icon={Info} title={strings.about} onPress={() => navigation.navigate('About')} />
          </RowGroup>
        </Section>
      </ScrollColumn>
      {isResetMessageVisible && (
        <Snackbar message={strings.resetDone} onTimeout={() => setIsResetMessageVisible(false)} />
      )}
    </Screen>
  );
}
