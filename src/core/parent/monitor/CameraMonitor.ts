import { proxy, subscribe } from 'valtio/vanilla';
import { subscribeKey } from 'valtio/vanilla/utils';
import type { DeviceServices } from '../../device/DeviceServices';
import type { NightLightLevel } from '../../models/deviceStatus';
import type { PairedCamera } from '../../models/records';
import type { ByeReason } from '../../protocol/messages/sessionMessages';
import { DisposableGroup } from '../../runtime/DisposableGroup';
import type { Alerter } from '../alerts/Alerter';
import type { AlertPreferenceService } from '../alerts/AlertPreferenceService';
import { CameraAlarm, type AlarmState } from '../alerts/CameraAlarm';
import { HealthAlerts } from '../alerts/HealthAlerts';
import {
  CameraConnection,
  type CameraConnectionDependencies,
  type DisconnectReason,
} from '../connection/CameraConnection';
import type { CameraReport } from '../connection/CameraSession';
import { subscribeToRetryTriggers } from '../connection/subscribeToRetryTriggers';
import { SoundAlerts } from '../sound/SoundAlerts';
import { SoundMonitor, type SoundState } from '../sound/SoundMonitor';
import { LinkMonitor, type LinkState } from './LinkMonitor';
import { RemoteSettings, type RemoteSettingsState } from './RemoteSettings';
import { Talkback } from './Talkback';
import { VideoMonitor, type VideoState } from './VideoMonitor';

/** Sound levels change four times a second, so they live apart, in `CameraMonitor.sound.meter`. */
export interface MonitorState {
  cameraId: string;
  link: LinkState;
  alarm: AlarmState;
  video: VideoState;
  sound: SoundState;
  soundAlerts: SoundAlerts['state'];
  settings: RemoteSettingsState;
  talkback: Talkback['state'];
}

export interface CameraMonitorDependencies extends DeviceServices, CameraConnectionDependencies {
  alerter: Alerter;
  alertPreferences: AlertPreferenceService;
}

/** One monitored camera. It routes the connection's events to the parts that each handle one concern. */
export class CameraMonitor {
  readonly state: MonitorState;
  readonly connection: CameraConnection;
  readonly link: LinkMonitor;
  readonly alarm = new CameraAlarm();
  readonly video: VideoMonitor;
  readonly sound: SoundMonitor;
  readonly soundAlerts: SoundAlerts;
  readonly settings: RemoteSettings;
  readonly talkback: Talkback;
  private readonly healthAlerts: HealthAlerts;
  private readonly disposables = new DisposableGroup();

  constructor(
    private readonly dependencies: CameraMonitorDependencies,
    readonly camera: PairedCamera,
  ) {
    this.connection = new CameraConnection(dependencies, camera, {
      onOpen: () => this.handleOpen(),
      onReport: (report) => this.handleReport(report),
      onMediaChange: () => this.update(),
      onDisconnect: (reason) => this.handleDisconnect(reason),
    });
    this.link = new LinkMonitor(dependencies, this.connection);
    this.video = new VideoMonitor(this.connection);
    this.sound = new SoundMonitor(dependencies.alertPreferences.state);
    this.soundAlerts = new SoundAlerts(dependencies, camera);
    this.settings = this.disposables.addService(new RemoteSettings(dependencies, camera, this.connection));
    this.talkback = new Talkback(dependencies, this.connection);
    this.healthAlerts = new HealthAlerts(dependencies.alerter);
    this.state = proxy({
      cameraId: camera.id,
      link: this.link.state,
      alarm: this.alarm.state,
      video: this.video.state,
      sound: this.sound.state,
      soundAlerts: this.soundAlerts.state,
      settings: this.settings.state,
      talkback: this.talkback.state,
    });
    this.disposables.add(
      subscribeKey(dependencies.profile.state, 'premium', (premium) =>
        this.connection.openSession?.send({ type: 'setPremiumStatus', premium }),
      ),
      ...subscribeToRetryTriggers(dependencies, camera, this.connection),
      subscribeKey(camera, 'view', () => this.updateSpeaker()),
      subscribe(dependencies.lifecycle.state, () => this.update()),
      subscribe(this.talkback.state, () => this.updateSpeaker()),
    );
  }

  setNightLightLevel(level: NightLightLevel): void {
    const session = this.connection.openSession;
    if (session) session.send({ type: 'setNightLightLevel', level });
    else this.dependencies.events.emit('notice', { type: 'settingsReverted', reason: 'notConnected' });
  }

  update(): void {
    const nowMs = performance.now();
    this.link.update(nowMs);
    this.alarm.update(nowMs, this.link);
    try {
      this.updateMedia(nowMs);
    } catch (error) {
      this.dependencies.platform.logger.logError('updateMonitor', error);
      // The speaker may be left off. Ending the session makes a persistent exception raise the alarm.
      this.connection.rebuild();
    }
  }

  close(reason: ByeReason): void {
    this.disposables.dispose();
    this.connection.close(reason);
  }

  private updateMedia(nowMs: number): void {
    const isLive = this.link.state.status === 'live';
    this.video.update(nowMs);
    this.talkback.update(nowMs, isLive);
    this.sound.update(nowMs, this.link);
    this.soundAlerts.update(nowMs, this.sound.state.status, isLive && !this.talkback.isEchoExpected(nowMs));
    this.updateSpeaker();
    if (isLive) this.dependencies.cameras.markAsSeen(this.camera);
  }

  private updateSpeaker(): void {
    const isSilenced = this.camera.view.muted || this.talkback.state.isTalking || this.sound.isGateClosed;
    this.connection.openSession?.media.setSpeakerEnabled(!isSilenced);
  }

  private handleOpen(): void {
    this.link.handleOpen();
    this.video.handleOpen();
  }

  private handleReport(report: CameraReport): void {
    switch (report.type) {
      case 'soundLevel':
        if (!this.talkback.isEchoExpected(performance.now())) this.sound.addLevel(report.levelDb);
        break;
      case 'deviceStatus':
        this.link.handleDeviceStatus(report);
        this.healthAlerts.checkBattery(report, this.camera.name);
        this.healthAlerts.checkHeat(report.thermalState, this.camera.name);
        this.update();
        break;
      case 'settingsState':
        this.settings.handleSettingsState(report, report.requestId);
        break;
      case 'settingsError':
        this.settings.handleSettingsError(report.reason, report.requestId);
        break;
    }
  }

  private handleDisconnect(reason: DisconnectReason): void {
    if (reason === 'unpaired') this.dependencies.cameras.markAsUnpaired(this.camera);
    this.link.handleDisconnect(reason);
    this.settings.handleDisconnect();
    this.update();
  }
}
