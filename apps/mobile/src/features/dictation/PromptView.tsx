import type { Prompt, Slot } from '@inkgrid/core';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { joinStyles } from '../../components/joinStyles';
import { useIsMirrored } from '../../components/mirroring';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useWindowLayout } from '../../components/useWindowLayout';
import { dictationStrings } from '../../locales/dictation';
import { useStrings } from '../../locales/stringTable';
import { sizes, spacing } from '../../theme/tokens';
import { PANEL_WIDTH } from '../writing/WritingLayout';
import { describeSlots } from './describeSlots';
import { SlotCell } from './SlotCell';

const MAX_SLOT_SIZES = { short: 50, phone: 68, tablet: 88 };
const SLOT_GAP = 6;

function useSlotSize(slotCount: number): number {
  const { contentWidth, isLandscape, isShort, isTablet } = useWindowLayout();
  const width = (isLandscape ? PANEL_WIDTH : contentWidth) - sizes.touchTarget - spacing.small;
  const maxSize = MAX_SLOT_SIZES[isShort ? 'short' : isTablet ? 'tablet' : 'phone'];
  return Math.min(maxSize, Math.floor((width + SLOT_GAP) / slotCount - SLOT_GAP));
}

/** Fills the target, and each earlier slot that was covered because it holds the same character. */
function revealAnswer({ slots, item }: Prompt): Slot[] {
  const isRepeatedLater = slots.some(({ code, state }) => code === item.code && state === 'blank');
  return slots.map((slot) => {
    const isAnswer = slot.code === item.code && slot.state !== 'blank';
    return isAnswer ? { ...slot, state: isRepeatedLater ? 'covered' : 'given' } : slot;
  });
}

interface Props {
  prompt: Prompt;
  instruction: string;
  /** Shown instead of `instruction`. */
  meaning: string | undefined;
  isAnswered: boolean;
  /** Receives the cell into which the finished character shrinks. */
  targetRef: Ref<View>;
  onReplay: (() => void) | null;
}

/** The masked word under its pinyin, with the replay button and the meaning cue. */
export function PromptView({
  prompt,
  instruction,
  meaning,
  isAnswered,
  targetRef,
  onReplay,
}: Props): ReactNode {
  const strings = useStrings(dictationStrings);
  const mirrored = useIsMirrored();
  const { isShort } = useWindowLayout();
  const slotSize = useSlotSize(prompt.slots.length);
  const slots = isAnswered ? revealAnswer(prompt) : prompt.slots;
  const targetIndex = prompt.slots.findIndex(({ state }) => state === 'target');
  const label = describeSlots(slots, strings);
  useAnnouncement(isAnswered ? undefined : label);

  return (
    <View style={joinStyles(styles, 'prompt', { short: isShort })}>
      <View style={joinStyles(styles, 'line', { mirrored })}>
        <View accessible role="img" aria-label={label} style={styles.slots}>
          {slots.map((slot, index) => (
            <SlotCell
              key={index}
              slot={slot}
              size={slotSize}
              tileRef={index === targetIndex ? targetRef : undefined}
            />
          ))}
        </View>
        {onReplay && (
          <View style={{ marginBottom: Math.max(0, slotSize - sizes.touchTarget) / 2 }}>
            <IconButton
              variant="outlined"
              label={strings.replay}
              icon={Volume2}
              color="primary"
              onPress={onReplay}
            />
          </View>
        )}
      </View>
      <Text
        preset={isShort ? 'small' : 'caption'}
        color={meaning ? 'text' : 'secondaryText'}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={joinStyles(styles, { invisible: isAnswered && !meaning })}
      >
        {meaning ? strings.meaningCue(meaning) : instruction}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 6, paddingTop: spacing.small, paddingBottom: spacing.tight },
  short: { gap: spacing.tight, paddingTop: 0, paddingBottom: 0 },
  line: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: spacing.small },
  mirrored: { flexDirection: 'row-reverse' },
  invisible: { opacity: 0 },
  slots: { flexDirection: 'row', gap: SLOT_GAP },
});
