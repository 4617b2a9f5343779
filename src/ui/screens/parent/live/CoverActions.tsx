import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { useParentServices } from '../../../contexts';
import { useStackNavigation } from '../../../navigation/Stack';
import { spacing } from '../../../theme/metrics';
import { SwapCameraSheet } from '../SwapCameraSheet';
import { useMonitorState } from '../useMonitorState';
import { usePictureState } from './usePictureState';

interface CoverActionsProps {
  cameraId: string;
  /** Limits the actions to one button. */
  isCompact?: boolean;
}

/** The next step for a camera whose picture is covered. */
export function CoverActions({ cameraId, isCompact = false }: CoverActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { monitoring } = useParentServices();
  const state = usePictureState(cameraId);
  const link = useMonitorState(cameraId)?.link;

  if (state === 'overLimit') {
    return (
      <View style={styles.row}>
        {!isCompact && <PremiumButton />}
        <SwapButton cameraId={cameraId} />
      </View>
    );
  }
  if (!link) {
    return (
      <Button
        isCompact
        label={t('monitor.picture.start')}
        onPress={() => monitoring.startMonitoring(cameraId)}
      />
    );
  }
  if (link.status === 'premiumRequired') return <PremiumButton />;
  if (link.status === 'unpaired' || link.hint === 'unknownKey') {
    const openPairing = (): void => navigation.navigate('AddCamera', { isPairingAgain: true });
    return <Button isCompact label={t('cameras.pairAgain')} onPress={openPairing} />;
  }
  if (link.status !== 'offline') return null;
  const openHelp = (): void => navigation.navigate('ConnectionHelp');
  return (
    <Button isCompact variant="secondary" label={t('settings.connectionHelp.title')} onPress={openHelp} />
  );
}

function PremiumButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openPremium = (): void => navigation.navigate('Premium');
  return <Button isCompact variant="premium" label={t('monitor.picture.seePremium')} onPress={openPremium} />;
}

function SwapButton({ cameraId }: { cameraId: string }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        label={t('monitor.picture.watchInstead')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SwapCameraSheet cameraId={cameraId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
});
