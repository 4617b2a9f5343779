import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/Stack';
import { layoutStyles } from '../../theme/layoutStyles';
import { spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { PageHeader } from '../settings/PageHeader';
import { useOpenSystemSettings } from '../settings/useOpenSystemSettings';
import { PermissionCard } from './PermissionCard';
import { usePermissionGate } from './usePermissionGate';

export function PermissionsScreen({ route }: ScreenProps<'Permissions'>): ReactElement {
  const { role } = route.params;
  const { t } = useTranslation();
  const openSystemSettings = useOpenSystemSettings();
  const { items, isRequesting, isBlocked, canPrompt, requestPermissions } = usePermissionGate(role);
  const { isCompactHeight, isLargeText, isPhoneLandscape } = useLayout();
  const isCompact = isCompactHeight || isLargeText;
  const hasTwoColumns = isPhoneLandscape && !isLargeText;
  const needsSettings = isBlocked && !isRequesting;
  return (
    <Screen
      header={<PageHeader />}
      contentStyle={hasTwoColumns && styles.twoColumns}
      footer={
        <>
          {needsSettings && (
            <Button label={t('common.openSettings')} onPress={() => openSystemSettings('app')} />
          )}
          {(!needsSettings || canPrompt) && (
            <Button
              label={needsSettings ? t('setup.permissions.askAgain') : t('common.continue')}
              variant={needsSettings ? 'secondary' : 'primary'}
              isBusy={isRequesting}
              onPress={() => void requestPermissions()}
            />
          )}
        </>
      }
    >
      <View style={[styles.heading, hasTwoColumns && layoutStyles.fill]}>
        <AppText role="heading" variant={isCompact ? 'title' : 'display'}>
          {items.length === 2 ? t('setup.permissions.titleForTwo') : t('setup.permissions.titleForThree')}
        </AppText>
        <AppText color="textSecondary">{t(`setup.permissions.intro.${role}`)}</AppText>
      </View>
      <View style={[styles.cards, hasTwoColumns && styles.wideColumn]}>
        {items.map((item) => (
          <PermissionCard key={item.name} {...item} />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md },
  cards: { gap: spacing.md },
  twoColumns: { flexDirection: 'row' },
  wideColumn: { flex: 2 },
});
