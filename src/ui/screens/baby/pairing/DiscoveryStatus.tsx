import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { AppText } from '../../../components/AppText';
import { StatusDot } from '../../../components/StatusDot';
import { useAppServices, useBabyServices } from '../../../contexts';
import { layoutStyles } from '../../../theme/layoutStyles';
import { spacing } from '../../../theme/metrics';
import { NoWifiBanner } from '../../common/NoWifiBanner';

export function DiscoveryStatus(): ReactElement {
  const { t } = useTranslation();
  const { network, profile } = useAppServices();
  const { isOnWifi } = useSnapshot(network.state);
  const { name } = useSnapshot(profile.state);
  const { isPublished } = useSnapshot(useBabyServices().advertiser.state);
  if (!isOnWifi) return <NoWifiBanner hasAction={false} />;
  return (
    <View style={styles.row}>
      <StatusDot color={isPublished ? 'success' : 'textSecondary'} isHollow={!isPublished} />
      <AppText variant="detail" color="textSecondary" style={layoutStyles.shrink}>
        {isPublished ? t('baby.pairing.discoverable', { name }) : t('baby.pairing.publishing')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
