import MirrorIcon from 'lucide-react-native/icons/carets-to-axis-dashed-vertical';
import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getNextRotation } from '../../../../core/models/viewPrefs';
import { IconButton } from '../../../components/IconButton';
import { useParentServices } from '../../../contexts';
import { pictureStyles } from '../live/pictureStyles';
import { usePairedCamera } from '../usePairedCamera';

/** Rotate, mirror, and fit or fill. They change the picture on this device only. */
export function ViewControls({ cameraId }: { cameraId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { cameras } = useParentServices();
  const view = usePairedCamera(cameraId)?.view;
  if (!view) return null;
  const nextRotation = getNextRotation(view.rotation);
  const nextFit = view.fit === 'fit' ? 'fill' : 'fit';
  return (
    <View style={[pictureStyles.buttonGroup, pictureStyles.trailing]}>
      <IconButton
        variant="scrim"
        icon={RotateCw}
        label={t('monitor.controls.rotate')}
        onPress={() => cameras.updateView(cameraId, { rotation: nextRotation })}
      />
      <IconButton
        variant="scrim"
        icon={MirrorIcon}
        label={t('monitor.controls.mirror')}
        isChecked={view.mirrored}
        onPress={() => cameras.updateView(cameraId, { mirrored: !view.mirrored })}
      />
      <IconButton
        variant="scrim"
        icon={nextFit === 'fill' ? Maximize : Minimize}
        label={t(`monitor.controls.${nextFit}`)}
        onPress={() => cameras.updateView(cameraId, { fit: nextFit })}
      />
    </View>
  );
}
