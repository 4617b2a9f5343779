import type { ComponentType } from 'react';
import type { QrScannerProps, VideoViewProps } from '../core/platform/viewProps';

/** The views that need a device API. Each entry point supplies its own. */
export interface PlatformViews {
  VideoView: ComponentType<VideoViewProps>;
  QrScanner: ComponentType<QrScannerProps>;
}
