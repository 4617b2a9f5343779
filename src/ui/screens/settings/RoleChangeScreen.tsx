import BellRing from 'lucide-react-native/icons/bell-ring';
import EarOff from 'lucide-react-native/icons/ear-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import type { Role } from '../../../core/models/role';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { MessageState } from '../../components/MessageState';
import { Screen } from '../../components/Screen';
import { useBabyServices } from '../../contexts';
import { useStackNavigation } from '../../navigation/Stack';
import { useLayout } from '../../theme/useLayout';
import { useMonitoredCameras } from '../parent/useMonitoredCameras';
import { RoleCard } from '../setup/RoleCard';
import { SetupIllustration } from '../setup/SetupIllustration';
import { useChooseRole } from '../setup/useChooseRole';
import { PageHeader } from './PageHeader';

export function BabyRoleChangeScreen(): ReactElement {
  const { viewers } = useSnapshot(useBabyServices().viewers.state);
  return <RoleChangeScreen currentRole="baby" connectedNames={viewers.map(({ parentName }) => parentName)} />;
}

export function ParentRoleChangeScreen(): ReactElement {
  const monitoredCameras = useMonitoredCameras();
  return <RoleChangeScreen currentRole="parent" connectedNames={monitoredCameras.map(({ name }) => name)} />;
}

interface RoleChangeScreenProps {
  currentRole: Role;
  /** The devices whose monitoring a change of role would end. */
  connectedNames: string[];
}

/** Role Choice as opened from Settings. */
function RoleChangeScreen({ currentRole, connectedNames }: RoleChangeScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isCompactHeight } = useLayout();
  const chooseRole = useChooseRole();
  const [unconfirmedRole, setUnconfirmedRole] = useState<Role | null>(null);

  function selectRole(role: Role): void {
    if (role === currentRole) navigation.goBack();
    else if (connectedNames.length > 0) setUnconfirmedRole(role);
    else chooseRole(role);
  }

  function confirmRole(role: Role): void {
    setUnconfirmedRole(null);
    chooseRole(role);
  }

  return (
    <Screen header={<PageHeader title={t('settings.role.title')} />}>
      <MessageState
        illustration={!isCompactHeight && <SetupIllustration />}
        title={t('setup.roleChoice.question')}
        message={t('settings.role.pairingsKept')}
      />
      <RoleCard deviceRole="baby" isCurrent={currentRole === 'baby'} onSelect={selectRole} />
      <RoleCard deviceRole="parent" isCurrent={currentRole === 'parent'} onSelect={selectRole} />
      {unconfirmedRole && (
        <ConfirmDialog
          isDestructive
          icon={currentRole === 'baby' ? BellRing : EarOff}
          title={t(`settings.role.${currentRole}.title`)}
          message={t(`settings.role.${currentRole}.message`, {
            names: connectedNames.join(t('common.format.listSeparator')),
          })}
          confirmLabel={t('settings.role.confirm')}
          onConfirm={() => confirmRole(unconfirmedRole)}
          onCancel={() => setUnconfirmedRole(null)}
        />
      )}
    </Screen>
  );
}
