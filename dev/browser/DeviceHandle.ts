import type { BrowserPlatform } from './BrowserPlatform';
import type { getFrameAgeMs } from './media/captureTimestamp';

/** What the surrounding page, tests and benchmarks control a device with. */
export interface DeviceHandle {
  platform: BrowserPlatform;
  /** Requires `hasCaptureTimestamp` on the sending device. */
  getFrameAgeMs: typeof getFrameAgeMs;
}

declare global {
  interface Window {
    /** Exists in a device's frame once it has loaded. */
    device: DeviceHandle;
  }
}
