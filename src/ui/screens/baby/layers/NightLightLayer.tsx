import { LinearGradient } from 'expo-linear-gradient';
import Lamp from 'lucide-react-native/icons/lamp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSnapshot } from 'valtio';
import type { NightLightLevel } from '../../../../core/models/deviceStatus';
import { Button } from '../../../components/Button';
import { useBabyServices } from '../../../contexts';
import { gradients } from '../../../theme/colors';
import { ViewerIndicator } from '../viewers/ViewerIndicator';
import { FullScreenLayer } from './FullScreenLayer';

/** Darkens the lower levels further than the screen brightness alone can. */
const GLOW_OPACITIES: Record<NightLightLevel, number> = { 0: 0, 1: 0.5, 2: 0.75, 3: 1 };

export function NightLightLayer(): ReactElement {
  const { t } = useTranslation();
  const { screen } = useBabyServices();
  const { nightLightLevel } = useSnapshot(screen.state);
  const turnOffLight = (): void => screen.setNightLightLevel(0);
  return (
    <FullScreenLayer
      testID="night-light-layer"
      onDismiss={turnOffLight}
      background={
        <LinearGradient
          colors={gradients.nightLight}
          style={[StyleSheet.absoluteFill, { opacity: GLOW_OPACITIES[nightLightLevel] }]}
        />
      }
    >
      <ViewerIndicator style={styles.indicator} />
      <Button label={t('baby.light.turnOff')} icon={Lamp} variant="scrim" isCompact onPress={turnOffLight} />
    </FullScreenLayer>
  );
}

const styles = StyleSheet.create({ indicator: { alignSelf: 'center' } });
