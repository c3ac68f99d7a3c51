import type { Grid } from '@inkgrid/core';
import Asterisk from 'lucide-react-native/icons/square-asterisk';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from '../../components/Icon';
import { joinStyles } from '../../components/joinStyles';
import { useIsMirrored } from '../../components/mirroring';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { commonStrings } from '../../locales/common';
import { practiceStrings } from '../../locales/practice';
import { useStrings } from '../../locales/stringTable';
import { colors, radii, sizes, spacing } from '../../theme/tokens';

interface ToolProps {
  label: string;
  icon: IconShape;
  /** Makes the tool a switch. */
  isOn?: boolean;
  onPress: () => void;
}

function Tool({ label, icon, isOn, onPress }: ToolProps): ReactNode {
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={styles.tool}
    >
      <View style={joinStyles(styles, 'circle', { on: isOn })}>
        <Icon shape={icon} color={isOn ? 'primary' : 'text'} size={22} />
      </View>
      <Text preset="small" color="secondaryText" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

interface Props {
  grid: Grid;
  isModelVisible: boolean;
  isDemonstrating: boolean;
  onToggleModel: () => void;
  onToggleGrid: () => void;
  onToggleDemonstration: () => void;
  onRestart: () => void;
}

export function PracticeToolbar({ grid, isModelVisible, isDemonstrating, ...handlers }: Props): ReactNode {
  const strings = useStrings(practiceStrings);
  const { grids } = useStrings(commonStrings);
  const mirrored = useIsMirrored();
  return (
    <View style={joinStyles(styles, 'toolbar', { mirrored })} testID="practice-toolbar">
      <Tool
        label={strings.model}
        icon={isModelVisible ? Eye : EyeOff}
        isOn={isModelVisible}
        onPress={handlers.onToggleModel}
      />
      <Tool label={grids[grid]} icon={grid === 'mi' ? Asterisk : Grid2x2} onPress={handlers.onToggleGrid} />
      <Tool
        label={strings.demonstrate}
        icon={Play}
        isOn={isDemonstrating}
        onPress={handlers.onToggleDemonstration}
      />
      <Tool label={strings.restart} icon={RotateCcw} onPress={handlers.onRestart} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
  mirrored: { flexDirection: 'row-reverse' },
  tool: { flex: 1, alignItems: 'center', gap: spacing.tight },
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radii.round,
  },
  on: { backgroundColor: colors.tint, borderColor: colors.gridLine },
});
