import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Role } from '../../../core/models/role';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { layoutStyles } from '../../theme/layoutStyles';
import { spacing } from '../../theme/metrics';
import type { Tone } from '../../theme/tones';
import { useLayout } from '../../theme/useLayout';

const ROLE_BADGES: Record<Role, { icon: LucideIcon; tone: Tone }> = {
  baby: { icon: Baby, tone: 'accent' },
  parent: { icon: Smartphone, tone: 'success' },
};

interface RoleCardProps {
  deviceRole: Role;
  isCurrent?: boolean;
  onSelect: (role: Role) => void;
}

export function RoleCard({ deviceRole, isCurrent = false, onSelect }: RoleCardProps): ReactElement {
  const { t } = useTranslation();
  const { isCompactWidth, isLargeText } = useLayout();
  const title = t(`common.role.${deviceRole}`);
  const description = isCurrent ? t('setup.roleChoice.current') : t(`setup.roleChoice.${deviceRole}`);
  return (
    <Card
      aria-label={title}
      accessibilityHint={description}
      onPress={() => onSelect(deviceRole)}
      style={[layoutStyles.row, styles.card]}
    >
      <IconBadge {...ROLE_BADGES[deviceRole]} size={isCompactWidth || isLargeText ? 'md' : 'lg'} />
      <View style={[layoutStyles.fill, styles.text]}>
        <AppText variant="headline">{title}</AppText>
        <AppText variant="detail" color="textSecondary">
          {description}
        </AppText>
      </View>
      <Icon icon={isCurrent ? Check : ChevronRight} color={isCurrent ? 'accent' : 'textSecondary'} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { minHeight: 98 }, text: { gap: spacing.xxs } });
