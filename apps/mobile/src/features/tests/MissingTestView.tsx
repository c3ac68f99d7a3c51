import { useNavigation } from '@react-navigation/native';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { commonStrings } from '../../locales/common';
import { useStrings } from '../../locales/stringTable';
import { testStrings } from '../../locales/tests';

export function MissingTestView(): ReactNode {
  const strings = useStrings(testStrings);
  const common = useStrings(commonStrings);
  const navigation = useNavigation();
  return (
    <Screen title={strings.runningTitle}>
      <StateView
        icon={ClipboardX}
        title={strings.missingTitle}
        message={strings.missingMessage}
        action={{ label: common.back, onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
