import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppServices } from '../../contexts';
import { NameSheet } from '../common/NameSheet';

export function DeviceNameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { profile } = useAppServices();
  return (
    <NameSheet
      title={t('settings.renameTitle')}
      initialName={profile.state.name}
      onSave={(name) => profile.setName(name)}
      onClose={onClose}
    />
  );
}
