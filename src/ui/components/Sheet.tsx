import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { layoutStyles } from '../theme/layoutStyles';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { ModalLayer } from './overlay/ModalLayer';
import { SheetPanel } from './overlay/SheetPanel';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Shown above the panel, in front of the backdrop. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, subtitle, onClose, accessory, children }: SheetProps): ReactElement {
  return (
    <ModalLayer placement="bottom" onDismiss={onClose}>
      {Boolean(accessory) && <View style={[layoutStyles.column, styles.accessory]}>{accessory}</View>}
      <SheetPanel title={title} onClose={onClose}>
        <SafeAreaView edges={['bottom']} style={layoutStyles.shrink}>
          <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false} indicatorStyle="white">
            {subtitle !== undefined && (
              <AppText variant="detail" color="textSecondary" align="center" style={styles.subtitle}>
                {subtitle}
              </AppText>
            )}
            <View style={styles.content}>{children}</View>
          </ScrollView>
        </SafeAreaView>
      </SheetPanel>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  accessory: {
    alignItems: 'flex-start',
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  subtitle: { paddingHorizontal: spacing.screen },
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingVertical: spacing.lg },
});
