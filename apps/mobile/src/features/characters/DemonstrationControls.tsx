import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { characterStrings } from '../../locales/character';
import { useStrings } from '../../locales/stringTable';
import { sizes } from '../../theme/tokens';
import type { Demonstration } from './Demonstration';

const SPEED_OPTIONS = [0.5, 1, 2].map((speed) => ({ value: speed, label: `${speed}×` }));

export function DemonstrationControls({ demonstration }: { demonstration: Demonstration }): ReactNode {
  const strings = useStrings(characterStrings);
  const { strokes, activeIndex, isPlaying, showStroke } = demonstration;
  const nextIndex = activeIndex === null ? 0 : activeIndex + 1;
  return (
    <View style={styles.controls}>
      <View style={styles.transport}>
        <IconButton
          label={strings.previousStroke}
          icon={SkipBack}
          isDisabled={activeIndex === 0}
          onPress={() => showStroke((activeIndex ?? strokes.length) - 1)}
        />
        <IconButton
          label={isPlaying ? strings.pause : strings.play}
          icon={isPlaying ? Pause : Play}
          variant="primary"
          isFilled
          onPress={isPlaying ? demonstration.pause : demonstration.play}
        />
        <IconButton
          label={strings.nextStroke}
          icon={SkipForward}
          onPress={() => showStroke(nextIndex < strokes.length ? nextIndex : null)}
        />
      </View>
      <SegmentedControl
        label={strings.speed}
        options={SPEED_OPTIONS}
        value={demonstration.speed}
        onChange={demonstration.setSpeed}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  transport: {
    flexGrow: 1,
    maxWidth: 4.5 * sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
});
