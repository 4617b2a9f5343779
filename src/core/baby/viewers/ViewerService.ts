import { proxy } from 'valtio/vanilla';
import type { DeviceServices } from '../../device/DeviceServices';
import type { PairedParent } from '../../models/records';
import type { BabyMessage, ByeReason } from '../../protocol/messages/sessionMessages';
import type { AuthenticatedSession } from '../../protocol/session/respondToSession';
import { DisposableGroup } from '../../runtime/DisposableGroup';
import type { ViewerMedia } from './ViewerMedia';
import { ViewerSession, type Viewer, type ViewerSessionDependencies } from './ViewerSession';
import { ViewerSlots } from './ViewerSlots';

type Dependencies = ViewerSessionDependencies & Pick<DeviceServices, 'storage'>;

/** Admits viewers and owns their sessions. `state.viewers` lists everyone who has an open peer connection. */
export class ViewerService {
  readonly state = proxy<{ viewers: Viewer[] }>({ viewers: [] });
  private readonly sessionsByParentId = new Map<string, ViewerSession>();
  private readonly premiumParentIds = new Set<string>();
  private readonly slots = new ViewerSlots((parentId) => this.premiumParentIds.has(parentId));
  private readonly disposables = new DisposableGroup();

  constructor(private readonly dependencies: Dependencies) {
    const { camera, microphone } = dependencies.sources;
    this.disposables.addEffect([camera, microphone], () => {
      for (const { media } of this.sessionsByParentId.values()) media.updateSenders();
    });
  }

  /** Returns null when the parent was refused. */
  admitViewer(authenticated: AuthenticatedSession): ViewerSession | null {
    const { parent, hello, channel } = authenticated;
    this.updateParent(parent, hello.name, hello.premium);
    // The parent may have been unpaired during its handshake.
    const refusal = this.dependencies.storage.parents.isPaired(parent.id)
      ? this.slots.acquire(parent.id)
      : 'unpaired';
    if (refusal) {
      channel.close({ type: 'bye', reason: refusal });
      return null;
    }
    this.closeSession(parent.id, 'replaced');
    const session: ViewerSession = new ViewerSession(this.dependencies, authenticated, {
      onPremiumChange: (isPremium) => this.updateParent(parent, hello.name, isPremium),
      onEnd: (reason) => this.handleSessionEnd(session, reason),
    });
    this.slots.occupy(parent.id);
    this.sessionsByParentId.set(parent.id, session);
    this.state.viewers.push(session.viewer);
    return session;
  }

  /** Deletes the parent's record and secret and ends its stream. Resolves with false when storage failed. */
  async unpairParent(parentId: string): Promise<boolean> {
    if (!(await this.dependencies.storage.parents.deleteSecret(parentId))) return false;
    this.closeSession(parentId, 'unpaired');
    this.slots.release(parentId);
    return this.dependencies.storage.parents.deleteRecord(parentId);
  }

  broadcast(message: BabyMessage): void {
    for (const session of this.sessionsByParentId.values()) session.send(message);
  }

  listConnectedMedia(): ViewerMedia[] {
    return [...this.sessionsByParentId.values()]
      .map(({ media }) => media)
      .filter((media) => media.isConnected);
  }

  dispose(): void {
    this.disposables.dispose();
    for (const parentId of this.sessionsByParentId.keys()) this.closeSession(parentId, 'stopped');
  }

  private updateParent(parent: PairedParent, name: string, parentPremium: boolean): void {
    if (parentPremium) this.premiumParentIds.add(parent.id);
    else this.premiumParentIds.delete(parent.id);
    if (parent.name === name && parent.parentPremium === parentPremium) return;
    this.dependencies.storage.parents.update(parent.id, { name, parentPremium });
  }

  private handleSessionEnd(session: ViewerSession, reason: ByeReason | null): void {
    const { parentId } = session.viewer;
    if (this.sessionsByParentId.get(parentId) !== session) return;
    this.closeSession(parentId, null);
    if (reason === null) this.slots.reserve(parentId);
    else this.slots.release(parentId);
    if (reason === 'unpaired') void this.unpairParent(parentId);
  }

  private closeSession(parentId: string, reason: ByeReason | null): void {
    this.sessionsByParentId.get(parentId)?.close(reason);
    this.sessionsByParentId.delete(parentId);
    this.state.viewers = this.state.viewers.filter((viewer) => viewer.parentId !== parentId);
  }
}
