import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { useLayout } from '../theme/useLayout';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconBadge } from './IconBadge';
import { ModalLayer } from './overlay/ModalLayer';
import { useAnnouncement } from './useAnnouncement';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A confirmation that is open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon,
  isDestructive = false,
  isBusy,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const { isCompactHeight } = useLayout();
  useAnnouncement(title);
  return (
    <ModalLayer placement="center" onDismiss={onCancel}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          indicatorStyle="white"
          contentContainerStyle={styles.content}
        >
          {icon && !isCompactHeight && (
            <View style={styles.badge}>
              <IconBadge icon={icon} tone={isDestructive ? 'danger' : 'accent'} size="lg" />
            </View>
          )}
          <AppText role="heading" variant="title" align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center" style={styles.message}>
            {message}
          </AppText>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onCancel} />
        </ScrollView>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  badge: { alignItems: 'center', marginBottom: spacing.sm },
  message: { marginBottom: spacing.lg },
});
