import { proxy } from 'valtio/vanilla';
import type { AudioOutput } from '../../platform/AudioSession';
import type { Platform } from '../../platform/Platform';
import { logRejection } from '../../runtime/logRejection';

const POLL_INTERVAL_MS = 1_000;

/** This device's volume and output route. Android has no public event for the volume, so both are polled. */
export class AudioOutputService {
  readonly state = proxy<{ output: AudioOutput | null }>({ output: null });
  private readonly interval = setInterval(() => this.requestRefresh(), POLL_INTERVAL_MS);

  constructor(private readonly platform: Pick<Platform, 'audioSession' | 'logger'>) {
    this.requestRefresh();
  }

  dispose(): void {
    clearInterval(this.interval);
  }

  private requestRefresh(): void {
    logRejection(this.platform.logger, 'getOutput', this.refreshOutput());
  }

  private async refreshOutput(): Promise<void> {
    const output = await this.platform.audioSession.getOutput();
    if (JSON.stringify(output) !== JSON.stringify(this.state.output)) this.state.output = { ...output };
  }
}
