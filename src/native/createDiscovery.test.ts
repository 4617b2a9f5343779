import { nativeZeroconf } from '../../test/support/native/nativeZeroconf';
import { DeviceEventEmitter } from 'react-native';
import Zeroconf from 'react-native-zeroconf';
import { createDiscovery } from './createDiscovery';

const ADVERTISEMENT = { instanceName: 'nursery-1', port: 4000, txt: { id: '1' } };
const NATIVE_SERVICE = { name: 'nursery-1', port: 4000, addresses: ['fe80::1'], txt: { id: '1' } };

jest.useFakeTimers();

afterEach(() => {
  jest.clearAllMocks();
  DeviceEventEmitter.removeAllListeners();
});

function createFixture() {
  const logger = { logError: jest.fn() };
  const handlers = { onResolved: jest.fn(), onRemoved: jest.fn() };
  return { discovery: createDiscovery(new Zeroconf(), logger), logger, handlers, onPublished: jest.fn() };
}

function getUnpublishedNames() {
  return nativeZeroconf.unregisterService.mock.calls.map(([name]) => name);
}

test('publishes a _nursery._tcp service with its TXT record', () => {
  const { discovery, onPublished } = createFixture();

  discovery.publish(ADVERTISEMENT, onPublished);

  const nativeArguments = nativeZeroconf.registerService.mock.lastCall?.slice(0, 6);
  expect(nativeArguments).toEqual(['nursery', 'tcp', 'local.', 'nursery-1', 4000, [['id', '1']]]);
});

test('reports a completed publication', async () => {
  const { discovery, onPublished } = createFixture();

  discovery.publish(ADVERTISEMENT, onPublished);
  await jest.runAllTimersAsync();

  expect(onPublished).toHaveBeenCalledTimes(1);
});

test('logs a failed publication instead of reporting it as published', async () => {
  const { discovery, logger, onPublished } = createFixture();
  nativeZeroconf.registerService.mockRejectedValueOnce(new Error('Registering failed'));

  discovery.publish(ADVERTISEMENT, onPublished);
  await jest.runAllTimersAsync();

  expect(logger.logError).toHaveBeenCalledWith('publishService', new Error('Registering failed'));
  expect(onPublished).not.toHaveBeenCalled();
});

test('unpublishes by the name that the system assigned', async () => {
  const { discovery, onPublished } = createFixture();
  nativeZeroconf.registerService.mockResolvedValueOnce({ name: 'nursery-1 (2)' });
  const unpublish = discovery.publish(ADVERTISEMENT, onPublished);
  await jest.runAllTimersAsync();

  unpublish();
  await jest.runAllTimersAsync();

  expect(getUnpublishedNames()).toEqual(['nursery-1 (2)']);
});

test('removes a publication that completes after it was cancelled', async () => {
  const { discovery, onPublished } = createFixture();
  const unpublish = discovery.publish(ADVERTISEMENT, onPublished);

  unpublish();
  await jest.runAllTimersAsync();

  expect(getUnpublishedNames()).toEqual(['nursery-1']);
  expect(onPublished).not.toHaveBeenCalled();
});

test('reports a resolved service, also with only an IPv6 address', () => {
  const { discovery, handlers } = createFixture();
  discovery.browse(handlers);

  DeviceEventEmitter.emit('RNZeroconfResolved', NATIVE_SERVICE);

  expect(handlers.onResolved).toHaveBeenCalledWith({ ...ADVERTISEMENT, addresses: ['fe80::1'] });
});

test('reports a removed service', () => {
  const { discovery, handlers } = createFixture();
  discovery.browse(handlers);

  DeviceEventEmitter.emit('RNZeroconfRemove', { name: 'nursery-1' });

  expect(handlers.onRemoved).toHaveBeenCalledWith('nursery-1');
});

test('ends the scan and its reports when the browse stops', () => {
  const { discovery, handlers } = createFixture();
  const stopBrowse = discovery.browse(handlers);

  stopBrowse();
  DeviceEventEmitter.emit('RNZeroconfResolved', NATIVE_SERVICE);

  expect(nativeZeroconf.stop).toHaveBeenCalledTimes(1);
  expect(handlers.onResolved).not.toHaveBeenCalled();
});
