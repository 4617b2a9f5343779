import CameraOff from 'lucide-react-native/icons/camera-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';
import { Button } from '../../../components/Button';
import { MessageState } from '../../../components/MessageState';
import { useAppServices } from '../../../contexts';
import { useOpenSystemSettings } from '../../settings/useOpenSystemSettings';
import { QrPairing } from './QrPairing';
import type { PairingSuccess } from './usePairingRun';

interface QrTabProps {
  onPaired: (success: PairingSuccess) => void;
  onUsePin: () => void;
}

/** The only part of the Parent role that requests the camera permission. */
export function QrTab({ onPaired, onUsePin }: QrTabProps): ReactElement {
  const { t } = useTranslation();
  const { permissions, platform } = useAppServices();
  const { statuses, pendingName } = useSnapshot(permissions.state);
  const openSystemSettings = useOpenSystemSettings();
  const [hasCameraError, setHasCameraError] = useState(false);

  useEffect(() => {
    if (permissions.state.statuses.camera === 'undetermined') void permissions.request('camera');
  }, [permissions]);

  function handleCameraError(error: unknown): void {
    platform.logger.logError('startQrScanner', error);
    setHasCameraError(true);
  }

  const pinButton = <Button label={t('cameras.qr.usePin')} variant="plain" onPress={onUsePin} />;
  if (statuses.camera === 'undetermined') {
    return (
      <MessageState
        icon={QrCode}
        title={t('cameras.qr.permissionTitle')}
        message={t('cameras.qr.permissionMessage')}
      >
        <Button
          label={t('cameras.qr.allow')}
          isBusy={pendingName === 'camera'}
          onPress={() => void permissions.request('camera')}
        />
        {pinButton}
      </MessageState>
    );
  }
  if (statuses.camera === 'denied') {
    return (
      <MessageState
        icon={CameraOff}
        tone="danger"
        title={t('cameras.qr.deniedTitle')}
        message={t('cameras.qr.deniedMessage')}
      >
        <Button label={t('common.openSettings')} onPress={() => openSystemSettings('app')} />
        {pinButton}
      </MessageState>
    );
  }
  if (hasCameraError) {
    return (
      <MessageState
        icon={CameraOff}
        tone="danger"
        title={t('cameras.qr.errorTitle')}
        message={t('cameras.qr.errorMessage')}
      >
        <Button label={t('common.tryAgain')} onPress={() => setHasCameraError(false)} />
        {pinButton}
      </MessageState>
    );
  }
  return <QrPairing onPaired={onPaired} onCameraError={handleCameraError} />;
}
