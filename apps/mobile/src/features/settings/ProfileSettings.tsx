import { useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Hand from 'lucide-react-native/icons/hand';
import Move from 'lucide-react-native/icons/move';
import Palette from 'lucide-react-native/icons/palette';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import SquareAsterisk from 'lucide-react-native/icons/square-asterisk';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { Icon } from '../../components/Icon';
import { Row, RowGroup } from '../../components/Row';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { commonStrings } from '../../locales/common';
import { settingsStrings } from '../../locales/settings';
import { useStrings } from '../../locales/stringTable';
import { useAppDispatch } from '../appState/hooks';
import type { Profile } from '../profiles/profileSchema';
import { useSchoolingLabel } from '../profiles/useSchoolingLabel';
import { PickerRow } from './PickerRow';
import { SettingPreview } from './SettingPreview';
import { updateSettings } from './settingsSlice';
import { useSettings } from './useSettings';

const GRID_ICONS = { mi: SquareAsterisk, tian: Grid2x2 };
const GRID_ICON_SIZE = 36;
const SWITCHES = [
  { name: 'leftHanded', icon: Hand },
  { name: 'lenientPlacement', icon: Move },
  { name: 'soundEnabled', icon: Volume2 },
  { name: 'hapticsEnabled', icon: Vibrate },
] as const;

/** The settings of the active `profile`. Each profile has its own. */
export function ProfileSettings({ profile }: { profile: Profile }): ReactNode {
  const strings = useStrings(settingsStrings);
  const common = useStrings(commonStrings);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const settings = useSettings();
  const formatSchooling = useSchoolingLabel();
  return (
    <>
      <Section title={strings.profileSection(profile.name)}>
        <RowGroup>
          <Row
            icon={GraduationCap}
            title={strings.schooling}
            value={formatSchooling(profile)}
            onPress={() => navigation.navigate('ProfileEditor', { profileId: profile.id })}
          />
          <PickerRow
            icon={Grid2x2}
            title={strings.grid}
            labels={common.grids}
            hints={strings.gridHints}
            renderPreview={(grid) => <Icon shape={GRID_ICONS[grid]} color="accent" size={GRID_ICON_SIZE} />}
            value={settings.grid}
            onChange={(grid) => dispatch(updateSettings({ grid }))}
          />
          <PickerRow
            icon={PencilLine}
            title={strings.mode}
            labels={common.modes}
            hints={strings.modeHints}
            renderPreview={(mode) => <SettingPreview inkColor={settings.inkColor} mode={mode} />}
            value={settings.mode}
            onChange={(mode) => dispatch(updateSettings({ mode }))}
          />
          <PickerRow
            icon={Palette}
            title={strings.inkColor}
            labels={strings.inkColors}
            renderPreview={(inkColor) => <SettingPreview inkColor={inkColor} />}
            value={settings.inkColor}
            onChange={(inkColor) => dispatch(updateSettings({ inkColor }))}
          />
        </RowGroup>
      </Section>
      <RowGroup>
        {SWITCHES.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            {...strings.switches[name]}
            value={settings[name]}
            onChange={(value) => dispatch(updateSettings({ [name]: value }))}
          />
        ))}
      </RowGroup>
    </>
  );
}
