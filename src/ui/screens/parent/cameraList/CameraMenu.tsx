import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Square from 'lucide-react-native/icons/square';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot, type Snapshot } from 'valtio';
import type { PairedCamera } from '../../../../core/models/records';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { Sheet } from '../../../components/Sheet';
import { useParentServices } from '../../../contexts';
import { useStackNavigation } from '../../../navigation/Stack';
import { NameSheet } from '../../common/NameSheet';
import { SwapCameraSheet } from '../SwapCameraSheet';
import { useMonitorState } from '../useMonitorState';
import { DeleteCameraDialog } from './DeleteCameraDialog';

interface CameraMenuProps {
  camera: Snapshot<PairedCamera>;
  onClose: () => void;
}

/** A row's menu, and the sheet or dialog that each of its actions leads to. */
export function CameraMenu({ camera, onClose }: CameraMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { cameras, monitoring } = useParentServices();
  const isMonitored = useMonitorState(camera.id) !== undefined;
  const needsPairing = useSnapshot(cameras.state).idsWithoutSecret.includes(camera.id);
  const [step, setStep] = useState<'actions' | 'swap' | 'rename' | 'delete'>('actions');

  function startListening(): void {
    if (monitoring.startMonitoring(camera.id)) onClose();
    else setStep('swap');
  }

  function stopListening(): void {
    monitoring.stopMonitoring(camera.id);
    onClose();
  }

  function openPairing(): void {
    onClose();
    navigation.navigate('AddCamera', { isPairingAgain: true });
  }

  switch (step) {
    case 'actions':
      return (
        <Sheet title={camera.name} onClose={onClose}>
          <ListSection variant="raised">
            {isMonitored ? (
              <ListRow
                icon={Square}
                label={t('common.stop')}
                description={t('cameras.menu.stopDescription')}
                trailing={null}
                onPress={stopListening}
              />
            ) : (
              <ListRow
                icon={Volume2}
                label={t('cameras.menu.listen')}
                description={t('cameras.menu.listenDescription')}
                trailing={null}
                disabled={needsPairing}
                onPress={startListening}
              />
            )}
            <ListRow
              icon={Pencil}
              label={t('common.rename')}
              trailing={null}
              onPress={() => setStep('rename')}
            />
            <ListRow icon={Link} label={t('cameras.pairAgain')} trailing={null} onPress={openPairing} />
            <ListRow
              icon={Trash2}
              label={t('common.delete')}
              isDestructive
              trailing={null}
              onPress={() => setStep('delete')}
            />
          </ListSection>
        </Sheet>
      );
    case 'swap':
      return <SwapCameraSheet cameraId={camera.id} onClose={onClose} />;
    case 'rename':
      return (
        <NameSheet
          title={t('cameras.menu.renameTitle')}
          initialName={camera.name}
          onSave={(name) => cameras.renameCamera(camera.id, name)}
          onClose={onClose}
        />
      );
    case 'delete':
      return <DeleteCameraDialog camera={camera} isMonitored={isMonitored} onClose={onClose} />;
  }
}
