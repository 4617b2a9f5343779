import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { useAppServices } from '../../../contexts';
import { useStackNavigation } from '../../../navigation/Stack';
import { layoutStyles } from '../../../theme/layoutStyles';
import { iconSizes, spacing } from '../../../theme/metrics';
import { maxFontScales } from '../../../theme/typography';
import { useLayout } from '../../../theme/useLayout';
import { DeviceNameSheet } from '../../settings/DeviceNameSheet';

export function BabyHomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { name } = useSnapshot(useAppServices().profile.state);
  const { isCompactWidth, isLargeText } = useLayout();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <View style={[layoutStyles.row, styles.header]}>
      <Touchable
        aria-label={t('baby.rename', { name })}
        onPress={() => setIsRenaming(true)}
        style={styles.nameButton}
      >
        <AppText
          variant={isCompactWidth || isLargeText ? 'headline' : 'title'}
          maxFontSizeMultiplier={maxFontScales.title}
          numberOfLines={2}
          style={layoutStyles.shrink}
        >
          {name}
        </AppText>
        <Icon icon={Pencil} color="textSecondary" size={iconSizes.sm} />
      </Touchable>
      <IconButton
        icon={Settings}
        label={t('common.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
      {isRenaming && <DeviceNameSheet onClose={() => setIsRenaming(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  nameButton: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
