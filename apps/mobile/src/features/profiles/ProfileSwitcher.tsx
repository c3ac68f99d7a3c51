import { type ReactNode, useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Touchable } from '../../components/Touchable';
import { profileStrings } from '../../locales/profiles';
import { useStrings } from '../../locales/stringTable';
import { sizes } from '../../theme/tokens';
import { useAppSelector } from '../appState/hooks';
import { Avatar } from './Avatar';
import { ProfileList } from './ProfileList';
import { selectActiveProfile } from './profilesSlice';

/** The active profile's avatar, which opens a sheet that switches or adds a profile. */
export function ProfileSwitcher(): ReactNode {
  const strings = useStrings(profileStrings);
  const name = useAppSelector((state) => selectActiveProfile(state)?.name ?? '');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable label={strings.openSwitcher(name)} onPress={() => setIsOpen(true)}>
        <Avatar name={name} size={sizes.touchTarget} />
      </Touchable>
      {isOpen && (
        <BottomSheet title={strings.switchTitle} onClose={() => setIsOpen(false)}>
          <ProfileList onSelect={() => setIsOpen(false)} />
        </BottomSheet>
      )}
    </>
  );
}
