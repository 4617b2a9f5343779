import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors } from '../../../theme/colors';
import { CameraVideo } from './CameraVideo';
import { isPictureCovered } from './getPictureState';
import { PictureBorder } from './PictureBorder';
import { PictureMessage } from './PictureMessage';
import { usePictureState } from './usePictureState';

interface CameraPictureProps {
  cameraId: string;
  /** False while another view shows the same track. */
  hasVideo?: boolean;
  /** Rows over the top and the bottom of the picture. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown beneath a cover's message where there is room. */
  coverActions?: ReactNode;
  /** Makes the picture a button, behind the controls in its rows. */
  pressableProps?: PressableProps;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A camera's video, with an opaque cover whenever its last frame could be stale. */
export function CameraPicture({
  cameraId,
  hasVideo = true,
  header,
  footer,
  coverActions,
  pressableProps,
  contentStyle,
}: CameraPictureProps): ReactElement {
  const state = usePictureState(cameraId);
  return (
    <View testID="camera-picture" style={styles.picture}>
      {hasVideo && <CameraVideo cameraId={cameraId} />}
      {isPictureCovered(state) && <View testID="picture-cover" style={styles.cover} />}
      {pressableProps && (
        <Pressable
          role="button"
          style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
          {...pressableProps}
        />
      )}
      <View style={[styles.content, contentStyle]}>
        {header}
        <PictureMessage cameraId={cameraId} state={state} actions={coverActions} />
        {footer}
      </View>
      <PictureBorder cameraId={cameraId} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, overflow: 'hidden', backgroundColor: colors.black },
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.surface },
  pressed: { backgroundColor: colors.divider },
  content: { flex: 1, pointerEvents: 'box-none' },
});
