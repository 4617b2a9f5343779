import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';

const REFRESH_INTERVAL_MS = 5_000;

export function NightClock({ isCompact }: { isCompact: boolean }): ReactElement {
  const { formatClockDigits } = useFormatters();
  const nowMs = useCurrentTime(REFRESH_INTERVAL_MS);
  return (
    <AppText variant={isCompact ? 'display' : 'clock'} color="nightAccent" align="center">
      {formatClockDigits(nowMs)}
    </AppText>
  );
}
