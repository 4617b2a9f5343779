import { nativeLocalNetwork } from '../../test/support/native/localModules';
import { createLocalNetwork } from './createLocalNetwork';

const ADDRESS = { address: '192.168.1.20', prefixLength: 24 };

function setInterfaceNames(names: readonly string[]) {
  nativeLocalNetwork.listInterfaces.mockResolvedValueOnce(names.map((name) => ({ name, ...ADDRESS })));
}

test.each(['en0', 'bridge100', 'wlan0', 'wlan2', 'eth0', 'ap0', 'swlan0', 'softap0', 'ap_br_wlan2'])(
  'lists the Wi-Fi, hotspot or Ethernet interface %s',
  async (name) => {
    setInterfaceNames([name]);

    await expect(createLocalNetwork().listAddresses()).resolves.toMatchObject([ADDRESS]);
  },
);

test.each([
  'lo',
  'lo0',
  'pdp_ip0',
  'rmnet_data0',
  'ccmni1',
  'seth_lte0',
  'v4-wlan0',
  'tun0',
  'utun3',
  'ipsec0',
])('omits the loopback, cellular or tunnel interface %s', async (name) => {
  setInterfaceNames([name]);

  await expect(createLocalNetwork().listAddresses()).resolves.toEqual([]);
});

test.each([
  ['169.254.7.1', 16],
  ['192.0.0.2', 32],
])('omits the self-assigned address %s/%d', async (address, prefixLength) => {
  nativeLocalNetwork.listInterfaces.mockResolvedValueOnce([{ name: 'en0', address, prefixLength }]);

  await expect(createLocalNetwork().listAddresses()).resolves.toEqual([]);
});

test('binds to Wi-Fi when it is the only local interface', async () => {
  setInterfaceNames(['rmnet_data0', 'wlan0']);

  await createLocalNetwork().listAddresses();

  expect(nativeLocalNetwork.setWifiBinding).toHaveBeenLastCalledWith(true);
});

test('removes the binding while the device also hosts a hotspot', async () => {
  setInterfaceNames(['wlan0', 'swlan0']);

  await createLocalNetwork().listAddresses();

  expect(nativeLocalNetwork.setWifiBinding).toHaveBeenLastCalledWith(false);
});

test('lists a different result after Wi-Fi reconnects with the same address', async () => {
  const localNetwork = createLocalNetwork();
  nativeLocalNetwork.setWifiBinding.mockResolvedValueOnce('100').mockResolvedValueOnce('101');
  setInterfaceNames(['wlan0']);
  const previousAddresses = await localNetwork.listAddresses();

  setInterfaceNames(['wlan0']);

  await expect(localNetwork.listAddresses()).resolves.not.toEqual(previousAddresses);
});

test('reports changes until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createLocalNetwork().onChange(listener);

  nativeLocalNetwork.sendEvent('onChange');
  unsubscribe();
  nativeLocalNetwork.sendEvent('onChange');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('holds the Wi-Fi lock', async () => {
  await createLocalNetwork().setWifiLock(true);

  expect(nativeLocalNetwork.setWifiLock).toHaveBeenCalledWith(true);
});
