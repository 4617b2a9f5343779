import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { Screen } from '../../../components/Screen';
import { useBabyServices } from '../../../contexts';
import { layoutStyles } from '../../../theme/layoutStyles';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { PairingSheet } from '../pairing/PairingSheet';
import { ViewerIndicator } from '../viewers/ViewerIndicator';
import { BabyBanners } from './BabyBanners';
import { BabyHomeHeader } from './BabyHomeHeader';
import { CameraPreview } from './CameraPreview';
import { CameraStateMessage } from './CameraStateMessage';
import { ControlPanel } from './ControlPanel';

const SIDE_PANEL_WIDTH = 330;

export function BabyHomeScreen(): ReactElement {
  const { isLandscape, isLargeText } = useLayout();
  const { offer } = useSnapshot(useBabyServices().pairing.state);
  return (
    <Screen
      layout="fill"
      background={<CameraPreview />}
      header={<BabyHomeHeader />}
      contentStyle={styles.columns}
    >
      <View style={layoutStyles.fill}>
        {/* The pairing sheet shows the indicator above its own panel. */}
        <View style={styles.indicatorRow}>{offer.status === 'closed' && <ViewerIndicator />}</View>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[layoutStyles.column, styles.content]}
        >
          <BabyBanners />
          <CameraStateMessage />
          {/* With large text a pinned panel would leave no room for the banners. */}
          {!isLandscape && isLargeText && <ControlPanel />}
        </ScrollView>
        {!isLandscape && !isLargeText && (
          <View style={[layoutStyles.column, styles.bottomPanel]}>
            <ControlPanel />
          </View>
        )}
      </View>
      {isLandscape && (
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.sidePanel}
          contentContainerStyle={styles.sideContent}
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
  indicatorRow: { paddingHorizontal: spacing.screen },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  bottomPanel: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  sidePanel: { flexGrow: 0, width: SIDE_PANEL_WIDTH, maxWidth: '50%' },
  sideContent: { flexGrow: 1, paddingRight: spacing.screen, paddingBottom: spacing.md },
});
