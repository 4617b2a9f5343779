import type { FakeNetwork } from '../../../dev/fakes/FakeNetwork';
import type { TestDevice } from '../../support/TestDevice';

interface FaultTarget {
  babyDevice: TestDevice;
  parentDevice: TestDevice;
  network: FakeNetwork;
}

interface LinkFault {
  name: string;
  begin: (target: FaultTarget) => void;
  end: (target: FaultTarget) => void;
}

/** Faults during which no audio reaches the parent. */
export const LINK_FAULTS: LinkFault[] = [
  {
    name: 'the Baby Device loses Wi-Fi',
    begin: ({ babyDevice }) => babyDevice.platform.host.setWifiEnabled(false),
    end: ({ babyDevice }) => babyDevice.platform.host.setWifiEnabled(true),
  },
  {
    name: 'the Parent Device loses Wi-Fi',
    begin: ({ parentDevice }) => parentDevice.platform.host.setWifiEnabled(false),
    end: ({ parentDevice }) => parentDevice.platform.host.setWifiEnabled(true),
  },
  {
    name: 'only UDP is blocked',
    begin: ({ babyDevice }) => babyDevice.platform.host.setBlocked('udp', true),
    end: ({ babyDevice }) => babyDevice.platform.host.setBlocked('udp', false),
  },
  {
    name: 'the Baby Device joins another network',
    begin: ({ babyDevice, network }) => network.moveToOtherNetwork(babyDevice.platform.host),
    end: ({ babyDevice, network }) => network.assignNewAddress(babyDevice.platform.host),
  },
];
