import '../../test/support/native/allNativeModules';
import { DeviceEventEmitter } from 'react-native';
import { nativeTcpSocket } from '../../test/support/native/nativeTcpSocket';
import { createNativePlatform } from './createNativePlatform';

const ADDRESS = { host: '192.168.1.20', port: 4000 };

jest.useFakeTimers();

afterEach(() => jest.clearAllMocks());

async function connectSocket() {
  const result = createNativePlatform().transport.connect(ADDRESS, new AbortController().signal);
  const id = nativeTcpSocket.connect.mock.lastCall?.[0];
  DeviceEventEmitter.emit('connect', { id, connection: { remoteAddress: ADDRESS.host } });
  return { socket: await result, id };
}

async function startListenerWithConnection() {
  const result = createNativePlatform().transport.listen(0, {
    onConnection: jest.fn(),
    onFailure: jest.fn(),
  });
  const id = nativeTcpSocket.listen.mock.lastCall?.[0];
  DeviceEventEmitter.emit('listening', { id, connection: { localAddress: '0.0.0.0', localPort: 4000 } });
  DeviceEventEmitter.emit('connection', {
    id,
    info: { id: -1, connection: { remoteAddress: ADDRESS.host } },
  });
  return { listener: await result, id };
}

describe('the transport on react-native-tcp-socket', () => {
  test('connects with a timeout', async () => {
    await connectSocket();

    expect(nativeTcpSocket.connect.mock.lastCall?.[3]).toEqual({
      ...ADDRESS,
      connectTimeout: expect.any(Number),
    });
  });

  test('delivers received data as bytes', async () => {
    const { socket, id } = await connectSocket();
    const receivedBytes: number[] = [];
    socket.onData((bytes) => receivedBytes.push(...bytes));

    DeviceEventEmitter.emit('data', { id, data: btoa('\x00\xff') });

    expect(receivedBytes).toEqual([0, 255]);
  });

  test('closes only after the final bytes are written', async () => {
    const { socket, id } = await connectSocket();

    socket.close(Uint8Array.of(1));
    expect(nativeTcpSocket.end).not.toHaveBeenCalled();

    DeviceEventEmitter.emit('written', { id, msgId: 0 });
    expect(nativeTcpSocket.end).toHaveBeenCalledWith(id);
  });

  test('reports the port that the system selected', async () => {
    const { listener } = await startListenerWithConnection();

    expect(listener.port).toBe(4000);
  });
});

// For an id that it has already removed, TcpSocketModule.java throws an exception that terminates the app.
describe('the transport never uses a removed native socket', () => {
  test('writes nothing after the peer has ended the connection', async () => {
    const { socket, id } = await connectSocket();
    DeviceEventEmitter.emit('end', { id });

    socket.write(Uint8Array.of(1));
    socket.close(Uint8Array.of(2));

    expect(nativeTcpSocket.write).not.toHaveBeenCalled();
  });

  test('closes a listener once when it is closed twice', async () => {
    const { listener } = await startListenerWithConnection();

    listener.close();
    listener.close();

    expect(nativeTcpSocket.close).toHaveBeenCalledTimes(1);
  });

  test('closes a failed listener once', async () => {
    const { listener, id } = await startListenerWithConnection();
    DeviceEventEmitter.emit('error', { id, error: 'Accept failed' });

    listener.close();

    expect(nativeTcpSocket.close).toHaveBeenCalledTimes(1);
  });
});
