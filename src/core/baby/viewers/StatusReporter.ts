import type { PowerService } from '../../device/PowerService';
import type { BabyMessage } from '../../protocol/messages/sessionMessages';
import { DisposableGroup } from '../../runtime/DisposableGroup';
import type { CameraService } from '../camera/CameraService';
import type { MicrophoneService } from '../microphone/MicrophoneService';
import type { ScreenService } from '../ScreenService';
import type { ViewerService } from './ViewerService';
import type { ViewerSession } from './ViewerSession';

interface Dependencies {
  power: PowerService;
  camera: CameraService;
  microphone: MicrophoneService;
  screen: ScreenService;
  viewers: ViewerService;
}

/** Sends this device's camera settings and status to each new viewer, and to all viewers after a change. */
export class StatusReporter {
  private readonly disposables = new DisposableGroup();
  private readonly lastJsonByType = new Map<string, string>();

  constructor(private readonly dependencies: Dependencies) {
    const { power, camera, microphone, screen } = dependencies;
    this.disposables.addEffect([power.state, camera.state, microphone.state, screen.state], () =>
      this.broadcastChanges(),
    );
  }

  sendInitialReports(session: ViewerSession): void {
    for (const report of this.createReports()) session.send(report);
  }

  dispose(): void {
    this.disposables.dispose();
  }

  private broadcastChanges(): void {
    for (const report of this.createReports()) {
      const json = JSON.stringify(report);
      if (json !== this.lastJsonByType.get(report.type)) this.dependencies.viewers.broadcast(report);
      this.lastJsonByType.set(report.type, json);
    }
  }

  private createReports(): BabyMessage[] {
    const { power, camera, microphone, screen } = this.dependencies;
    return [
      { type: 'settingsState', ...camera.state.settings },
      {
        type: 'deviceStatus',
        ...power.state,
        cameraState: camera.state.cameraState,
        microphoneState: microphone.state.microphoneState,
        nightLightLevel: screen.state.nightLightLevel,
      },
    ];
  }
}
