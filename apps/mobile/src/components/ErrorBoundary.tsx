import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { recoveryStrings } from '../locales/recovery';
import { useStrings } from '../locales/stringTable';
import { Screen, ScrollColumn } from './Screen';
import { StateView } from './StateView';

function ErrorFallback({ onReset }: { onReset: () => void }): ReactNode {
  const strings = useStrings(recoveryStrings);
  return (
    <Screen>
      <ScrollColumn>
        <StateView
          icon={TriangleAlert}
          title={strings.crashTitle}
          message={strings.crashMessage}
          action={{ label: strings.backToHome, onPress: onReset }}
        />
      </ScrollColumn>
    </Screen>
  );
}

/** Replaces `children` when they throw. A reset mounts them anew, so a navigator returns to its first route. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onReset={() => this.setState({ hasError: false })} />;
  }
}
