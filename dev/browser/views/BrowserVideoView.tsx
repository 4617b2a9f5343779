import { type CSSProperties, type ReactElement, useEffect, useRef } from 'react';
import type { VideoViewProps } from '../../../src/core/platform/viewProps';

const CONTAINER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'hidden',
  containerType: 'size',
  pointerEvents: 'none',
};

export function BrowserVideoView({ track, rotation, fit, mirrored, testID }: VideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const video = videoRef.current;
    if (!video || !(track instanceof MediaStreamTrack)) return;
    video.srcObject = new MediaStream([track]);
    return () => {
      video.srcObject = null;
    };
  }, [track]);

  const isSideways = rotation % 180 !== 0;
  const videoStyle: CSSProperties = {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: isSideways ? '100cqh' : '100cqw',
    height: isSideways ? '100cqw' : '100cqh',
    objectFit: fit === 'fill' ? 'cover' : 'contain',
    transform: `translate(-50%, -50%) scaleX(${mirrored ? -1 : 1}) rotate(${rotation}deg)`,
  };
  return (
    <div style={CONTAINER_STYLE}>
      <video ref={videoRef} style={videoStyle} data-testid={testID} aria-hidden autoPlay muted playsInline />
    </div>
  );
}
