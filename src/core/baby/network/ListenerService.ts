import { proxy, subscribe } from 'valtio/vanilla';
import type { DeviceServices } from '../../device/DeviceServices';
import { isOnLocalSubnet } from '../../models/subnet';
import type { Listener, Socket } from '../../platform/Transport';
import { DisposableGroup } from '../../runtime/DisposableGroup';
import { SerialQueue } from '../../runtime/SerialQueue';
import { Timer } from '../../runtime/Timer';

const RETRY_DELAY_MS = 500;
/** A closed listener frees its port asynchronously, so the first failure does not mean that the port is taken. */
const MAX_SAVED_PORT_ATTEMPTS = 3;
const ANY_PORT = 0;

type Dependencies = Pick<DeviceServices, 'platform' | 'storage' | 'lifecycle' | 'network'>;

/** Keeps a TCP listener open, on the previous port when it can, so that a parent's saved address stays valid. */
export class ListenerService {
  readonly state = proxy<{ port: number | null }>({ port: null });
  private readonly queue = new SerialQueue();
  private readonly retryTimer = new Timer();
  private readonly disposables = new DisposableGroup();
  private listener: Listener | null = null;
  private failureCount = 0;
  private isDisposed = false;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly onConnection: (socket: Socket) => void,
  ) {
    this.disposables.add(
      // iOS reclaims the listener of a suspended app with no event.
      dependencies.lifecycle.onForeground(() => this.requestRestart()),
      // On Android a socket belongs to the network that the process was bound to, and stops working with it.
      subscribe(dependencies.network.state, () => this.requestRestart()),
    );
    this.requestRestart();
  }

  dispose(): void {
    this.isDisposed = true;
    this.disposables.dispose();
    this.requestRestart();
  }

  private requestRestart(): void {
    void this.queue.enqueue(() => this.restartListener());
  }

  private async restartListener(): Promise<void> {
    const { platform, storage } = this.dependencies;
    this.retryTimer.cancel();
    this.listener?.close();
    this.listener = null;
    this.state.port = null;
    if (this.isDisposed) return;

    const savedPort = storage.preferences.get('listenerPort');
    try {
      this.listener = await platform.transport.listen(
        this.failureCount < MAX_SAVED_PORT_ATTEMPTS ? savedPort : ANY_PORT,
        {
          onConnection: (socket) => this.handleConnection(socket),
          onFailure: (error) => this.handleFailure(error),
        },
      );
    } catch (error) {
      this.handleFailure(error);
      return;
    }
    this.failureCount = 0;
    this.state.port = this.listener.port;
    if (this.listener.port !== savedPort) storage.preferences.set('listenerPort', this.listener.port);
  }

  private handleConnection(socket: Socket): void {
    // The listener binds every interface, so it is also reachable through a cellular or VPN address.
    const isLocal = isOnLocalSubnet(socket.remoteHost, this.dependencies.network.state.addresses);
    if (isLocal && !this.isDisposed) this.onConnection(socket);
    else socket.close();
  }

  private handleFailure(error: unknown): void {
    if (this.failureCount === MAX_SAVED_PORT_ATTEMPTS)
      this.dependencies.platform.logger.logError('listen', error);
    this.failureCount += 1;
    this.retryTimer.start(RETRY_DELAY_MS, () => this.requestRestart());
  }
}
