import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { useStackNavigation } from '../../../navigation/Stack';
import { layoutStyles } from '../../../theme/layoutStyles';
import { spacing } from '../../../theme/metrics';
import { NightAndLockActions } from '../live/NightAndLockActions';
import { LayoutPicker } from './LayoutPicker';

/** Replaces the header and the toolbar in landscape, which leaves the full height to the tiles. */
export function GridSidebar({ onStop }: { onStop: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const closeSheet = (): void => setSheetOpen(false);
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.sidebar} contentContainerStyle={styles.content}>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
      <View style={layoutStyles.fill} />
      <IconButton icon={LayoutGrid} label={t('monitor.grid.layout')} onPress={() => setSheetOpen(true)} />
      <NightAndLockActions variant="surface" />
      <View style={layoutStyles.fill} />
      <Button isCompact variant="surface" label={t('common.stop')} onPress={onStop} />
      {isSheetOpen && (
        <Sheet title={t('monitor.grid.layout')} onClose={closeSheet}>
          <LayoutPicker variant="inset" onSelect={closeSheet} />
        </Sheet>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sidebar: { flexGrow: 0 },
  content: { flexGrow: 1, alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
});
