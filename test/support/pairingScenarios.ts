import type { TestDevice } from './TestDevice';

export function getListenerAddress(babyDevice: TestDevice) {
  const { device } = babyDevice.baby.advertiser.state;
  if (!device) throw new Error('babyDevice has no listener on a local address');
  return { host: device.host, port: device.port };
}

/** Each `index` gives a different PIN. */
export function createIncorrectPin(correctPin: string, index = 0) {
  return String((Number(correctPin) + index + 1) % 1_000_000).padStart(6, '0');
}

export async function submitIncorrectPins(
  parentDevice: TestDevice,
  correctPin: string,
  attemptCount: number,
) {
  for (let index = 0; index < attemptCount; index += 1) {
    await parentDevice.parent.pairing.pairWithPin(createIncorrectPin(correctPin, index));
  }
}

/** Opens an offer on a device that is on Wi-Fi. */
export function openQrOffer(babyDevice: TestDevice) {
  const { pin, qrCode } = babyDevice.baby.pairing.openOffer();
  if (qrCode === null) throw new Error('offer has no qrCode');
  return { pin, qrCode };
}

export function listViewerNames(babyDevice: TestDevice) {
  return babyDevice.baby.viewers.state.viewers.map(({ parentName }) => parentName);
}

export function listPairingSecretRefs(device: TestDevice) {
  return [...device.platform.secretStore.entries.keys()].filter((key) => key.startsWith('pairing.'));
}
