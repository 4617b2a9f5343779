import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Screen } from '../../../components/Screen';
import { layoutStyles } from '../../../theme/layoutStyles';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { PairingSheet } from '../pairing/PairingSheet';
import { BabyBanners } from './BabyBanners';
import { BabyHomeHeader } from './BabyHomeHeader';
import { CameraPreview } from './CameraPreview';
import { CameraStateMessage } from './CameraStateMessage';
import { ControlPanel } from './ControlPanel';

const SIDE_PANEL_WIDTH = 360;

export function BabyHomeScreen(): ReactElement {
  const { isLandscape } = useLayout();
  return (
    <Screen layout="fill" background={<CameraPreview />} contentStyle={styles.columns}>
      <View style={layoutStyles.fill}>
        <BabyHomeHeader />
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[layoutStyles.column, styles.content]}
        >
          <BabyBanners />
          <CameraStateMessage />
          {!isLandscape && <ControlPanel />}
        </ScrollView>
      </View>
      {isLandscape && (
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.sidePanel}
          contentContainerStyle={[styles.content, styles.sideContent]}
        >
          <ControlPanel />
        </ScrollView>
      )}
      <PairingSheet />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  sidePanel: { flexGrow: 0, width: SIDE_PANEL_WIDTH, maxWidth: '50%' },
  sideContent: { paddingLeft: 0 },
});
