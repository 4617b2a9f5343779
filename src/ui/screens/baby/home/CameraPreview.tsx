import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSnapshot } from 'valtio';
import { useBabyServices, usePlatformViews } from '../../../contexts';
import { gradients } from '../../../theme/colors';
import { useActiveLayer } from '../layers/useActiveLayer';

/** The full-screen picture, with scrims behind the header and the controls. */
export function CameraPreview(): ReactElement | null {
  const { VideoView } = usePlatformViews();
  const { output } = useSnapshot(useBabyServices().camera.state.capture);
  const activeLayer = useActiveLayer();
  // A covered video view would still draw every frame.
  if (output === null || activeLayer !== null) return null;
  return (
    <>
      <VideoView testID="camera-preview" track={output.track} fit="fill" rotation={0} mirrored={false} />
      <LinearGradient colors={gradients.videoTop} locations={[0.3, 1]} style={[styles.scrim, styles.top]} />
      <LinearGradient colors={gradients.videoBottom} style={[styles.scrim, styles.bottom]} />
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, height: '28%' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
