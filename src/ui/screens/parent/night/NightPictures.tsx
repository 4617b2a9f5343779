import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../../components/Pill';
import { useParentServices } from '../../../contexts';
import { spacing } from '../../../theme/metrics';
import { CameraPicture } from '../live/CameraPicture';
import { pictureStyles } from '../live/pictureStyles';
import { getGridShape, getTileStyle } from '../live/tileGeometry';
import { usePairedCamera } from '../usePairedCamera';

export function NightPictures({ cameraIds }: { cameraIds: string[] }): ReactElement {
  const shape = getGridShape(cameraIds.length, { isLandscape: false });
  return (
    <View style={styles.pictures}>
      {cameraIds.map((cameraId, tileIndex) => (
        <View key={cameraId} style={getTileStyle(tileIndex, shape)}>
          <NightPicture cameraId={cameraId} />
        </View>
      ))}
    </View>
  );
}

function NightPicture({ cameraId }: { cameraId: string }): ReactElement {
  const { t } = useTranslation();
  const { liveView } = useParentServices();
  const cameraName = usePairedCamera(cameraId)?.name ?? '';
  return (
    <CameraPicture
      cameraId={cameraId}
      contentStyle={styles.content}
      pressableProps={{ 'aria-label': t('night.keepPicture'), onPress: () => liveView.startNightPreview() }}
      footer={
        <View style={pictureStyles.pills}>
          <Pill isCompact variant="scrim" label={cameraName} numberOfLines={1} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ pictures: { flex: 1 }, content: { padding: spacing.sm } });
