import type { AppStartup } from '../../src/core/app/AppStartup';
import type { AppServices } from '../../src/core/app/createAppServices';
import type { BabyServices } from '../../src/core/baby/createBabyServices';
import type { ParentServices } from '../../src/core/parent/createParentServices';
import type { BrowserPlatform } from './BrowserPlatform';
import { getFrameAgeMs } from './media/captureTimestamp';

/** What the surrounding page, tests and benchmarks control a device with. */
export class DeviceHandle {
  /** Requires `hasCaptureTimestamp` on the sending device. */
  readonly getFrameAgeMs = getFrameAgeMs;

  constructor(
    readonly platform: BrowserPlatform,
    readonly startup: AppStartup,
  ) {}

  get services(): AppServices {
    const { phase } = this.startup.state;
    if (phase.name !== 'ready') throw new Error(`the startup phase is ${phase.name}, expected ready`);
    return phase.services;
  }

  get baby(): BabyServices {
    const { phase } = this.services.roles.state;
    if (phase.name !== 'baby') throw new Error(`the role phase is ${phase.name}, expected baby`);
    return phase.services;
  }

  get parent(): ParentServices {
    const { phase } = this.services.roles.state;
    if (phase.name !== 'parent') throw new Error(`the role phase is ${phase.name}, expected parent`);
    return phase.services;
  }
}

declare global {
  interface Window {
    /** Exists in a device's frame once it has loaded. */
    device: DeviceHandle;
  }
}
