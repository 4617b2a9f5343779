import type { DeviceServices } from '../../device/DeviceServices';
import { getOutputWarning, type OutputWarning } from '../../models/audioOutput';
import { DisposableGroup } from '../../runtime/DisposableGroup';
import { Timer } from '../../runtime/Timer';
import { isAppUnattended } from '../views/isAppUnattended';
import type { LiveViewService } from '../views/LiveViewService';
import type { Alerter } from './Alerter';
import type { AudioOutputService } from './AudioOutputService';
import { HealthAlerts } from './HealthAlerts';

const INTERRUPTION_ALERT_INTERVAL_MS = 60_000;

export interface LocalDeviceAlertsDependencies extends Pick<
  DeviceServices,
  'lifecycle' | 'power' | 'audioSession'
> {
  alerter: Alerter;
  audioOutput: AudioOutputService;
  liveView: LiveViewService;
}

/** Alerts to this phone's own faults. It exists while any camera is monitored. */
export class LocalDeviceAlerts {
  private readonly disposables = new DisposableGroup();
  private readonly interruptionTimer = new Timer();
  private alertedOutputWarning: OutputWarning | null = null;

  constructor(private readonly dependencies: LocalDeviceAlertsDependencies) {
    const { lifecycle, power, audioSession, audioOutput, alerter, liveView } = dependencies;
    const healthAlerts = new HealthAlerts(alerter);
    this.disposables.addEffect([power.state], () => healthAlerts.checkBattery(power.state, null));
    this.disposables.addEffect([audioSession.state], () => this.checkInterruption());
    this.disposables.addEffect([audioOutput.state, lifecycle.state, liveView.state], () =>
      this.checkOutput(),
    );
  }

  dispose(): void {
    this.disposables.dispose();
    this.interruptionTimer.cancel();
  }

  private checkInterruption(): void {
    const { audioSession, alerter } = this.dependencies;
    this.interruptionTimer.cancel();
    if (!audioSession.state.isInterrupted) return;
    this.interruptionTimer.start(INTERRUPTION_ALERT_INTERVAL_MS, () => this.checkInterruption());
    alerter.emitAlert({ type: 'playbackInterrupted' });
    alerter.vibrate();
  }

  private checkOutput(): void {
    const { lifecycle, audioOutput, alerter, liveView } = this.dependencies;
    const { output } = audioOutput.state;
    const warning = output && getOutputWarning(output);
    if (!warning) this.alertedOutputWarning = null;
    if (!warning || warning === this.alertedOutputWarning || !isAppUnattended(lifecycle, liveView)) return;
    this.alertedOutputWarning = warning;
    alerter.emitAlert(
      warning === 'volumeLow' ? { type: warning } : { type: warning, deviceName: output.deviceName },
    );
    alerter.vibrate();
  }
}
