import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Role } from '../../../core/models/role';
import { Screen } from '../../components/Screen';
import { PageHeader } from './PageHeader';
import { AboutSection } from './sections/AboutSection';
import { AlertsSection } from './sections/AlertsSection';
import { DeviceSection } from './sections/DeviceSection';
import { MonitoringSection } from './sections/MonitoringSection';

export function SettingsScreen({ deviceRole }: { deviceRole: Role }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<PageHeader title={t('common.settings')} />}>
      <DeviceSection deviceRole={deviceRole} />
      {deviceRole === 'baby' ? <MonitoringSection /> : <AlertsSection />}
      <AboutSection deviceRole={deviceRole} />
    </Screen>
  );
}
