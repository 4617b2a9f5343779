import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../../../navigation/Stack';
import { spacing } from '../../../theme/metrics';
import { CameraPicture } from '../live/CameraPicture';
import { CoverActions } from '../live/CoverActions';
import { pictureStyles } from '../live/pictureStyles';
import { StatusPill } from '../live/StatusPill';
import { useHasControls } from '../live/useHasControls';
import { MutedPill } from '../sound/MutedPill';
import { SoundPill } from '../sound/SoundPill';
import { usePairedCamera } from '../usePairedCamera';
import { TileFooter } from './TileFooter';
import type { CameraTileProps } from './TileProps';

export function CameraTile(props: CameraTileProps): ReactElement {
  const { cameraId, size, onChooseCamera } = props;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const hasControls = useHasControls();
  const cameraName = usePairedCamera(cameraId)?.name ?? '';
  const pillProps = { cameraId, isCompact: size !== 'large' };
  return (
    <CameraPicture
      cameraId={cameraId}
      hasVideo={isFocused}
      contentStyle={size === 'small' ? styles.smallContent : styles.content}
      pressableProps={{
        'aria-label': t('monitor.grid.openCamera', { name: cameraName }),
        onPress: () => navigation.navigate('SingleView', { cameraId }),
        onLongPress: onChooseCamera,
      }}
      coverActions={hasControls && <CoverActions cameraId={cameraId} isCompact={size !== 'large'} />}
      header={
        <View style={pictureStyles.pills}>
          <StatusPill {...pillProps} />
          <SoundPill {...pillProps} />
          <MutedPill {...pillProps} isAbbreviated={size === 'small'} />
        </View>
      }
      footer={<TileFooter {...props} cameraName={cameraName} hasMeter={isFocused} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.sm },
  smallContent: { paddingHorizontal: spacing.xxs, paddingVertical: spacing.xs },
});
