import { useMemo } from 'react';
import { proxy, useSnapshot, type Snapshot } from 'valtio';
import type { MonitorState } from '../../../core/parent/monitor/CameraMonitor';
import { useMonitor } from './useMonitor';

/** Returns undefined while the camera is not monitored. It takes no snapshot when another camera changes. */
export function useMonitorState(cameraId: string): Snapshot<MonitorState> | undefined {
  const state = useMonitor(cameraId)?.state;
  // useSnapshot requires a proxy even when `state` is undefined.
  const container = useMemo(() => proxy({ state }), [state]);
  return useSnapshot(container).state;
}
