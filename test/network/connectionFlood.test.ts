import { setTimeout as sleep } from 'node:timers/promises';
import type { BabyDevice } from './support/BabyDevice';
import { setUpNetwork } from './support/setUpNetwork';

const CONNECTION_COUNT = 200;
/** Enough to exceed the total limit on unauthenticated connections, not only the limit for one address. */
const SOURCE_ADDRESS_COUNT = 8;
/** Longer than every timeout of a session. */
const FLOOD_DURATION_MS = 12_000;

const network = setUpNetwork();

async function startFlood(baby: BabyDevice, mode: string) {
  const host = network.addHost();
  const flood = host.startScript(
    'test/network/support/runConnectionFlood.ts',
    `${baby.host.address}:${await baby.waitForPort()}`,
    String(CONNECTION_COUNT),
    mode,
    ...Array.from({ length: SOURCE_ADDRESS_COUNT }, () => host.addAddress()),
  );
  await flood.waitForLine('All connections were opened');
}

describe.each(['idle', 'garbage'])(`with ${CONNECTION_COUNT} %s connections`, (mode) => {
  test('a viewer stays live', async () => {
    const { baby, parent } = await network.startLiveDevices();

    await startFlood(baby, mode);
    await sleep(FLOOD_DURATION_MS);

    expect(parent.listTransitions()).toEqual([]);
  });

  test('another parent can connect', async () => {
    const { baby } = await network.startLiveDevices();
    const secondParent = network.startParent({ name: 'Kitchen tablet', plan: 'premium' });
    await secondParent.pairWithPin(await baby.requestNewPin());

    await startFlood(baby, mode);
    await secondParent.watchCamera();
    await baby.waitForViewers('Bedroom phone (watching), Kitchen tablet (watching)');

    expect(secondParent.getState()).toMatchObject({ status: 'live' });
  });
});
