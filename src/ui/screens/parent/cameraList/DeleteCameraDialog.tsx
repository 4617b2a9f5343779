import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PairedDevice } from '../../../../core/models/records';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useParentServices } from '../../../contexts';

interface DeleteCameraDialogProps {
  camera: PairedDevice;
  isMonitored: boolean;
  onClose: () => void;
}

export function DeleteCameraDialog({ camera, isMonitored, onClose }: DeleteCameraDialogProps): ReactElement {
  const { t } = useTranslation();
  const { monitoring } = useParentServices();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteCamera(): Promise<void> {
    setIsDeleting(true);
    // Storage reports a failure with the saveFailed notice.
    await monitoring.deleteCamera(camera.id);
    onClose();
  }

  return (
    <ConfirmDialog
      icon={Trash2}
      title={t('cameras.delete.title', { name: camera.name })}
      message={t(isMonitored ? 'cameras.delete.monitoredMessage' : 'cameras.delete.message')}
      confirmLabel={t('common.delete')}
      isDestructive
      isBusy={isDeleting}
      onConfirm={() => void deleteCamera()}
      onCancel={onClose}
    />
  );
}
