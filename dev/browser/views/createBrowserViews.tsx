import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { VideoViewProps } from '../../../src/core/platform/viewProps';
import type { PlatformViews } from '../../../src/ui/PlatformViews';
import type { DeviceOptions } from '../deviceOptions';
import { BrowserQrScanner } from './BrowserQrScanner';
import { BrowserVideoView } from './BrowserVideoView';

export function createBrowserViews({ networkName, isCameraPortrait }: DeviceOptions): PlatformViews {
  // A portrait window that sends landscape frames stands for a phone on its side with rotation locked.
  function VideoView(props: VideoViewProps): ReactElement {
    const { width, height } = useWindowDimensions();
    const isSidewaysPreview = props.testID === 'camera-preview' && !isCameraPortrait && height > width;
    return <BrowserVideoView {...props} rotation={isSidewaysPreview ? 90 : props.rotation} />;
  }
  return { VideoView, QrScanner: (props) => <BrowserQrScanner networkName={networkName} {...props} /> };
}
