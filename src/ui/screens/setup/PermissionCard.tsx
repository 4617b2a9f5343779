import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PermissionName } from '../../../core/platform/Permissions';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { Spinner } from '../../components/Spinner';
import { useAnnouncement } from '../../components/useAnnouncement';
import { layoutStyles } from '../../theme/layoutStyles';
import { iconSizes } from '../../theme/metrics';
import type { GateItem } from './usePermissionGate';

const PERMISSION_ICONS: Record<PermissionName, LucideIcon> = {
  camera: Camera,
  microphone: Mic,
  localNetwork: Wifi,
  notifications: Bell,
};

export function PermissionCard({ name, isRequired, status }: GateItem): ReactElement {
  const { t } = useTranslation();
  const textKey = name === 'microphone' && !isRequired ? 'parentMicrophone' : name;
  const title = t(`setup.permissions.${textKey}.title`);
  const reason = t(`setup.permissions.${textKey}.reason`);
  const statusText =
    status === 'denied' ? t(`setup.permissions.${textKey}.denied`) : t(`setup.permissions.status.${status}`);
  const isBlocking = isRequired && status === 'denied';
  const ungrantedTone = isBlocking ? 'danger' : 'accent';
  useAnnouncement(isBlocking ? statusText : null);
  return (
    <Card
      accessible
      role="group"
      aria-label={[title, reason, statusText].join('\n')}
      variant={isBlocking ? 'danger' : 'surface'}
    >
      <View style={layoutStyles.row}>
        <IconBadge icon={PERMISSION_ICONS[name]} tone={status === 'granted' ? 'success' : ungrantedTone} />
        <View style={layoutStyles.fill}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="detail" color="textSecondary">
            {reason}
          </AppText>
        </View>
        {status === 'granted' && <Icon icon={Check} color="success" size={iconSizes.lg} />}
        {status === 'pending' && <Spinner />}
      </View>
      {(status === 'denied' || status === 'pending') && (
        <AppText variant="detail" color={isBlocking ? 'danger' : 'accent'}>
          {statusText}
        </AppText>
      )}
    </Card>
  );
}
