import type { DeviceServices } from '../device/DeviceServices';
import { NightCheck } from '../device/NightCheck';
import { CameraControls } from '../media/CameraControls';
import type { PairedParent } from '../models/records';
import { ConnectionAcceptor } from '../protocol/ConnectionAcceptor';
import { DisposableGroup } from '../runtime/DisposableGroup';
import type { PairingStoreState } from '../storage/PairingStore';
import { CameraService } from './camera/CameraService';
import { CaptureWatchdog } from './camera/CaptureWatchdog';
import { LevelMeter } from './microphone/LevelMeter';
import { MicrophoneService } from './microphone/MicrophoneService';
import { Advertiser } from './network/Advertiser';
import { ListenerService } from './network/ListenerService';
import { findParentCredential } from './pairing/findParentCredential';
import { PairingService } from './pairing/PairingService';
import { ScreenService } from './ScreenService';
import { StatusReporter } from './viewers/StatusReporter';
import { ViewerService } from './viewers/ViewerService';

export interface BabyServices {
  advertiser: Advertiser;
  camera: CameraService;
  cameraControls: CameraControls;
  microphone: MicrophoneService;
  nightCheck: NightCheck;
  pairedParents: { state: PairingStoreState<PairedParent> };
  pairing: PairingService;
  screen: ScreenService;
  viewers: ViewerService;
  /** Tells every viewer, and releases the camera, the microphone and the listener. */
  dispose(): void;
}

/** Starts the Baby role. */
export function createBabyServices(device: DeviceServices): BabyServices {
  const { platform, storage, events, power } = device;
  const disposables = new DisposableGroup();

  const screen = disposables.addService(new ScreenService(device));
  const camera = disposables.addService(new CameraService(device));
  const microphone: MicrophoneService = disposables.addService(
    new MicrophoneService(platform, () => viewers.listConnectedMedia().length > 0),
  );
  const sources = { camera: camera.state.capture, microphone: microphone.state };
  const viewers = disposables.addService(new ViewerService({ ...device, camera, screen, sources }));
  const reporter = disposables.addService(new StatusReporter({ power, camera, microphone, screen, viewers }));
  disposables.addService(new LevelMeter(viewers, microphone));
  disposables.addService(new CaptureWatchdog(viewers, camera));

  const listener = disposables.addService(
    new ListenerService(device, (socket) => void acceptor.acceptSocket(socket)),
  );
  const advertiser = disposables.addService(new Advertiser({ ...device, listener }));
  const pairing = disposables.addService(new PairingService({ ...device, advertiser }));
  const acceptor: ConnectionAcceptor = disposables.addService(
    new ConnectionAcceptor({
      logger: platform.logger,
      pairingHost: pairing,
      findCredential: (keyId) => findParentCredential(storage.parents, keyId),
      onSession(authenticated) {
        const session = viewers.admitViewer(authenticated);
        if (session) reporter.sendInitialReports(session);
      },
    }),
  );

  disposables.addEffect([viewers.state, pairing.state], () =>
    screen.setAutoDimEnabled(viewers.state.viewers.length > 0 && pairing.state.offer.status !== 'open'),
  );

  return {
    advertiser,
    camera,
    cameraControls: new CameraControls({
      events,
      getSettings: () => camera.state.settings,
      applySettings: (settings) => camera.applySettings(settings),
    }),
    microphone,
    nightCheck: disposables.addService(new NightCheck(device, { role: 'baby' })),
    pairedParents: storage.parents,
    pairing,
    screen,
    viewers,
    dispose: () => disposables.dispose(),
  };
}
