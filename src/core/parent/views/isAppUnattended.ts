import type { LifecycleService } from '../../device/LifecycleService';
import type { LiveViewService } from './LiveViewService';

/** Nobody reads the screen of an unattended app, so a fault needs more than a banner. */
export function isAppUnattended(lifecycle: LifecycleService, liveView: LiveViewService): boolean {
  return !lifecycle.state.isForeground || liveView.state.isLocked || liveView.state.isNightMode;
}
