import type { FakeNetwork } from '../../../dev/fakes/FakeNetwork';
import { pairDevices } from '../../support/scenarios';
import type { Testbed } from '../../support/Testbed';
import type { TestDevice } from '../../support/TestDevice';

export interface Pairing {
  babyDevice: TestDevice;
  parentDevice: TestDevice;
  cameraId: string;
  network: FakeNetwork;
}

export const PAIRING_COUNT = 4;

/** One parent has three cameras, which exceeds the free plan, and a second parent competes for the first camera. */
export async function createPairings(testbed: Testbed, operatingSystem: 'ios' | 'android') {
  const firstParent = await testbed.startParent({ name: 'Parent 1', operatingSystem });
  const secondParent = await testbed.startParent({ name: 'Parent 2', operatingSystem });
  const sharedBaby = await testbed.startBaby({ name: 'Room 1' });
  const pairings: Pairing[] = [];
  for (const [babyDevice, parentDevice] of [
    [sharedBaby, firstParent],
    [await testbed.startBaby({ name: 'Room 2', operatingSystem: 'ios' }), firstParent],
    [await testbed.startBaby({ name: 'Room 3' }), firstParent],
    [sharedBaby, secondParent],
  ] as const) {
    const cameraId = await pairDevices(babyDevice, parentDevice);
    parentDevice.parent.monitoring.startMonitoring(cameraId);
    pairings.push({ babyDevice, parentDevice, cameraId, network: testbed.network });
  }
  return pairings;
}
