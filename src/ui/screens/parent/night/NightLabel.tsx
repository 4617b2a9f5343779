import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { InlineIcon } from '../../../components/InlineIcon';
import { layoutStyles } from '../../../theme/layoutStyles';
import { iconSizes, spacing } from '../../../theme/metrics';

interface NightLabelProps {
  text: string;
  icon?: LucideIcon;
  color?: 'nightAccent' | 'nightDanger';
}

export function NightLabel({ text, icon, color = 'nightAccent' }: NightLabelProps): ReactElement {
  return (
    <View style={[layoutStyles.center, styles.label]}>
      {icon && <InlineIcon icon={icon} color={color} size={iconSizes.sm} />}
      <AppText variant="detail" color={color} style={layoutStyles.shrink}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ label: { flexDirection: 'row', gap: spacing.xs, maxWidth: '100%' } });
