import type { WritingSession } from '@inkgrid/core';
import type { ReactNode } from 'react';
import { Dialog } from '../../components/Dialog';
import { feedbackStrings } from '../../locales/feedback';
import { useStrings } from '../../locales/stringTable';
import { useAppDispatch } from '../appState/hooks';
import { updateSettings } from '../settings/settingsSlice';
import { useSettings } from '../settings/useSettings';

const MISPLACED_MISSES_BEFORE_OFFER = 3;

/** Offers the setting, once, to a learner who keeps writing the right shape out of position. */
export function LenientPlacementOffer({ session }: { session: WritingSession }): ReactNode {
  const strings = useStrings(feedbackStrings);
  const dispatch = useAppDispatch();
  const settings = useSettings();
  if (settings.lenientPlacement || settings.hasOfferedLenientPlacement) return null;
  if (session.misplacedMissCount < MISPLACED_MISSES_BEFORE_OFFER) return null;

  function answerOffer(lenientPlacement: boolean): void {
    dispatch(updateSettings({ lenientPlacement, hasOfferedLenientPlacement: true }));
  }

  return (
    <Dialog
      title={strings.lenientOfferTitle}
      message={strings.lenientOfferMessage}
      confirmLabel={strings.lenientAccept}
      cancelLabel={strings.lenientDecline}
      onConfirm={() => answerOffer(true)}
      onCancel={() => answerOffer(false)}
    />
  );
}
