import { proxy, subscribe } from 'valtio/vanilla';
import { subscribeKey } from 'valtio/vanilla/utils';
import type { DeviceServices } from '../../device/DeviceServices';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import { createAdvertisement, type AdvertisedDevice } from '../../protocol/messages/advertisement';
import { DisposableGroup } from '../../runtime/DisposableGroup';
import { Timer } from '../../runtime/Timer';
import type { ListenerService } from './ListenerService';

const PUBLISH_TIMEOUT_MS = 10_000;

type Dependencies = Pick<DeviceServices, 'platform' | 'profile' | 'network'> & { listener: ListenerService };

interface AdvertiserState {
  /** Null while this device has no local address or no listener. */
  device: AdvertisedDevice | null;
  isPublished: boolean;
}

/** Publishes this device by mDNS, and again after each change, because the system does not. */
export class Advertiser {
  readonly state = proxy<AdvertiserState>({ device: null, isPublished: false });
  private readonly disposables = new DisposableGroup();
  private readonly publishTimer = new Timer();
  private unpublishService: Unsubscribe | null = null;

  constructor(private readonly dependencies: Dependencies) {
    const { profile, network, listener } = dependencies;
    const republish = (): void => this.republish();
    this.disposables.add(
      subscribe(network.state, republish),
      subscribe(listener.state, republish),
      subscribeKey(profile.state, 'name', republish),
    );
    republish();
  }

  dispose(): void {
    this.disposables.dispose();
    this.unpublish();
  }

  private republish(): void {
    const { platform, profile, network, listener } = this.dependencies;
    this.unpublish();
    const host = network.state.addresses[0]?.address;
    const { port } = listener.state;
    if (!host || port === null) return;

    this.state.device = { deviceId: profile.state.deviceId, name: profile.state.name, host, port };
    this.publishTimer.start(PUBLISH_TIMEOUT_MS, () => this.republish());
    this.unpublishService = platform.discovery.publish(createAdvertisement(this.state.device), () => {
      this.publishTimer.cancel();
      this.state.isPublished = true;
    });
  }

  private unpublish(): void {
    this.publishTimer.cancel();
    this.unpublishService?.();
    this.unpublishService = null;
    this.state.device = null;
    this.state.isPublished = false;
  }
}
