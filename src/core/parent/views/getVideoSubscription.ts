import type { GridLayout } from '../../models/gridLayout';
import { FULL_VIDEO, NO_VIDEO, type VideoSubscription } from '../../models/videoSubscription';
import type { MonitorState } from '../monitor/CameraMonitor';
import type { LiveViewState } from './LiveViewService';

const NIGHT_VIDEO: VideoSubscription = { enabled: true, maxHeight: 480 };

/** Returns the video that a camera must send for the current view of an app in the foreground. */
export function getVideoSubscription(
  { cameraId, sound }: MonitorState,
  view: LiveViewState,
  grid: GridLayout,
): VideoSubscription {
  if (view.isNightMode) return view.isNightPreviewActive || sound.status === 'sound' ? NIGHT_VIDEO : NO_VIDEO;
  if (view.isCovered) return NO_VIDEO;
  if (view.singleCameraId !== null) return view.singleCameraId === cameraId ? FULL_VIDEO : NO_VIDEO;
  return view.isGridOpen && grid.slots.includes(cameraId)
    ? { enabled: true, maxHeight: view.tileHeight }
    : NO_VIDEO;
}
