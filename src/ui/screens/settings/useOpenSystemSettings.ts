import { useTranslation } from 'react-i18next';
import type { SettingsPage } from '../../../core/platform/SystemSettings';
import { showToast } from '../../components/showToast';
import { useAppServices } from '../../contexts';

export function useOpenSystemSettings(): (page: SettingsPage) => void {
  const { t } = useTranslation();
  const { systemSettings, logger } = useAppServices().platform;
  return (page) => {
    systemSettings.openPage(page).catch((error: unknown) => {
      logger.logError(`openPage ${page}`, error);
      showToast('error', t('settings.openFailed.title'), t('settings.openFailed.message'));
    });
  };
}
