import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isTransientFailure } from '../../../../core/parent/pairing/isTransientFailure';
import type { PairingFailure } from '../../../../core/parent/pairing/pairingResult';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconBadge } from '../../../components/IconBadge';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { layoutStyles } from '../../../theme/layoutStyles';
import { useLayout } from '../../../theme/useLayout';

interface FailureCardProps {
  reason: PairingFailure;
  onRetry: () => void;
}

export function FailureCard({ reason, onRetry }: FailureCardProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText, isPhoneLandscape } = useLayout();
  const title = t(`cameras.failures.${reason}.title`);
  useAnnouncement(title);
  return (
    <Card variant="danger">
      <View accessible role="alert" style={layoutStyles.row}>
        {!isLargeText && !isPhoneLandscape && <IconBadge icon={CircleAlert} tone="danger" size="sm" />}
        <View style={layoutStyles.fill}>
          <AppText variant="bodyStrong" color="danger">
            {title}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {t(`cameras.failures.${reason}.message`)}
          </AppText>
        </View>
      </View>
      {isTransientFailure(reason) && (
        <Button label={t('common.tryAgain')} variant="secondary" isCompact onPress={onRetry} />
      )}
    </Card>
  );
}
