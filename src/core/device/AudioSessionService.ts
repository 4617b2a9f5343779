import { proxy } from 'valtio/vanilla';
import type { Role } from '../models/role';
import type { Platform } from '../platform/Platform';
import { addTimeout } from '../runtime/addTimeout';
import { DisposableGroup } from '../runtime/DisposableGroup';
import { logRejection } from '../runtime/logRejection';
import { SerialQueue } from '../runtime/SerialQueue';

const REACTIVATION_INTERVAL_MS = 2_000;
const CALL_TIMEOUT_MS = 5_000;

/** Keeps the system's audio session active for a role, and reclaims it after a call or another app took it. */
export class AudioSessionService {
  readonly state = proxy({ isInterrupted: false });
  private readonly disposables = new DisposableGroup();
  private readonly queue = new SerialQueue();
  private role: Role | null = null;

  constructor(private readonly platform: Pick<Platform, 'audioSession' | 'logger'>) {
    this.disposables.add(
      platform.audioSession.onInterruptionChange((isInterrupted) => {
        if (this.role === null) return;
        if (isInterrupted) this.state.isInterrupted = true;
        else this.requestUpdate();
      }),
    );
    // The end of an interruption may never be reported.
    this.disposables.addInterval(() => {
      if (this.state.isInterrupted) this.requestUpdate();
    }, REACTIVATION_INTERVAL_MS);
  }

  /** Null releases the session. */
  setRole(role: Role | null): void {
    if (role === this.role) return;
    this.role = role;
    this.requestUpdate();
  }

  /** Applies the role again, which reclaims a session that the system took with no event. */
  requestUpdate(): void {
    const result = this.queue.enqueue(() => this.updateSession());
    logRejection(this.platform.logger, 'updateAudioSession', result);
  }

  dispose(): void {
    this.disposables.dispose();
    this.setRole(null);
  }

  private async updateSession(): Promise<void> {
    const { audioSession } = this.platform;
    if (this.role === null) {
      this.state.isInterrupted = false;
      await addTimeout(audioSession.deactivate(), CALL_TIMEOUT_MS);
      return;
    }
    let isActive = false;
    try {
      isActive = await addTimeout(audioSession.activate(this.role), CALL_TIMEOUT_MS);
    } finally {
      this.state.isInterrupted = !isActive;
    }
  }
}
