import BellRing from 'lucide-react-native/icons/bell-ring';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import type { PairedParent } from '../../../../core/models/records';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ListRow } from '../../../components/ListRow';
import { useBabyServices } from '../../../contexts';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';

const REFRESH_INTERVAL_MS = 60_000;

export function PairedParentRow({ parent }: { parent: PairedParent }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const nowMs = useCurrentTime(REFRESH_INTERVAL_MS);
  const { pairedParents, viewers } = useBabyServices();
  const isConnected = useSnapshot(viewers.state).viewers.some(({ parentId }) => parentId === parent.id);
  const needsPairing = useSnapshot(pairedParents.state).idsWithoutSecret.includes(parent.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const { name } = parent;

  function getStatusText(): string {
    if (isConnected) return t('settings.pairedParents.connected');
    if (needsPairing) return t('settings.pairedParents.needsPairing');
    return t('settings.pairedParents.pairedAt', { time: formatRelativeTime(parent.createdAt, nowMs) });
  }

  function unpairParent(): void {
    setIsConfirming(false);
    // A failed write keeps the row, and storage reports it with a toast.
    void viewers.unpairParent(parent.id);
  }

  return (
    <>
      <ListRow
        icon={Smartphone}
        label={name}
        description={getStatusText()}
        trailing={
          <Button
            isCompact
            variant="secondary"
            label={t('settings.pairedParents.unpair')}
            aria-label={t('settings.pairedParents.unpairNamed', { name })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          icon={isConnected ? BellRing : Unlink}
          title={t('settings.pairedParents.confirm.title', { name })}
          message={t(`settings.pairedParents.confirm.${isConnected ? 'connected' : 'idle'}`, { name })}
          confirmLabel={t('settings.pairedParents.unpair')}
          onConfirm={unpairParent}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
