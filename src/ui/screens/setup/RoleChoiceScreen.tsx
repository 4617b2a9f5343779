import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { layoutStyles } from '../../theme/layoutStyles';
import { iconSizes, spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { RoleCard } from './RoleCard';
import { SetupIllustration } from './SetupIllustration';
import { useChooseRole } from './useChooseRole';

export function RoleChoiceScreen(): ReactElement {
  const { t } = useTranslation();
  const { isPhoneLandscape: hasTwoColumns, isTablet } = useLayout();
  const chooseRole = useChooseRole();
  return (
    <Screen contentStyle={[styles.content, hasTwoColumns && styles.twoColumns]}>
      <View style={[styles.welcome, !isTablet && styles.growing, hasTwoColumns && styles.column]}>
        <SetupIllustration />
        <AppText role="heading" variant="display" align="center">
          {t('setup.roleChoice.title')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('setup.roleChoice.question')}
        </AppText>
      </View>
      <View style={[styles.choices, hasTwoColumns && styles.column]}>
        <RoleCard deviceRole="baby" onSelect={chooseRole} />
        <RoleCard deviceRole="parent" onSelect={chooseRole} />
        <View style={styles.privacyNote}>
          <Icon icon={ShieldCheck} color="textSecondary" size={iconSizes.sm} />
          <AppText variant="detail" color="textSecondary" style={layoutStyles.shrink}>
            {t('setup.roleChoice.privacy')}
          </AppText>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xl },
  twoColumns: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  column: { flexGrow: 1, flexBasis: 0 },
  growing: { flexGrow: 1 },
  welcome: { justifyContent: 'center', gap: spacing.sm },
  choices: { gap: spacing.lg },
  privacyNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
