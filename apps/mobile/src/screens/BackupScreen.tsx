import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useEffect, useState } from 'react';
import { Button, ButtonRow } from '../components/Button';
import { Screen, ScrollColumn } from '../components/Screen';
import { StateView } from '../components/StateView';
import { useAppSelector } from '../features/appState/hooks';
import { BackupActions } from '../features/backup/BackupActions';
import { BackupContents } from '../features/backup/BackupContents';
import { BackupProgress } from '../features/backup/BackupProgress';
import { useBackup } from '../features/backup/useBackup';
import { selectActiveProfileId } from '../features/profiles/profilesSlice';
import { backupStrings } from '../locales/backup';
import { commonStrings } from '../locales/common';
import { useStrings } from '../locales/stringTable';

export function BackupScreen(): ReactNode {
  const strings = useStrings(backupStrings);
  const common = useStrings(commonStrings);
  const navigation = useNavigation();
  const { state, shareBackup, pickBackup, confirmRestore, cancelRestore } = useBackup();
  const hasProfile = useAppSelector(selectActiveProfileId) !== null;
  const [isFirstRun] = useState(!hasProfile);
  const isFirstRunFinished = isFirstRun && hasProfile && state.status !== 'running';

  // The first profile removes First run from the stack, which leaves no route to go back to.
  useEffect(() => {
    if (isFirstRunFinished) navigation.reset({ routes: [{ name: 'Tabs' }] });
  }, [isFirstRunFinished, navigation]);

  function renderContent(): ReactNode {
    switch (state.status) {
      case 'running':
        return <BackupProgress task={state.task} fraction={state.fraction} />;
      case 'inspected':
        return <BackupContents summary={state.summary} />;
      case 'restored':
        return (
          <StateView
            icon={CircleCheck}
            title={strings.restoredTitle(state.profileCount)}
            message={strings.restoredMessage}
            action={{
              label: common.done,
              onPress: () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
            }}
          />
        );
      default:
        return (
          <BackupActions state={state} onShare={isFirstRun ? undefined : shareBackup} onPick={pickBackup} />
        );
    }
  }

  return (
    <Screen
      title={isFirstRun ? strings.restoreOnlyTitle : strings.title}
      footer={
        state.status === 'inspected' && (
          <ButtonRow>
            <Button variant="secondary" label={common.cancel} onPress={cancelRestore} />
            <Button label={strings.confirm} onPress={() => confirmRestore(state.file, state.summary)} />
          </ButtonRow>
        )
      }
    >
      {/* The key resets the scroll offset, so that an outcome at the top is seen. */}
      <ScrollColumn key={state.status}>{renderContent()}</ScrollColumn>
    </Screen>
  );
}
