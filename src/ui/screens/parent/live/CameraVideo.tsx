import type { ReactElement } from 'react';
import { usePlatformViews } from '../../../contexts';
import { useMonitorState } from '../useMonitorState';
import { usePairedCamera } from '../usePairedCamera';

/** On Android the video is a SurfaceView, which ignores an ancestor's transform, radius and opacity. */
export function CameraVideo({ cameraId }: { cameraId: string }): ReactElement | null {
  const { VideoView } = usePlatformViews();
  const track = useMonitorState(cameraId)?.video.track;
  const view = usePairedCamera(cameraId)?.view;
  if (!track || !view) return null;
  return (
    <VideoView
      testID={`camera-video-${cameraId}`}
      track={track}
      rotation={view.rotation}
      fit={view.fit}
      mirrored={view.mirrored}
    />
  );
}
