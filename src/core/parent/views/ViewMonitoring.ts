import type { DeviceServices } from '../../device/DeviceServices';
import { NO_VIDEO } from '../../models/videoSubscription';
import { DisposableGroup } from '../../runtime/DisposableGroup';
import type { MonitoringService } from '../MonitoringService';
import { getVideoSubscription } from './getVideoSubscription';
import type { GridService } from './GridService';
import type { LiveViewService } from './LiveViewService';

interface Dependencies extends Pick<DeviceServices, 'events' | 'lifecycle' | 'profile'> {
  grid: GridService;
  liveView: LiveViewService;
  monitoring: MonitoringService;
}

/** Makes monitoring follow the live views: opening a camera starts it, and only a visible camera sends video. */
export class ViewMonitoring {
  private readonly disposables = new DisposableGroup();
  /** Opened cameras that the plan's limit holds back. A camera that the user stopped is not among them. */
  private waitingCameraIds: string[];
  private gridCameraIds: string[];
  /** Every camera that has had a tile since the grid was opened. */
  private readonly tiledCameraIds = new Set<string>();
  private singleCameraId: string | null;
  /** The cameras that were monitored at the last update with Premium. */
  private premiumCameraIds: string[] = [];

  constructor(private readonly dependencies: Dependencies) {
    const { lifecycle, profile, grid, liveView, monitoring } = dependencies;
    this.gridCameraIds = this.listGridCameraIds();
    this.singleCameraId = liveView.state.singleCameraId;
    this.waitingCameraIds = monitoring.isAtLimit ? this.listOpenCameraIds() : [];
    this.disposables.addEffect(
      [liveView.state, grid.state, monitoring.state, profile.state, lifecycle.state],
      () => {
        this.followOpenedCameras();
        this.updateMonitors();
      },
    );
  }

  stopAllMonitoring(): void {
    const { monitoring } = this.dependencies;
    this.waitingCameraIds = [];
    monitoring.stopMonitoring(...monitoring.state.monitors.map(({ cameraId }) => cameraId));
  }

  dispose(): void {
    this.disposables.dispose();
  }

  private listGridCameraIds(): string[] {
    const { grid, liveView } = this.dependencies;
    return liveView.state.isGridOpen ? grid.state.slots.filter((id) => id !== null) : [];
  }

  private listOpenCameraIds(): string[] {
    return [this.dependencies.liveView.state.singleCameraId, ...this.listGridCameraIds()].filter(
      (id) => id !== null,
    );
  }

  private followOpenedCameras(): void {
    const { liveView, monitoring, profile } = this.dependencies;
    const { isGridOpen, singleCameraId } = liveView.state;
    const gridCameraIds = this.listGridCameraIds();
    const openCameraIds = this.listOpenCameraIds();

    const closedCameraIds = [this.singleCameraId, ...(isGridOpen ? [] : this.tiledCameraIds)];
    this.stopNeverLiveCameras((id) => closedCameraIds.includes(id) && !openCameraIds.includes(id));
    if (!isGridOpen) this.tiledCameraIds.clear();
    for (const id of gridCameraIds) this.tiledCameraIds.add(id);

    if (!profile.state.premium) this.waitingCameraIds.push(...this.premiumCameraIds);
    const requestedCameraIds = openCameraIds.filter((id) => {
      const isNewlyOpened =
        id === singleCameraId ? id !== this.singleCameraId : !this.gridCameraIds.includes(id);
      return isNewlyOpened || this.waitingCameraIds.includes(id);
    });
    this.waitingCameraIds = requestedCameraIds.filter((id) => !monitoring.startMonitoring(id));
    this.gridCameraIds = gridCameraIds;
    this.singleCameraId = singleCameraId;
    this.premiumCameraIds = profile.state.premium
      ? monitoring.state.monitors.map(({ cameraId }) => cameraId)
      : [];
  }

  private stopNeverLiveCameras(wasClosed: (cameraId: string) => boolean): void {
    const { monitoring, events } = this.dependencies;
    const cameras = monitoring
      .listMonitors()
      .filter(({ camera, link }) => wasClosed(camera.id) && !link.state.hasBeenLive)
      .map(({ camera }) => camera);
    if (cameras.length === 0) return;
    monitoring.stopMonitoring(...cameras.map(({ id }) => id));
    events.emit('notice', { type: 'stoppedBeforeLive', cameraNames: cameras.map(({ name }) => name) });
  }

  private updateMonitors(): void {
    const { lifecycle, grid, liveView, monitoring } = this.dependencies;
    const { isForeground } = lifecycle.state;
    const view = liveView.state;
    // A dark screen with a clock must never stand for a monitor that is off.
    if (view.isNightMode && monitoring.state.monitors.length === 0) {
      liveView.setNightMode(false);
      liveView.unlock();
    }
    for (const monitor of monitoring.listMonitors()) {
      monitor.alarm.setUnattended(!isForeground || view.isLocked || view.isNightMode);
      monitor.video.setSubscription(
        isForeground ? getVideoSubscription(monitor.state, view, grid.state) : NO_VIDEO,
      );
    }
  }
}
