import { hexToBytes } from '@noble/hashes/utils.js';
import type { DeviceServices } from '../../device/DeviceServices';
import { MAX_PIN_ATTEMPTS, parsePin } from '../../models/pin';
import type { SocketAddress } from '../../platform/Transport';
import { ConnectionError, RejectionError } from '../../protocol/errors';
import { parseQrCode } from '../../protocol/messages/qrCode';
import { initiatePairing, type PairingCredential } from '../../protocol/pairing/initiatePairing';
import { SerialQueue } from '../../runtime/SerialQueue';
import type { CameraRegistry } from '../cameras/CameraRegistry';
import type { DiscoveryService } from '../discovery/DiscoveryService';
import { locateDevice, type Presence } from '../discovery/locateDevice';
import type { PresenceService } from '../discovery/PresenceService';
import { createFailure, type PairingFailure, type PairingResult } from './pairingResult';

/** Why no device accepts a PIN, from the most to the least informative presence. */
const FAILURES_BY_PRESENCE: readonly [Presence, PairingFailure][] = [
  ['locked', 'offerLocked'],
  ['expired', 'offerExpired'],
  ['unsupportedVersion', 'unsupportedVersion'],
  ['none', 'noOpenOffer'],
];

interface Dependencies extends Pick<DeviceServices, 'platform' | 'profile' | 'network'> {
  cameras: CameraRegistry;
  discovery: DiscoveryService;
  presence: PresenceService;
  onPaired: (cameraId: string) => void;
}

/** Pairs this Parent Device with a Baby Device. One submission is one run against one device. */
export class CameraPairing {
  /** Limits the guesses of a device that poses as the camera. */
  private readonly runCountByPin = new Map<string, number>();
  private readonly abortController = new AbortController();
  /** Runs never overlap, so two of them cannot both take the last free camera record. */
  private readonly runQueue = new SerialQueue();

  constructor(private readonly dependencies: Dependencies) {}

  /** Without `deviceId`, the PIN goes to the one device that has an open offer. */
  async pairWithPin(pinText: string, deviceId?: string): Promise<PairingResult> {
    const { network, presence } = this.dependencies;
    const pin = parsePin(pinText);
    if (pin.status !== 'complete') return createFailure('invalidPin');
    if (!network.state.isOnWifi) return createFailure('noWifi');

    const candidates = presence.listPairingCandidates();
    const deviceIds = deviceId ? [deviceId] : candidates.map((device) => device.deviceId);
    if (this.listOpenOffers(deviceIds).length !== 1 || !presence.isProbingForPairing) {
      await presence.probeDevices(deviceIds);
    }
    const [offer, ...otherOffers] = this.listOpenOffers(deviceIds);
    if (!offer) return createFailure(this.explainMissingOffer(deviceIds));
    if (otherOffers.length > 0) {
      const devices = candidates.filter((device) => presence.findOfferAddress(device.deviceId));
      return { status: 'severalOffers', devices };
    }

    const runCount = this.runCountByPin.get(pin.digits) ?? 0;
    if (runCount >= MAX_PIN_ATTEMPTS) return createFailure('tooManyAttempts');
    this.runCountByPin.set(pin.digits, runCount + 1);
    return this.enqueueRun(offer.address, { mode: 'pin', deviceId: offer.deviceId, pin: pin.digits });
  }

  async pairWithQrCode(text: string): Promise<PairingResult> {
    const { platform, network, discovery } = this.dependencies;
    const parsed = parseQrCode(text);
    if (parsed.status === 'invalid') return createFailure(parsed.reason);
    if (!network.state.isOnWifi) return createFailure('noWifi');

    const { id, host, port, nonce, pk } = parsed.code;
    const { address } = await locateDevice(platform, id, discovery.listAddresses(id, { host, port }));
    if (!address) return createFailure('unreachable');
    return this.enqueueRun(address, { mode: 'qr', deviceId: id, nonce: hexToBytes(nonce), publicKey: pk });
  }

  dispose(): void {
    this.abortController.abort();
  }

  private listOpenOffers(deviceIds: string[]): { deviceId: string; address: SocketAddress }[] {
    return deviceIds.flatMap((deviceId) => {
      const address = this.dependencies.presence.findOfferAddress(deviceId);
      return address ? [{ deviceId, address }] : [];
    });
  }

  private explainMissingOffer(deviceIds: string[]): PairingFailure {
    const { presenceByDeviceId } = this.dependencies.presence.state;
    const presences = deviceIds.map((deviceId) => presenceByDeviceId[deviceId]);
    const match = FAILURES_BY_PRESENCE.find(([presence]) => presences.includes(presence));
    return match?.[1] ?? 'unreachable';
  }

  private enqueueRun(address: SocketAddress, credential: PairingCredential): Promise<PairingResult> {
    return this.runQueue.enqueue(() => this.runPairing(address, credential));
  }

  private async runPairing(address: SocketAddress, credential: PairingCredential): Promise<PairingResult> {
    const { platform, profile, cameras, onPaired } = this.dependencies;
    try {
      const result = await initiatePairing(
        { transport: platform.transport, address, signal: this.abortController.signal },
        {
          identity: profile.getIdentity(),
          credential,
          hasCapacityFor: (camera) => cameras.hasCapacityFor(camera),
        },
      );
      if (result.status === 'failed') return result;
      const saved = await cameras.savePairing(result.pairing, address);
      if (!saved) return createFailure('saveFailed');
      onPaired(saved.cameraId);
      return { status: 'paired', ...saved };
    } catch (error) {
      if (error instanceof RejectionError && error.code !== 'unknownKey') return createFailure(error.code);
      if (!(error instanceof ConnectionError)) platform.logger.logError('runPairing', error);
      return createFailure('unreachable');
    }
  }
}
