import type { Listener, ListenerHandlers, Socket, SocketAddress, Transport } from '../platform/Transport';
import { Timer } from '../runtime/Timer';
import { CONNECT_TIMEOUT_MS } from './timeouts';

const FLUSH_TIMEOUT_MS = 2_000;

interface NetSocket {
  readonly remoteAddress?: string;
  on(event: 'data', listener: (data: Uint8Array | string) => void): unknown;
  on(event: 'error', listener: (error: Error) => void): unknown;
  on(event: 'end' | 'close', listener: () => void): unknown;
  setNoDelay(noDelay: boolean): unknown;
  write(data: Uint8Array): unknown;
  end(data: Uint8Array): unknown;
  destroy(): unknown;
}

interface NetServer {
  readonly listening: boolean;
  on(event: 'error', listener: (error: Error) => void): unknown;
  listen(options: { port: number; host: string; reuseAddress: boolean }, onListening: () => void): unknown;
  address(): { port: number | undefined } | string | null;
  close(): unknown;
}

/** The part of Node's `net` module that react-native-tcp-socket also implements. */
export interface NetModule {
  createConnection(options: SocketAddress & { connectTimeout: number }, onConnect: () => void): NetSocket;
  createServer(onConnection: (socket: NetSocket) => void): NetServer;
}

export function createTcpTransport(net: NetModule): Transport {
  return {
    connect: (address, signal) => connectSocket(net, address, signal),
    listen: (port, handlers) => startListener(net, port, handlers),
  };
}

function connectSocket(net: NetModule, { host, port }: SocketAddress, signal: AbortSignal): Promise<Socket> {
  return new Promise((resolve, reject) => {
    // Android cannot cancel a pending connect, so connectTimeout frees its thread.
    const netSocket = net.createConnection({ host, port, connectTimeout: CONNECT_TIMEOUT_MS }, () => {
      signal.removeEventListener('abort', abortConnect);
      if (!signal.aborted) resolve(wrapSocket(netSocket));
    });
    function abortConnect(): void {
      netSocket.destroy();
      reject(new Error(`connect to ${host}:${port} was aborted`));
    }
    signal.addEventListener('abort', abortConnect);
    netSocket.on('error', reject);
  });
}

function startListener(net: NetModule, port: number, handlers: ListenerHandlers): Promise<Listener> {
  return new Promise((resolve, reject) => {
    let isListening = false;
    const server = net.createServer((netSocket) => handlers.onConnection(wrapSocket(netSocket)));
    function closeServer(): void {
      // react-native-tcp-socket crashes on Android when a server is closed twice.
      if (isListening && server.listening) server.close();
      isListening = false;
    }
    server.on('error', (error) => (isListening ? handlers.onFailure(error) : reject(error)));
    server.listen({ port, host: '0.0.0.0', reuseAddress: true }, () => {
      isListening = true;
      const address = server.address();
      const boundPort = typeof address === 'object' ? address?.port : undefined;
      resolve({ port: boundPort ?? port, close: closeServer });
    });
  });
}

function wrapSocket(netSocket: NetSocket): Socket {
  const flushTimer = new Timer();
  // react-native-tcp-socket crashes on Android when a socket is used after either side has ended it.
  let isOpen = true;
  function onClose(listener: () => void): void {
    netSocket.on('end', listener);
    netSocket.on('error', listener);
    netSocket.on('close', listener);
  }
  netSocket.setNoDelay(true);
  netSocket.on('close', () => flushTimer.cancel());
  onClose(() => (isOpen = false));

  return {
    remoteHost: netSocket.remoteAddress ?? '',
    onData(listener) {
      netSocket.on('data', (data) => {
        // Data is a string only after setEncoding, which is never called.
        if (typeof data !== 'string') listener(data);
      });
    },
    onClose,
    write(bytes) {
      if (isOpen) netSocket.write(bytes);
    },
    close(finalBytes) {
      if (!isOpen) return;
      isOpen = false;
      if (!finalBytes) {
        netSocket.destroy();
        return;
      }
      // On Android only end(data) flushes. The timer frees a socket whose peer never closes its side.
      netSocket.end(finalBytes);
      flushTimer.start(FLUSH_TIMEOUT_MS, () => netSocket.destroy());
    },
  };
}
