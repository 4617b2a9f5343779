import { NativeModules } from 'react-native';

/** The native side of react-native-tcp-socket. The library's JavaScript is real. */
export const nativeTcpSocket = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  connect: jest.fn<undefined, [id: number, host: string, port: number, options: object]>(),
  listen: jest.fn<undefined, [id: number, options: object]>(),
  setNoDelay: jest.fn(),
  write: jest.fn(),
  end: jest.fn(),
  destroy: jest.fn(),
  close: jest.fn(),
};

NativeModules.TcpSockets = nativeTcpSocket;
