import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useEffect, useState } from 'react';
import { Button } from '../components/Button';
import { DestructiveRow } from '../components/DestructiveRow';
import { DiscardGuard } from '../components/DiscardGuard';
import { Notice } from '../components/Notice';
import { RowGroup } from '../components/Row';
import { Screen, ScrollColumn } from '../components/Screen';
import { useAppDispatch, useAppSelector } from '../features/appState/hooks';
import { ProfileForm } from '../features/profiles/ProfileForm';
import { selectProfile } from '../features/profiles/profilesSlice';
import { createProfile, deleteProfile, updateProfile } from '../features/profiles/profileThunks';
import { useProfileForm } from '../features/profiles/useProfileForm';
import { commonStrings } from '../locales/common';
import { profileStrings } from '../locales/profiles';
import { useStrings } from '../locales/stringTable';

type Props = StaticScreenProps<{ profileId: string } | undefined>;

/** Edits the profile of `profileId`, or adds one without it. */
export function ProfileEditorScreen({ route: { params } }: Props): ReactNode {
  const strings = useStrings(profileStrings);
  const common = useStrings(commonStrings);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  // Kept from the first render, so that a deleted profile stays on the screen while it closes.
  const [profile] = useState(useAppSelector((state) => params && selectProfile(state, params.profileId)));
  const [isFinished, setIsFinished] = useState(false);
  const form = useProfileForm((fields) => {
    if (profile) dispatch(updateProfile(profile.id, fields));
    else dispatch(createProfile(fields));
    setIsFinished(true);
  }, profile);

  // Leaves after the render that turns DiscardGuard off.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return (
    <Screen
      title={profile ? strings.editTitle : strings.add}
      footer={<Button label={profile ? common.save : strings.create} onPress={form.submitFields} />}
    >
      <ScrollColumn>
        <ProfileForm form={form} />
        {profile && (
          <>
            <Notice tone="info" message={strings.historyKept} />
            <RowGroup>
              <DestructiveRow
                icon={Trash}
                title={strings.delete}
                confirmation={{
                  title: strings.deleteTitle(profile.name),
                  message: strings.deleteMessage,
                  confirmLabel: common.delete,
                }}
                onConfirm={() => {
                  setIsFinished(true);
                  void dispatch(deleteProfile(profile.id));
                }}
              />
            </RowGroup>
          </>
        )}
      </ScrollColumn>
      <DiscardGuard hasUnsavedWork={form.isEdited && !isFinished} />
    </Screen>
  );
}
