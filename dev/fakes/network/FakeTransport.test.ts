import type { Socket } from '../../../src/core/platform/Transport';
import { createFakePlatform } from '../createFakePlatform';
import { FakeNetwork } from '../FakeNetwork';

beforeEach(() => jest.useFakeTimers());

async function openConnection() {
  const network = new FakeNetwork();
  const [server, client] = [createFakePlatform(network), createFakePlatform(network)];
  const serverEvents: (number | 'close')[] = [];
  const onConnection = (socket: Socket) => {
    socket.onData((bytes) => serverEvents.push(...bytes));
    socket.onClose(() => serverEvents.push('close'));
  };
  const { port } = await server.transport.listen(0, { onConnection, onFailure: jest.fn() });
  const connect = () =>
    client.transport.connect({ host: server.host.address ?? '', port }, new AbortController().signal);
  return { server, client, serverEvents, connect, socket: await connect() };
}

test('delivers nothing while TCP is blocked', async () => {
  const { server, socket, serverEvents } = await openConnection();

  server.host.setBlocked('tcp', true);
  socket.close(Uint8Array.of(1));
  await jest.advanceTimersByTimeAsync(0);

  expect(serverEvents).toEqual([]);
});

test('delivers blocked bytes in order after the block ends', async () => {
  const { server, socket, serverEvents } = await openConnection();
  server.host.setBlocked('tcp', true);
  socket.write(Uint8Array.of(1));
  await jest.advanceTimersByTimeAsync(0);

  server.host.setBlocked('tcp', false);
  socket.close(Uint8Array.of(2));
  await jest.advanceTimersByTimeAsync(0);

  expect(serverEvents).toEqual([1, 2, 'close']);
});

test('cuts a connection without an event when Wi-Fi goes off', async () => {
  const { client, socket, serverEvents } = await openConnection();

  client.host.setWifiEnabled(false);
  client.host.setWifiEnabled(true);
  socket.close(Uint8Array.of(1));
  await jest.advanceTimersByTimeAsync(0);

  expect(serverEvents).toEqual([]);
});

test('closes the sockets of a killed process without its final bytes', async () => {
  const { client, socket, serverEvents } = await openConnection();

  client.kill();
  socket.close(Uint8Array.of(1));
  await jest.advanceTimersByTimeAsync(0);

  expect(serverEvents).toEqual(['close']);
});

test('refuses a connect to a killed process', async () => {
  const { server, connect } = await openConnection();

  server.kill();

  await expect(connect()).rejects.toThrow('was refused');
});
