import Check from 'lucide-react-native/icons/check';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TimerOff from 'lucide-react-native/icons/timer-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OfferState, OpenOffer } from '../../../../core/baby/pairing/PairingService';
import type { HapticFeedback } from '../../../../core/platform/Haptics';
import { Button } from '../../../components/Button';
import { MessageState } from '../../../components/MessageState';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useAppServices } from '../../../contexts';
import { NewPinButton } from './NewPinButton';

const FAILURE_BADGES = {
  expired: { icon: TimerOff, tone: 'accent' },
  locked: { icon: ShieldAlert, tone: 'danger' },
  parentLimitReached: { icon: Users, tone: 'accent' },
  saveFailed: { icon: TriangleAlert, tone: 'danger' },
} as const;

interface OfferOutcomeProps {
  offer: Exclude<OfferState, OpenOffer>;
  onOpenPairedParents: () => void;
}

/** Says how an offer ended, and what to do next. */
export function OfferOutcome({ offer, onOpenPairedParents }: OfferOutcomeProps): ReactElement | null {
  const { t } = useTranslation();
  if (offer.status === 'closed') return null;
  if (offer.status === 'paired') {
    return (
      <OutcomeMessage
        feedback="success"
        icon={Check}
        tone="success"
        title={t('baby.pairing.paired.title', { name: offer.parentName })}
        message={t('baby.pairing.paired.message')}
      />
    );
  }
  return (
    <OutcomeMessage
      feedback="error"
      {...FAILURE_BADGES[offer.status]}
      title={t(`baby.pairing.${offer.status}.title`)}
      message={t(`baby.pairing.${offer.status}.message`)}
    >
      {offer.status === 'parentLimitReached' ? (
        <Button label={t('settings.pairedParents.title')} onPress={onOpenPairedParents} />
      ) : (
        <NewPinButton variant="primary" />
      )}
    </OutcomeMessage>
  );
}

interface OutcomeMessageProps extends ComponentProps<typeof MessageState> {
  feedback: HapticFeedback;
}

function OutcomeMessage({ feedback, ...messageProps }: OutcomeMessageProps): ReactElement {
  const { haptics } = useAppServices().platform;
  useEffect(() => haptics.playFeedback(feedback), [feedback, haptics]);
  useAnnouncement(messageProps.title);
  return <MessageState {...messageProps} />;
}
