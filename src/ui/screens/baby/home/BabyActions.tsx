import Moon from 'lucide-react-native/icons/moon';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useAppServices, useBabyServices } from '../../../contexts';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';

/** Pair is the primary action until the first pairing, and Dim screen after it. */
export function BabyActions(): ReactElement {
  const { t } = useTranslation();
  const { pairing, pairedParents, screen } = useBabyServices();
  const { isOnWifi } = useSnapshot(useAppServices().network.state);
  const { isCompactWidth } = useLayout();
  const isPaired = useSnapshot(pairedParents.state).devices.length > 0;
  return (
    <>
      <View style={styles.buttons}>
        <Button
          label={t('baby.pair')}
          icon={isCompactWidth ? undefined : QrCode}
          variant={isPaired ? 'secondary' : 'primary'}
          disabled={!isOnWifi}
          onPress={() => pairing.openOffer()}
          style={styles.button}
        />
        <Button
          label={t('baby.dimScreen')}
          icon={isCompactWidth ? undefined : Moon}
          variant={isPaired ? 'primary' : 'secondary'}
          onPress={() => screen.setDimmed(true)}
          style={styles.button}
        />
      </View>
      {!isPaired && isOnWifi && (
        <AppText variant="detail" color="textSecondary" align="center">
          {t('baby.firstStep')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '42%' },
});
