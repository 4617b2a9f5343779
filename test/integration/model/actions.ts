import { QUIET_ROOM_LEVEL_DB } from '../../../dev/fakes/media/FakeCapture';
import type { TestDevice } from '../../support/TestDevice';
import type { Pairing } from './createPairings';

/** `isOn` begins a fault or turns a control on. Otherwise the action does the opposite. */
type Action = (pairing: Pairing, isOn: boolean) => unknown;

function moveDevice({ network }: Pairing, { platform: { host } }: TestDevice, isOtherNetwork: boolean) {
  if (isOtherNetwork) network.moveToOtherNetwork(host);
  else if (!network.isOnHomeNetwork(host)) network.assignNewAddress(host);
}

/** Faults that last until they are turned off. */
const PERSISTENT_FAULTS = {
  babyWifiOff: ({ babyDevice }, isOn) => babyDevice.platform.host.setWifiEnabled(!isOn),
  parentWifiOff: ({ parentDevice }, isOn) => parentDevice.platform.host.setWifiEnabled(!isOn),
  babyOnOtherNetwork: (pairing, isOn) => moveDevice(pairing, pairing.babyDevice, isOn),
  parentOnOtherNetwork: (pairing, isOn) => moveDevice(pairing, pairing.parentDevice, isOn),
  udpBlocked: ({ babyDevice }, isOn) => babyDevice.platform.host.setBlocked('udp', isOn),
  tcpBlocked: ({ babyDevice }, isOn) => babyDevice.platform.host.setBlocked('tcp', isOn),
  multicastBlocked: ({ parentDevice }, isOn) => parentDevice.platform.host.setBlocked('multicast', isOn),
  publishFailing: ({ babyDevice }, isOn) => (babyDevice.platform.discovery.isPublishFailing = isOn),
  microphoneTaken: ({ babyDevice }, isOn) =>
    babyDevice.platform.capture.setMicrophoneCondition(isOn ? 'taken' : 'working'),
  microphoneSilent: ({ babyDevice }, isOn) =>
    babyDevice.platform.capture.setMicrophoneCondition(isOn ? 'silent' : 'working'),
  babyOverheated: ({ babyDevice }, isOn) =>
    babyDevice.platform.power.setThermalState(isOn ? 'critical' : 'nominal'),
  babyInBackground: ({ babyDevice }, isOn) => babyDevice.platform.lifecycle.setForeground(!isOn),
  babyRoleChanged: ({ babyDevice: { app } }, isOn) =>
    app.profile.setRole(isOn ? 'parent' : 'baby', app.profile.state.name),
  parentInCall: ({ parentDevice: { platform } }, isOn) =>
    isOn ? platform.audioSession.beginInterruption() : platform.audioSession.endInterruption(),
} satisfies Record<string, Action>;

const TRANSIENT_FAULTS = {
  resetConnections: ({ babyDevice }) => babyDevice.platform.transport.resetConnections(),
  failListeners: ({ babyDevice }) => babyDevice.platform.transport.failListeners(),
  stopCamera: ({ babyDevice }) => babyDevice.platform.capture.stopCamera(),
  changeBabyAddress: ({ babyDevice, network }) => network.assignNewAddress(babyDevice.platform.host),
  restartBaby: ({ babyDevice }) => babyDevice.restart(),
  restartParent: ({ parentDevice }) => parentDevice.restart(),
  stallPlayback: ({ parentDevice }) => parentDevice.platform.audioSession.stallPlayback(),
  endCallUnreported: ({ parentDevice }) =>
    parentDevice.platform.audioSession.endInterruption({ isReported: false }),
} satisfies Record<string, Action>;

const USER_ACTIONS = {
  setSound: ({ babyDevice }, isOn) =>
    babyDevice.platform.capture.setSoundLevelDb(isOn ? -25 : QUIET_ROOM_LEVEL_DB),
  setMonitoring: ({ parentDevice: { parent }, cameraId }, isOn) =>
    parent.monitoring[isOn ? 'startMonitoring' : 'stopMonitoring'](cameraId),
  setSingleView: ({ parentDevice: { parent }, cameraId }, isOn) =>
    parent.liveView.setScreens({ ...parent.liveView.state, singleCameraId: isOn ? cameraId : null }),
  setGrid: ({ parentDevice: { parent } }, isGridOpen) =>
    parent.liveView.setScreens({ ...parent.liveView.state, isGridOpen }),
  setNightMode: ({ parentDevice }, isOn) => parentDevice.parent.liveView.setNightMode(isOn),
  setLock: ({ parentDevice }, isOn) => parentDevice.parent.liveView[isOn ? 'lock' : 'unlock'](),
  setBackground: ({ parentDevice }, isOn) => parentDevice.platform.lifecycle.setForeground(!isOn),
  setMuted: ({ parentDevice, cameraId }, muted) =>
    parentDevice.parent.cameras.updateView(cameraId, { muted }),
  setSoundGate: ({ parentDevice }, isSoundGateEnabled) =>
    parentDevice.parent.alertPreferences.updatePreferences({ isSoundGateEnabled }),
  setTalk: ({ parentDevice, cameraId }, isOn) =>
    parentDevice.parent.monitoring.findMonitor(cameraId)?.talkback[isOn ? 'start' : 'stop'](),
  silenceAlarm: ({ parentDevice, cameraId }) =>
    parentDevice.parent.monitoring.findMonitor(cameraId)?.alarm.silence(),
  setPremium: ({ parentDevice }, isOn) => {
    parentDevice.platform.premiumStore.isOwned = isOn;
    return parentDevice.app.plan.refreshStatus();
  },
} satisfies Record<string, Action>;

export function endFaults(pairing: Pairing) {
  for (const setFault of Object.values(PERSISTENT_FAULTS)) setFault(pairing, false);
}

export const ACTIONS: Record<string, Action> = {
  ...PERSISTENT_FAULTS,
  ...TRANSIENT_FAULTS,
  ...USER_ACTIONS,
  endFaults,
};
