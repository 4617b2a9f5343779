import type { ReactElement } from 'react';
import { Trans } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';

const REFRESH_INTERVAL_MS = 1_000;

export function OfferCountdown({ expiresAt }: { expiresAt: number }): ReactElement {
  const { formatCountdown } = useFormatters();
  const nowMs = useCurrentTime(REFRESH_INTERVAL_MS);
  return (
    <AppText role="timer" variant="detail" color="textSecondary" align="center">
      <Trans
        i18nKey="baby.pairing.expiresIn"
        values={{ time: formatCountdown(expiresAt - nowMs) }}
        components={{ countdown: <AppText variant="label" color="accent" style={styles.digits} /> }}
      />
    </AppText>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
