import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useStackNavigation } from '../../navigation/Stack';
import { layoutStyles } from '../../theme/layoutStyles';
import { iconSizes } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';

export function SameWifiHint(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isLargeText } = useLayout();
  return (
    <Card style={layoutStyles.row} onPress={() => navigation.navigate('ConnectionHelp')}>
      {!isLargeText && <Icon icon={Wifi} color="textSecondary" />}
      <View style={layoutStyles.fill}>
        <AppText variant="detail">{t('cameras.sameWifiHint')}</AppText>
        <AppText variant="control" color="accent">
          {t('settings.connectionHelp.title')}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="textSecondary" size={iconSizes.sm} />
    </Card>
  );
}
