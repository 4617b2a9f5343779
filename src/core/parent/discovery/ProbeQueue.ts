import pLimit from 'p-limit';

const MAX_CONCURRENT_PROBES = 8;
/** A probe of an undiscovered camera usually waits for the connect timeout, so these never take every slot. */
const MAX_CONCURRENT_UNDISCOVERED_PROBES = 6;

/** Limits the number of concurrent probes, and runs at most one for each device. */
export class ProbeQueue {
  private readonly limitConcurrency = pLimit(MAX_CONCURRENT_PROBES);
  private readonly limitUndiscoveredConcurrency = pLimit(MAX_CONCURRENT_UNDISCOVERED_PROBES);
  private readonly pendingProbesByDeviceId = new Map<string, Promise<void>>();

  constructor(private readonly probeDevice: (deviceId: string) => Promise<void>) {}

  /** Returns the pending probe of `deviceId` when there is one. */
  enqueue(deviceId: string, isDiscovered: boolean): Promise<void> {
    const pendingProbe = this.pendingProbesByDeviceId.get(deviceId);
    if (pendingProbe) return pendingProbe;

    const runProbe = (): Promise<void> => this.limitConcurrency(() => this.probeDevice(deviceId));
    const result = isDiscovered ? runProbe() : this.limitUndiscoveredConcurrency(runProbe);
    const probe = result.finally(() => this.pendingProbesByDeviceId.delete(deviceId));
    this.pendingProbesByDeviceId.set(deviceId, probe);
    return probe;
  }
}
