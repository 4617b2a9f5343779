import { bytesToHex } from '@noble/hashes/utils.js';
import { proxy, subscribe } from 'valtio/vanilla';
import type { DeviceServices } from '../../device/DeviceServices';
import { MAX_PAIRED_PARENTS } from '../../models/limits';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { PairingOutcome } from '../../protocol/messages/pairingMessages';
import { encodeQrCode } from '../../protocol/messages/qrCode';
import type { CompletedPairing, LocalIdentity } from '../../protocol/pairing/pairingHandshake';
import { OFFER_LIFETIME_MS, PairingOffer } from '../../protocol/pairing/PairingOffer';
import type { PairingHost } from '../../protocol/pairing/respondToPairing';
import { Timer } from '../../runtime/Timer';
import { createPairedDevice } from '../../storage/createPairedDevice';
import type { Advertiser } from '../network/Advertiser';

export interface OpenOffer {
  status: 'open';
  pin: string;
  expiresAt: number;
  /** Null while this device has no local address. */
  qrCode: string | null;
}

export type OfferState =
  | OpenOffer
  | { status: 'closed' | 'expired' | 'locked' | 'parentLimitReached' | 'saveFailed' }
  | { status: 'paired'; parentName: string };

type Dependencies = Pick<DeviceServices, 'profile' | 'storage'> & { advertiser: Advertiser };

/** Owns the Baby Device's pairing offer, and stores the parent that completes it. */
export class PairingService implements PairingHost {
  readonly state = proxy<{ offer: OfferState }>({ offer: { status: 'closed' } });
  private readonly expiryTimer = new Timer();
  private readonly unsubscribe: Unsubscribe;
  private offer: PairingOffer | null = null;

  constructor(private readonly dependencies: Dependencies) {
    this.unsubscribe = subscribe(dependencies.advertiser.state, () => {
      if (this.offer && this.state.offer.status === 'open')
        this.state.offer.qrCode = this.createQrCode(this.offer);
    });
  }

  /** Replaces any earlier offer. */
  openOffer(): OpenOffer {
    this.closeOffer();
    const offer: PairingOffer = new PairingOffer(() => this.finishOffer(offer, { status: 'locked' }));
    this.offer = offer;
    this.expiryTimer.start(OFFER_LIFETIME_MS, () => this.finishOffer(offer, { status: 'expired' }));
    this.state.offer = {
      status: 'open',
      pin: offer.pin,
      expiresAt: offer.expiresAt,
      qrCode: this.createQrCode(offer),
    };
    return this.state.offer;
  }

  closeOffer(): void {
    if (this.offer) this.finishOffer(this.offer, { status: 'closed' });
    this.offer = null;
  }

  getIdentity(): LocalIdentity {
    return this.dependencies.profile.getIdentity();
  }

  getOffer(): PairingOffer | null {
    return this.offer;
  }

  async storeParent(offer: PairingOffer, pairing: CompletedPairing): Promise<PairingOutcome> {
    const { parents } = this.dependencies.storage;
    const knownParent = parents.findByIdentity(pairing);
    if (!knownParent && parents.state.devices.length >= MAX_PAIRED_PARENTS) {
      this.finishOffer(offer, { status: 'parentLimitReached' });
      return { type: 'pairingRefused', reason: 'parentLimitReached' };
    }
    const parent = knownParent ?? { ...createPairedDevice(pairing, pairing.name), parentPremium: false };
    if (!(await parents.savePairing(parent, pairing.sharedSecret))) {
      this.finishOffer(offer, { status: 'saveFailed' });
      return { type: 'pairingRefused', reason: 'remoteSaveFailed' };
    }
    this.finishOffer(offer, { status: 'paired', parentName: pairing.name });
    return { type: 'pairingComplete' };
  }

  dispose(): void {
    this.unsubscribe();
    this.closeOffer();
  }

  private finishOffer(offer: PairingOffer, finalState: OfferState): void {
    if (offer !== this.offer) return;
    offer.revoke();
    this.expiryTimer.cancel();
    this.state.offer = finalState;
  }

  private createQrCode({ nonce }: PairingOffer): string | null {
    const { advertiser, profile } = this.dependencies;
    if (!advertiser.state.device) return null;
    const { deviceId, name, host, port } = advertiser.state.device;
    return encodeQrCode({
      id: deviceId,
      name,
      host,
      port,
      nonce: bytesToHex(nonce),
      pk: profile.state.identityKeyPublic,
    });
  }
}
