import { proxy } from 'valtio/vanilla';
import { nameSchema } from '../models/name';
import type { DeviceProfile } from '../models/records';
import type { Role } from '../models/role';
import type { KeyPair } from '../protocol/crypto/keyPair';
import type { LocalIdentity } from '../protocol/pairing/pairingHandshake';
import type { Storage } from '../storage/openStorage';
import { SINGLETON_ID } from '../storage/tables';

/** This device's profile. A setter returns false, and changes nothing, when the write fails. */
export class ProfileService {
  readonly state: DeviceProfile;

  constructor(
    private readonly repository: Storage['profiles'],
    profile: DeviceProfile,
    private readonly keyPair: KeyPair,
  ) {
    this.state = proxy(profile);
  }

  getIdentity(): LocalIdentity {
    return { deviceId: this.state.deviceId, name: this.state.name, keyPair: this.keyPair };
  }

  /** `defaultName` is the role's translated default. It never replaces a name that the user chose. */
  setRole(role: Role, defaultName: string): boolean {
    const name = this.state.hasCustomName ? this.state.name : nameSchema.parse(defaultName);
    return this.updateProfile({ role, name });
  }

  /** Throws for a name that `parseName` refuses. */
  setName(name: string): boolean {
    return this.updateProfile({ name: nameSchema.parse(name), hasCustomName: true });
  }

  setLanguage(language: string | null): boolean {
    return this.updateProfile({ language });
  }

  setPremium(premium: boolean): boolean {
    return this.updateProfile({ premium, premiumCheckedAt: Date.now() });
  }

  private updateProfile(changes: Partial<DeviceProfile>): boolean {
    if (!this.repository.save({ ...this.state, ...changes, id: SINGLETON_ID })) return false;
    Object.assign(this.state, changes);
    return true;
  }
}
