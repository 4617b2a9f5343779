import type { SqlJsStatic } from 'sql.js';

import type { SystemSettings } from '../../src/core/platform/SystemSettings';
import { FakeProcess } from './FakeProcess';
import { FakeDiscovery } from './network/FakeDiscovery';
import { FakeLocalNetwork } from './network/FakeLocalNetwork';
import { FakeTransport } from './network/FakeTransport';
import type { NetworkHost } from './network/NetworkHost';
import { FakeAppLifecycle } from './system/FakeAppLifecycle';
import { FakeAudioSession } from './system/FakeAudioSession';
import { FakeDatabase } from './system/FakeDatabase';
import { FakeDisplay } from './system/FakeDisplay';
import { FakeForegroundService } from './system/FakeForegroundService';
import { FakeHaptics } from './system/FakeHaptics';
import { FakeNotifier } from './system/FakeNotifier';
import { FakePermissions, type PermissionStatuses } from './system/FakePermissions';
import { FakePower } from './system/FakePower';
import { FakePremiumStore } from './system/FakePremiumStore';
import { FakeSecretStore } from './system/FakeSecretStore';
import { FakeSystemSettings } from './system/FakeSystemSettings';

export interface FakeSystemOptions {
  /** Defaults to `android`. */
  operatingSystem?: SystemSettings['operatingSystem'];
  /** An omitted permission is granted. */
  permissions?: Partial<PermissionStatuses>;
  languageTags?: string[];
  isPremium?: boolean;
}

/** The fakes that tests and the browser share: everything except capture, WebRTC and the logger. */
export class FakeSystem {
  readonly process = new FakeProcess();
  readonly display = new FakeDisplay(this.process);
  readonly haptics = new FakeHaptics(this.process);
  readonly lifecycle = new FakeAppLifecycle(this.process);
  readonly audioSession: FakeAudioSession;
  readonly database: FakeDatabase;
  readonly discovery: FakeDiscovery;
  readonly foregroundService: FakeForegroundService;
  readonly localNetwork: FakeLocalNetwork;
  readonly notifier: FakeNotifier;
  readonly permissions: FakePermissions;
  readonly power: FakePower;
  readonly premiumStore: FakePremiumStore;
  readonly secretStore: FakeSecretStore;
  readonly systemSettings: FakeSystemSettings;
  readonly transport: FakeTransport;

  /** `previous` is the device's preceding launch, whose storage and settings carry over. */
  constructor(
    readonly host: NetworkHost,
    loadSqlJs: () => Promise<SqlJsStatic>,
    options: FakeSystemOptions,
    previous?: FakeSystem,
  ) {
    const { process } = this;
    const { operatingSystem, languageTags } = options;
    this.systemSettings = previous?.systemSettings ?? new FakeSystemSettings(operatingSystem, languageTags);
    this.premiumStore = previous?.premiumStore ?? new FakePremiumStore(options.isPremium);
    this.audioSession = new FakeAudioSession(
      process,
      operatingSystem === 'ios',
      previous?.audioSession.output,
    );
    this.database = new FakeDatabase(process, loadSqlJs, previous?.database.file);
    this.discovery = new FakeDiscovery(process, host);
    this.foregroundService = new FakeForegroundService(process, this);
    this.localNetwork = new FakeLocalNetwork(process, host);
    this.notifier = new FakeNotifier(process, previous?.notifier);
    this.permissions = new FakePermissions(process, previous?.permissions.statuses ?? options.permissions);
    this.power = new FakePower(process, previous?.power);
    this.secretStore = new FakeSecretStore(process, previous?.secretStore.entries);
    this.transport = new FakeTransport(process, host);
  }

  readonly createPremiumStore = (): FakePremiumStore => this.premiumStore;

  /** Ends the process without notice to the app. Its later calls have no effect. */
  kill(): void {
    this.process.kill();
  }
}
