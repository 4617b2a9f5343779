import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useAppServices, useBabyServices } from '../../../contexts';
import type { ColorName } from '../../../theme/colors';
import { layoutStyles } from '../../../theme/layoutStyles';
import { iconSizes, spacing } from '../../../theme/metrics';
import { useViewerLines, type ViewerLine } from '../viewers/useViewerLines';
import { FullScreenLayer } from './FullScreenLayer';

const ICON_COLORS: Record<ViewerLine['tone'], ColorName> = {
  neutral: 'nightText',
  success: 'nightSuccess',
  accent: 'nightAccent',
};

export function DimLayer(): ReactElement {
  const { t } = useTranslation();
  const { screen, viewers } = useBabyServices();
  const lines = useViewerLines();
  const faultTitle = useFaultTitle();
  const hasLiveViewer = useSnapshot(viewers.state).viewers.some(({ status }) => status === 'live');
  const wakeScreen = (): void => screen.setDimmed(false);
  return (
    <FullScreenLayer
      testID="dim-layer"
      onDismiss={wakeScreen}
      background={
        <Touchable aria-label={t('baby.dim.wake')} onPress={wakeScreen} style={StyleSheet.absoluteFill} />
      }
    >
      <View accessible style={[layoutStyles.center, styles.status]}>
        {lines.map(({ icon, tone, label, names }) => (
          <View key={label} style={styles.line}>
            <Icon icon={icon} color={ICON_COLORS[tone]} size={iconSizes.xl} />
            <AppText variant="bodyStrong" color="nightText" align="center">
              {label}
            </AppText>
            <AppText variant="detail" color="nightText" align="center">
              {names}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.footer}>
        {faultTitle !== null && (
          <AppText role="alert" variant="bodyStrong" color="nightDanger" align="center">
            {faultTitle}
          </AppText>
        )}
        <AppText variant="detail" color="nightText" align="center">
          {hasLiveViewer && faultTitle === null ? t('baby.dim.streaming') : t('baby.dim.idle')}
        </AppText>
      </View>
    </FullScreenLayer>
  );
}

function useFaultTitle(): string | null {
  const { t } = useTranslation();
  const { camera, microphone } = useBabyServices();
  const { isOnWifi } = useSnapshot(useAppServices().network.state);
  const { microphoneState } = useSnapshot(microphone.state);
  const { cameraState } = useSnapshot(camera.state);
  if (!isOnWifi) return t('common.noWifi.title');
  if (microphoneState !== 'active') return t(`baby.microphone.${microphoneState}.title`);
  return cameraState === 'active' ? null : t(`baby.camera.${cameraState}.title`);
}

const styles = StyleSheet.create({
  // Wrapping stacks the lines in portrait and puts them side by side in landscape.
  status: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    gap: spacing.xl,
    pointerEvents: 'none',
  },
  line: { flexGrow: 1, flexBasis: 200, alignItems: 'center', gap: spacing.xs },
  footer: { gap: spacing.xs, pointerEvents: 'none' },
});
