import type { DiscoveredDevice } from '../../../src/core/parent/discovery/DiscoveryService';
import type { CameraStatus } from '../../../src/core/parent/monitor/cameraStatus';
import type { VideoState } from '../../../src/core/parent/monitor/VideoMonitor';

/** The state of a parent process, which prints it as one line of JSON after each change. */
export interface ParentReport {
  /** Absent while no camera is monitored. */
  status?: CameraStatus;
  videoStatus?: VideoState['status'];
  isAlarmPlaying: boolean;
  pairedCameraCount: number;
  discoveredDevices: DiscoveredDevice[];
}
