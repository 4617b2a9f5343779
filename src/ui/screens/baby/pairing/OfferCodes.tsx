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
        <OfferCountdown key={offer.expiresAt} expiresAt={offer.expiresAt} />
        {!hasTwoColumns && qrCode}
        <DiscoveryStatus />
        <NewPinButton variant="secondary" />
      </View>
      {hasTwoColumns && qrCode}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.screen },
  mainColumn: { flex: 1, gap: spacing.md },
});
