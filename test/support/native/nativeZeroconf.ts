import { NativeModules } from 'react-native';

/** The native side of react-native-zeroconf. The library's JavaScript is real. */
export const nativeZeroconf = {
  scan: jest.fn(),
  stop: jest.fn(),
  registerService: jest.fn(() => Promise.resolve({ name: 'nursery-1' })),
  unregisterService: jest.fn<undefined, [name: string]>(),
  checkLocalNetworkAccess: jest.fn(() => Promise.resolve('granted')),
};

NativeModules.RNZeroconf = nativeZeroconf;
