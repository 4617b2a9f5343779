import type { DeviceServices } from '../../device/DeviceServices';
import { NO_VIDEO } from '../../models/videoSubscription';
import { DisposableGroup } from '../../runtime/DisposableGroup';
import type { MonitoringService } from '../MonitoringService';
import { getVideoSubscription } from './getVideoSubscription';
import type { GridService } from './GridService';
import { isAppUnattended } from './isAppUnattended';
import type { LiveViewService } from './LiveViewService';
import {
  getOpenCameras,
  listClosedCameraIds,
  listNewlyOpenedCameraIds,
  listOpenCameraIds,
  type OpenCameras,
} from './openCameras';

interface Dependencies extends Pick<DeviceServices, 'events' | 'lifecycle' | 'profile'> {
  grid: GridService;
  liveView: LiveViewService;
  monitoring: MonitoringService;
}

/** Makes monitoring follow the live views: opening a camera starts it, and only a visible camera sends video. */
export class ViewMonitoring {
  private readonly disposables = new DisposableGroup();
  private previousCameras: OpenCameras;
  /** Open cameras that the plan's limit holds back. A camera that the user stopped is not among them. */
  private waitingCameraIds: string[];
  /** The cameras that were monitored at the previous update, if it had Premium. */
  private premiumCameraIds: string[] = [];

  constructor(private readonly dependencies: Dependencies) {
    const { lifecycle, profile, grid, liveView, monitoring } = dependencies;
    this.previousCameras = getOpenCameras(liveView.state, grid.state);
    this.waitingCameraIds = monitoring.isAtLimit ? listOpenCameraIds(this.previousCameras) : [];
    this.disposables.addEffect(
      [liveView.state, grid.state, monitoring.state, profile.state, lifecycle.state],
      () => this.update(),
    );
  }

  stopAllMonitoring(): void {
    const { monitoring } = this.dependencies;
    this.waitingCameraIds = [];
    monitoring.stopMonitoring(...monitoring.listCameraIds());
  }

  dispose(): void {
    this.disposables.dispose();
  }

  private update(): void {
    const { liveView, grid } = this.dependencies;
    const previous = this.previousCameras;
    const current = getOpenCameras(liveView.state, grid.state, previous);
    this.stopNeverLiveCameras(listClosedCameraIds(previous, current));
    this.startRequestedCameras(listOpenCameraIds(current), listNewlyOpenedCameraIds(previous, current));
    this.previousCameras = current;

    this.exitEmptyNightMode();
    this.applyViewToMonitors();
  }

  private stopNeverLiveCameras(closedCameraIds: string[]): void {
    const { monitoring, events } = this.dependencies;
    const cameras = monitoring
      .listMonitors()
      .filter(({ camera, link }) => closedCameraIds.includes(camera.id) && !link.state.hasBeenLive)
      .map(({ camera }) => camera);
    if (cameras.length === 0) return;

    monitoring.stopMonitoring(...cameras.map(({ id }) => id));
    events.emit('notice', { type: 'stoppedBeforeLive', cameraNames: cameras.map(({ name }) => name) });
  }

  private startRequestedCameras(openCameraIds: string[], newlyOpenedCameraIds: string[]): void {
    const { monitoring, profile } = this.dependencies;
    const { premium } = profile.state;
    // An open camera that the end of Premium has stopped waits like any other that is over the limit.
    const downgradedCameraIds = premium ? [] : this.premiumCameraIds;
    const requestedCameraIds = [...newlyOpenedCameraIds, ...this.waitingCameraIds, ...downgradedCameraIds];

    const cameraIds = openCameraIds.filter((id) => requestedCameraIds.includes(id));
    for (const id of cameraIds) monitoring.startMonitoring(id);
    this.waitingCameraIds = cameraIds.filter((id) => !monitoring.findMonitor(id));
    this.premiumCameraIds = premium ? monitoring.listCameraIds() : [];
  }

  /** Night mode implies that monitoring is on, so it ends with the last monitored camera. */
  private exitEmptyNightMode(): void {
    const { liveView, monitoring } = this.dependencies;
    if (!liveView.state.isNightMode || monitoring.state.monitors.length > 0) return;
    liveView.setNightMode(false);
    liveView.unlock();
  }

  private applyViewToMonitors(): void {
    const { lifecycle, grid, liveView, monitoring } = this.dependencies;
    const { isForeground } = lifecycle.state;
    for (const monitor of monitoring.listMonitors()) {
      monitor.alarm.setUnattended(isAppUnattended(lifecycle, liveView));
      monitor.video.setSubscription(
        isForeground ? getVideoSubscription(monitor.state, liveView.state, grid.state) : NO_VIDEO,
      );
    }
  }
}
