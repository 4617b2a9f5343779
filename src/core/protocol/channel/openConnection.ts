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
  const connection = new FramedConnection(await connectWithTimeout(target));
  if (target.signal.aborted) connection.close();
  target.signal.addEventListener('abort', () => connection.close());
  return connection;
}

async function connectWithTimeout({ transport, address, signal }: ConnectionTarget): Promise<Socket> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), CONNECT_TIMEOUT_MS);
  signal.addEventListener('abort', () => controller.abort());
  try {
    return await transport.connect(address, controller.signal);
  } catch (cause) {
    throw new ConnectionError(`cannot connect to ${address.host}:${address.port}`, { cause });
  } finally {
    clearTimeout(timeout);
  }
}
