import { subscribeKey } from 'valtio/vanilla/utils';
import { advanceTime, createLiveDevices } from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';
import { LINK_FAULTS } from '../faults/linkFaults';

const RECONNECT_COUNT = 500;
const CYCLE_MS = (12 * 3_600_000) / RECONNECT_COUNT;
const OUTAGE_MS = 50_000;
const TEST_TIMEOUT_MS = 300_000;

const testbed = setUpTestbed();

test(
  'a 12-hour night with 500 reconnects ends with the resources that it began with',
  async () => {
    // On iOS the parent also keeps its previous peer connection through each outage.
    const { babyDevice, parentDevice, monitor } = await createLiveDevices(testbed, {
      parent: { operatingSystem: 'ios' },
    });
    const target = { babyDevice, parentDevice, network: testbed.network };
    const countResources = () => ({
      baby: babyDevice.platform.countResources(),
      parent: parentDevice.platform.countResources(),
      timers: jest.getTimerCount(),
      eventListeners: [
        babyDevice.app.events,
        parentDevice.app.events,
        parentDevice.parent.discovery.events,
      ].map(({ events }) => Object.values(events).flat().length),
    });
    const initialResources = countResources();
    let reconnectCount = 0;
    subscribeKey(monitor.state.link, 'status', (status) => {
      if (status === 'live') reconnectCount += 1;
    });

    for (let cycleCount = 0; cycleCount < RECONNECT_COUNT; cycleCount += LINK_FAULTS.length) {
      for (const fault of LINK_FAULTS) {
        fault.begin(target);
        await advanceTime(OUTAGE_MS);
        fault.end(target);
        await advanceTime(CYCLE_MS - OUTAGE_MS);
      }
    }

    expect(reconnectCount).toBe(RECONNECT_COUNT);
    expect(countResources()).toEqual(initialResources);
    expect([...babyDevice.platform.logger.errors, ...parentDevice.platform.logger.errors]).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
