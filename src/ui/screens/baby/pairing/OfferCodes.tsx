import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OpenOffer } from '../../../../core/baby/pairing/PairingService';
import { PinDisplay } from '../../../components/PinDisplay';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { DiscoveryStatus } from './DiscoveryStatus';
import { NewPinButton } from './NewPinButton';
import { OfferCountdown } from './OfferCountdown';
import { PairingQrCode } from './PairingQrCode';

export function OfferCodes({ offer }: { offer: OpenOffer }): ReactElement {
  const { t } = useTranslation();
  const { isLandscape, isCompactHeight } = useLayout();
  const hasTwoColumns = isLandscape && isCompactHeight;
  const qrCode = offer.qrCode !== null && <PairingQrCode value={offer.qrCode} />;
  return (
    <View style={styles.columns}>
      <View style={styles.mainColumn}>
        <PinDisplay testID="pairing-pin" label={t('baby.pairing.pin')} pin={offer.pin} />
        <View style={styles.countdownRow}>
          <OfferCountdown key={offer.expiresAt} expiresAt={offer.expiresAt} />
          {isCompactHeight && <NewPinButton variant="secondary" isCompact />}
        </View>
        {!hasTwoColumns && qrCode}
        <DiscoveryStatus />
        {!isCompactHeight && <NewPinButton variant="secondary" />}
      </View>
      {hasTwoColumns && <View>{qrCode}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.screen },
  mainColumn: { flex: 1, gap: spacing.md },
  countdownRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-around',
    gap: spacing.sm,
  },
});
