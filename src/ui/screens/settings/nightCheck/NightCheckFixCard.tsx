import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import type { NightCheckItem, NightCheckItemName } from '../../../../core/device/NightCheck';
import type { SettingsPage } from '../../../../core/platform/SystemSettings';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconBadge } from '../../../components/IconBadge';
import { useAppServices } from '../../../contexts';
import { layoutStyles } from '../../../theme/layoutStyles';
import { useOpenSystemSettings } from '../useOpenSystemSettings';
import { NIGHT_CHECK_ICONS } from './nightCheckIcons';

const SETTINGS_PAGES: Partial<Record<NightCheckItemName, SettingsPage>> = {
  notifications: 'notifications',
  exactAlarms: 'exactAlarms',
  batteryOptimization: 'batteryOptimization',
};

/** An item that failed or that the user must check, with its fix. */
export function NightCheckFixCard({ name, result }: NightCheckItem): ReactElement {
  const { t } = useTranslation();
  const settingsPage = SETTINGS_PAGES[name];
  const fixText = t(`settings.nightCheck.items.${name}.fix`);
  return (
    <Card>
      <View accessible style={[layoutStyles.row, styles.description]}>
        <IconBadge icon={NIGHT_CHECK_ICONS[name]} tone={result === 'failed' ? 'accent' : 'neutral'} />
        <View style={layoutStyles.fill}>
          <AppText variant="bodyStrong">{t(`settings.nightCheck.items.${name}.problem`)}</AppText>
          <AppText variant="detail" color="textSecondary">
            {fixText}
          </AppText>
        </View>
      </View>
      {settingsPage && <FixButton page={settingsPage} hint={fixText} />}
    </Card>
  );
}

function FixButton({ page, hint }: { page: SettingsPage; hint: string }): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useAppServices();
  const { statuses } = useSnapshot(permissions.state);
  const openSystemSettings = useOpenSystemSettings();
  const canPrompt = page === 'notifications' && statuses.notifications === 'undetermined';
  return (
    <Button
      isCompact
      variant="secondary"
      label={canPrompt ? t('settings.nightCheck.allow') : t('common.openSettings')}
      accessibilityHint={hint}
      onPress={canPrompt ? () => void permissions.request('notifications') : () => openSystemSettings(page)}
    />
  );
}

const styles = StyleSheet.create({ description: { alignItems: 'flex-start' } });
