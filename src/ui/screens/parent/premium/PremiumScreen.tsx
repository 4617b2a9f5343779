import { LinearGradient } from 'expo-linear-gradient';
import Check from 'lucide-react-native/icons/check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { IconBadge } from '../../../components/IconBadge';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useAppServices, useParentServices } from '../../../contexts';
import type { ScreenProps } from '../../../navigation/Stack';
import { gradients } from '../../../theme/colors';
import { layoutStyles } from '../../../theme/layoutStyles';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { PlanComparison } from './PlanComparison';
import { PurchaseButtons } from './PurchaseButtons';

export function PremiumScreen({ navigation, route }: ScreenProps<'Premium'>): ReactElement {
  const { t } = useTranslation();
  const { premium: isOwned } = useSnapshot(useAppServices().profile.state);
  const { monitoring } = useParentServices();
  const requestedCameraId = route.params?.requestedCameraId;
  const { isPhoneLandscape, isLargeText } = useLayout();
  const hasTwoColumns = isPhoneLandscape && !isLargeText;
  const closeScreen = (): void => navigation.goBack();

  useEffect(() => {
    if (isOwned && requestedCameraId !== undefined) monitoring.startMonitoring(requestedCameraId);
  }, [isOwned, monitoring, requestedCameraId]);

  return (
    <Screen
      contentStyle={hasTwoColumns && layoutStyles.row}
      background={<LinearGradient colors={gradients.premium} style={styles.gradient} />}
      header={<Header leading={<IconButton icon={X} label={t('common.close')} onPress={closeScreen} />} />}
      footer={
        isOwned ? (
          <Button label={t('common.done')} variant="premium" onPress={closeScreen} />
        ) : (
          <PurchaseButtons />
        )
      }
    >
      <View style={hasTwoColumns && layoutStyles.fill}>
        <PremiumHeading isOwned={isOwned} />
      </View>
      <View style={hasTwoColumns && styles.wideColumn}>
        <PlanComparison />
      </View>
    </Screen>
  );
}

function PremiumHeading({ isOwned }: { isOwned: boolean }): ReactElement {
  const { t } = useTranslation();
  const { isCompactHeight } = useLayout();
  const planKey = isOwned ? 'owned' : 'offer';
  const title = t(`premium.${planKey}.title`);
  useAnnouncement(isOwned ? title : null);
  return (
    <View style={styles.heading}>
      {!isCompactHeight && <IconBadge icon={isOwned ? Check : Sparkles} tone="premium" size="xl" />}
      <AppText role="heading" variant={isCompactHeight ? 'title' : 'display'} align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t(`premium.${planKey}.message`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  gradient: { height: '50%' },
  wideColumn: { flex: 2 },
  heading: { alignItems: 'center', gap: spacing.sm },
});
