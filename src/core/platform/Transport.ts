export interface SocketAddress {
  host: string;
  port: number;
}

export interface Socket {
  readonly remoteHost: string;
  onData(listener: (bytes: Uint8Array) => void): void;
  /** A connection that is reset or cut may never call `listener`. */
  onClose(listener: () => void): void;
  /** Does nothing on a closed socket. */
  write(bytes: Uint8Array): void;
  /** Delivers `finalBytes`, when given, before it closes. */
  close(finalBytes?: Uint8Array): void;
}

export interface Listener {
  readonly port: number;
  /** Stops accepting. Accepted sockets stay open. */
  close(): void;
}

export interface ListenerHandlers {
  onConnection: (socket: Socket) => void;
  onFailure: (error: unknown) => void;
}

export interface Transport {
  connect(address: SocketAddress, signal: AbortSignal): Promise<Socket>;
  /** Port 0 selects a free port. */
  listen(port: number, handlers: ListenerHandlers): Promise<Listener>;
}
