import type { PlatformViews } from '../../../src/ui/PlatformViews';
import { BrowserQrScanner } from './BrowserQrScanner';
import { BrowserVideoView } from './BrowserVideoView';

export function createBrowserViews(networkName: string): PlatformViews {
  return {
    VideoView: BrowserVideoView,
    QrScanner: (props) => <BrowserQrScanner networkName={networkName} {...props} />,
  };
}
