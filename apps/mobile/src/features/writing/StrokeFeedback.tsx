import type { CompassDirection, Rejection, RejectionReason, WritingSession } from '@inkgrid/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Flag from 'lucide-react-native/icons/flag';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Spline from 'lucide-react-native/icons/spline';
import type { ReactNode } from 'react';
import type { IconShape } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { characterStrings } from '../../locales/character';
import { feedbackStrings } from '../../locales/feedback';
import { useStrings } from '../../locales/stringTable';
import { describeRejection } from './describeRejection';

const REASON_ICONS: Record<RejectionReason, IconShape> = {
  start: CircleDot,
  path: Spline,
  end: Flag,
  order: ListOrdered,
};

const ARROW_ICONS: Record<CompassDirection, IconShape> = {
  up: ArrowUp,
  down: ArrowDown,
  left: ArrowLeft,
  right: ArrowRight,
  upLeft: ArrowUpLeft,
  upRight: ArrowUpRight,
  downLeft: ArrowDownLeft,
  downRight: ArrowDownRight,
};

interface Props {
  session: WritingSession;
  /** Shown while there is nothing to correct. */
  instruction?: string;
}

function RejectionNotice({
  session,
  rejection,
}: {
  session: WritingSession;
  rejection: Rejection;
}): ReactNode {
  const strings = useStrings(feedbackStrings);
  const { strokeName } = useStrings(characterStrings);
  const { reason, detail } = rejection;
  // Without hints the learner writes from memory. `misplaced` only describes what they wrote themselves.
  const isDiscreet = !session.options.hintsEnabled && detail.type !== 'misplaced';
  const message = isDiscreet
    ? strings.discreetMessages[reason]
    : describeRejection(detail, strokeName(session.strokes[session.strokeIndex].kind), strings);
  const hasArrow = !isDiscreet && detail.type === 'wrongDirection';
  useAnnouncement(
    [strings.titles[reason], message, session.isHintDue && strings.hint].filter(Boolean).join(' '),
  );
  return (
    <Notice
      tone="error"
      icon={hasArrow ? ARROW_ICONS[detail.expectedDirection] : REASON_ICONS[reason]}
      title={strings.titles[reason]}
      message={message}
    />
  );
}

/** The verdict on the last stroke, on screen and to the screen reader. */
export function StrokeFeedback({ session, instruction }: Props): ReactNode {
  const strings = useStrings(feedbackStrings);
  const { lastVerdict } = session;
  useAnnouncement(lastVerdict?.status === 'accepted' ? strings.accepted(session.strokeIndex) : undefined);
  if (lastVerdict?.status === 'rejected') {
    // The key announces a repeated mistake again.
    return <RejectionNotice key={session.totalMissCount} session={session} rejection={lastVerdict} />;
  }
  return (
    <Text preset="caption" color="secondaryText" align="center">
      {instruction}
    </Text>
  );
}
