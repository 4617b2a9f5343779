import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../theme/layoutStyles';
import { sizes, spacing } from '../theme/metrics';
import { useLayout } from '../theme/useLayout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface HeaderProps {
  title?: string;
  titleIcon?: LucideIcon;
  onBack?: () => void;
  /** Replaces the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Header({ title, titleIcon, onBack, leading, trailing }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const [trailingWidth, setTrailingWidth] = useState<number>(sizes.control);
  const { isLargeText, isLandscape } = useLayout();
  const hasTitleRow = isLargeText && !isLandscape;
  const heading = (
    <View style={styles.title}>
      {titleIcon && <Icon icon={titleIcon} color="textSecondary" />}
      {title !== undefined && (
        <AppText
          role="heading"
          variant="bodyStrong"
          align="center"
          numberOfLines={2}
          style={layoutStyles.shrink}
        >
          {title}
        </AppText>
      )}
    </View>
  );
  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        <View style={[styles.leading, { flexBasis: trailingWidth }]}>
          {leading ?? (onBack && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />)}
        </View>
        {!hasTitleRow && heading}
        <View style={styles.trailing} onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}>
          {trailing}
        </View>
      </View>
      {hasTitleRow && heading}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  // Matches the trailing width to center the title, and shrinks first when the title is long.
  leading: { flexShrink: 1000, minWidth: sizes.control, minHeight: sizes.control, justifyContent: 'center' },
  title: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minWidth: sizes.control,
  },
});
