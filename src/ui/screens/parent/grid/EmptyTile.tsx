import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { colors } from '../../../theme/colors';
import { layoutStyles } from '../../../theme/layoutStyles';
import { radii, spacing } from '../../../theme/metrics';
import { useHasControls } from '../live/useHasControls';
import type { TileProps } from './TileProps';

const MAX_LABEL_SCALE = 1.4;

export function EmptyTile({ size, onChooseCamera }: TileProps): ReactElement {
  const { t } = useTranslation();
  const hasControls = useHasControls();
  if (!hasControls) return <View style={styles.tile} />;
  return (
    <Touchable onPress={onChooseCamera} style={[layoutStyles.center, styles.tile]}>
      <View style={[styles.circle, size === 'small' && styles.smallCircle]}>
        <Icon icon={Plus} />
      </View>
      <AppText
        variant={size === 'small' ? 'caption' : 'detail'}
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {t('monitor.grid.chooseCamera')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.sm, padding: spacing.xs, backgroundColor: colors.surfaceSunken },
  circle: { padding: 14, borderRadius: radii.full, backgroundColor: colors.surfaceRaised },
  smallCircle: { padding: spacing.sm },
});
