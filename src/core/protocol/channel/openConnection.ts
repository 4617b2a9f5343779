import type { Socket, SocketAddress, Transport } from '../../platform/Transport';
import { ConnectionError } from '../errors';
import { CONNECT_TIMEOUT_MS } from '../timeouts';
import { FramedConnection } from './FramedConnection';

export interface ConnectionTarget {
  transport: Transport;
  address: SocketAddress;
  /** Cancels a pending connect, and closes the connection after that. */
  signal: AbortSignal;
}

export async function openConnection(target: ConnectionTarget): Promise<FramedConnection> {
  const { signal } = target;
  const socket = await connectWithTimeout(target);
  const closeConnection = (): void => connection.close();
  const connection = new FramedConnection(socket, () => signal.removeEventListener('abort', closeConnection));
  signal.addEventListener('abort', closeConnection);
  if (signal.aborted) closeConnection();
  return connection;
}

async function connectWithTimeout({ transport, address, signal }: ConnectionTarget): Promise<Socket> {
  if (signal.aborted) throw new ConnectionError(`connect to ${address.host}:${address.port} was aborted`);
  const controller = new AbortController();
  const abortConnect = (): void => controller.abort();
  const timeout = setTimeout(abortConnect, CONNECT_TIMEOUT_MS);
  signal.addEventListener('abort', abortConnect);
  try {
    return await transport.connect(address, controller.signal);
  } catch (cause) {
    throw new ConnectionError(`cannot connect to ${address.host}:${address.port}`, { cause });
  } finally {
    clearTimeout(timeout);
    signal.removeEventListener('abort', abortConnect);
  }
}
