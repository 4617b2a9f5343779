import { proxy } from 'valtio/vanilla';
import { subscribeKey } from 'valtio/vanilla/utils';
import { getPlanLimits } from '../models/limits';
import type { Unsubscribe } from '../platform/Unsubscribe';
import type { ByeReason } from '../protocol/messages/sessionMessages';
import { DisposableGroup } from '../runtime/DisposableGroup';
import { LocalDeviceAlerts, type LocalDeviceAlertsDependencies } from './alerts/LocalDeviceAlerts';
import { CameraMonitor, type CameraMonitorDependencies, type MonitorState } from './monitor/CameraMonitor';
import { UPDATE_INTERVAL_MS } from './monitor/updateInterval';

/** The set of monitored cameras, within the plan's limit. It is stored, and resumes after a restart. */
export class MonitoringService {
  /** Ordered from the longest monitored. */
  readonly state = proxy<{ monitors: MonitorState[] }>({ monitors: [] });
  private readonly monitorsByCameraId = new Map<string, CameraMonitor>();
  /** What runs only while a camera is monitored. */
  private readonly activeResources = new DisposableGroup();
  private readonly unsubscribe: Unsubscribe;

  constructor(private readonly dependencies: CameraMonitorDependencies & LocalDeviceAlertsDependencies) {
    const { profile, storage } = dependencies;
    this.unsubscribe = subscribeKey(profile.state, 'premium', () => this.stopCamerasBeyondLimit());
    for (const cameraId of storage.preferences.get('monitoredCameraIds')) this.addMonitor(cameraId);
  }

  get isAtLimit(): boolean {
    return this.monitorsByCameraId.size >= this.getMaxLiveCameras();
  }

  findMonitor(cameraId: string): CameraMonitor | undefined {
    return this.monitorsByCameraId.get(cameraId);
  }

  listMonitors(): CameraMonitor[] {
    return [...this.monitorsByCameraId.values()];
  }

  listCameraIds(): string[] {
    return [...this.monitorsByCameraId.keys()];
  }

  /** Returns whether the camera is monitored afterwards. At the plan's limit it is not, and no other stops. */
  startMonitoring(cameraId: string): boolean {
    if (this.addMonitor(cameraId)) this.saveCameraIds();
    return this.monitorsByCameraId.has(cameraId);
  }

  stopMonitoring(...cameraIds: string[]): void {
    this.removeMonitors(cameraIds, 'stopped');
    this.saveCameraIds();
  }

  /** Deletes the camera's secret and record and ends its stream. Resolves with false when storage failed. */
  async deleteCamera(cameraId: string): Promise<boolean> {
    const { cameras } = this.dependencies.storage;
    if (!(await cameras.deleteSecret(cameraId))) return false;
    this.removeMonitors([cameraId], 'unpaired');
    this.saveCameraIds();
    return cameras.deleteRecord(cameraId);
  }

  dispose(): void {
    this.unsubscribe();
    this.removeMonitors(this.listCameraIds(), 'stopped');
  }

  private getMaxLiveCameras(): number {
    return getPlanLimits(this.dependencies.profile.state.premium).maxLiveCameras;
  }

  private addMonitor(cameraId: string): boolean {
    const camera = this.dependencies.cameras.findById(cameraId);
    if (!camera || this.monitorsByCameraId.has(cameraId) || this.isAtLimit) return false;
    const monitor = new CameraMonitor(this.dependencies, camera);
    this.monitorsByCameraId.set(cameraId, monitor);
    this.state.monitors.push(monitor.state);
    if (this.monitorsByCameraId.size === 1) {
      this.activeResources.addInterval(() => this.updateMonitors(), UPDATE_INTERVAL_MS);
      this.activeResources.addService(new LocalDeviceAlerts(this.dependencies));
    }
    return true;
  }

  private removeMonitors(cameraIds: readonly string[], reason: ByeReason): void {
    for (const cameraId of cameraIds) {
      this.findMonitor(cameraId)?.close(reason);
      this.monitorsByCameraId.delete(cameraId);
    }
    this.state.monitors = this.listMonitors().map((monitor) => monitor.state);
    if (this.monitorsByCameraId.size === 0) this.activeResources.dispose();
  }

  private updateMonitors(): void {
    const monitors = this.listMonitors();
    for (const monitor of monitors) monitor.update();
    this.recoverStalledPlayback(monitors);
  }

  private recoverStalledPlayback(monitors: CameraMonitor[]): void {
    const stalledMonitors = monitors.filter(({ link }) => link.isPlaybackStalled(performance.now()));
    if (stalledMonitors.length === 0) return;
    // An output that has stopped with an error resumes only after every receive stream was closed.
    const hasOutputStopped = monitors.every(({ link }) => link.state.status !== 'live');
    if (hasOutputStopped) this.dependencies.audioSession.requestUpdate();
    for (const { connection } of hasOutputStopped ? monitors : stalledMonitors) {
      connection.rebuild();
      connection.closePreviousMedia();
    }
  }

  private saveCameraIds(): void {
    this.dependencies.storage.preferences.set('monitoredCameraIds', this.listCameraIds());
  }

  private stopCamerasBeyondLimit(): void {
    const { alerter } = this.dependencies;
    const excessCameras = this.listMonitors()
      .slice(this.getMaxLiveCameras())
      .map(({ camera }) => camera);
    if (excessCameras.length === 0) return;
    this.stopMonitoring(...excessCameras.map(({ id }) => id));
    alerter.emitAlert({ type: 'premiumEnded', stoppedCameraNames: excessCameras.map(({ name }) => name) });
    alerter.playChime();
  }
}
