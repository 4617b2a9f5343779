import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Availability } from '../../../../core/parent/discovery/getAvailability';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';
import { PresenceLine } from '../PresenceLine';

const REFRESH_INTERVAL_MS = 15_000;

interface AvailabilityLineProps {
  availability: Availability;
  lastSeenAt: number | null;
}

export function AvailabilityLine({ availability, lastSeenAt }: AvailabilityLineProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const nowMs = useCurrentTime(REFRESH_INTERVAL_MS);

  function getText(): string {
    if (availability !== 'offline' && availability !== 'unknown')
      return t(`cameras.availability.${availability}`);
    if (lastSeenAt === null) return t('cameras.availability.neverSeen');
    return t(`cameras.availability.${availability}`, { time: formatRelativeTime(lastSeenAt, nowMs) });
  }

  return <PresenceLine text={getText()} isVerified={availability === 'online'} />;
}
