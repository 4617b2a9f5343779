import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';

const CODE_SIZES = { regular: 188, compact: 152 };

export function PairingQrCode({ value }: { value: string }): ReactElement {
  const { t } = useTranslation();
  const { isCompactHeight } = useLayout();
  return (
    <View
      accessible
      role="img"
      aria-label={t('baby.pairing.qrCode')}
      testID="pairing-qr-code"
      style={styles.quietZone}
    >
      {/* A screen needs little error correction, and the lowest level gives the largest modules. */}
      <QRCode
        value={value}
        ecl="L"
        size={isCompactHeight ? CODE_SIZES.compact : CODE_SIZES.regular}
        color={colors.background}
        backgroundColor={colors.textPrimary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.textPrimary,
  },
});
