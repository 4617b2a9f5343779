import { subscribe } from 'valtio/vanilla';
import type { AlertPreferences } from '../../../src/core/models/alertPreferences';
import { playCry } from '../../support/playCry';
import { advanceTime, createLiveDevices, setForeground } from '../../support/scenarios';
import { setUpTestbed } from '../../support/Testbed';

const testbed = setUpTestbed();

async function createDevices({
  muted = false,
  ...preferences
}: Partial<AlertPreferences> & { muted?: boolean } = {}) {
  const devices = await createLiveDevices(testbed);
  const { parent, platform } = devices.parentDevice;
  parent.cameras.updateView(devices.cameraId, { muted });
  parent.alertPreferences.updatePreferences(preferences);
  await advanceTime(500);
  return { ...devices, parent, platform };
}

describe('the sound status', () => {
  test('never reads Quiet during a 10-minute cry', async () => {
    const { babyDevice, monitor } = await createDevices();

    await playCry(babyDevice, 10 * 60_000);

    expect(monitor.state.sound).toMatchObject({ status: 'sound', lastSoundAt: null });
  });

  test('returns to Quiet after a cry', async () => {
    const { babyDevice, monitor } = await createDevices();

    await playCry(babyDevice, 4_000);
    await advanceTime(11_000);

    expect(monitor.state.sound).toMatchObject({ status: 'quiet', lastSoundAt: expect.any(Number) });
  });

  test('leaves the state that screens render unchanged while the meter moves', async () => {
    const { parent, monitor } = await createDevices({ muted: true });
    const [onStateChange, onMeterChange] = [jest.fn(), jest.fn()];
    subscribe(parent.monitoring.state, onStateChange);
    subscribe(monitor.sound.meter, onMeterChange);

    await advanceTime(5_000);

    expect(onMeterChange).toHaveBeenCalledTimes(20);
    expect(onStateChange).not.toHaveBeenCalled();
  });
});

describe('sound alerts', () => {
  test('chime and vibrate each minute for a muted camera', async () => {
    const { babyDevice, platform } = await createDevices({ muted: true });

    await playCry(babyDevice, 64_000);

    expect([platform.audioSession.chimeCount, platform.haptics.vibrationCount]).toEqual([2, 2]);
  });

  test('only mark an audible camera in the foreground', async () => {
    const { babyDevice, monitor, platform } = await createDevices();

    await playCry(babyDevice, 4_000);

    expect(monitor.state.soundAlerts.isActive).toBe(true);
    expect([platform.audioSession.chimeCount, platform.notifier.history.length]).toEqual([0, 0]);
  });

  test('notify once for each sound in the background', async () => {
    const { babyDevice, parentDevice, platform } = await createDevices();
    await setForeground(parentDevice, false);

    await playCry(babyDevice, 64_000);
    await advanceTime(12_000);
    await playCry(babyDevice, 4_000);

    const notification = { title: 'Sound from Nursery' };
    expect(platform.notifier.history).toMatchObject([notification, notification]);
  });

  test('chime again when a snooze of 20 minutes ends', async () => {
    const { babyDevice, monitor, platform } = await createDevices({ muted: true });
    monitor.soundAlerts.snooze();
    await advanceTime(20 * 60_000 - 6_000);

    await playCry(babyDevice, 4_000);
    const snoozedChimeCount = platform.audioSession.chimeCount;
    await playCry(babyDevice, 4_000);

    expect([snoozedChimeCount, platform.audioSession.chimeCount]).toEqual([0, 1]);
  });

  test('stay off when the user has turned them off', async () => {
    const { babyDevice, parentDevice, platform } = await createDevices({
      muted: true,
      areSoundAlertsEnabled: false,
    });
    await setForeground(parentDevice, false);

    await playCry(babyDevice, 4_000);

    expect([platform.audioSession.chimeCount, platform.notifier.history.length]).toEqual([0, 0]);
  });

  test('chime for a muted camera that sends audio and no levels', async () => {
    const { babyDevice, monitor, platform } = await createDevices({ muted: true });

    for (const { sender } of babyDevice.platform.webRtc.listOpenTransceivers()) {
      jest.spyOn(sender, 'getStats').mockReturnValue(new Promise(() => undefined));
    }
    await advanceTime(12_000);

    expect(monitor.state.link.status).toBe('live');
    expect(platform.audioSession.chimeCount).toBe(1);
  });
});

describe('hear only on sound', () => {
  const createGatedDevices = () => createDevices({ isSoundGateEnabled: true });

  test('keeps the speaker silent in a quiet room', async () => {
    const { platform } = await createGatedDevices();

    expect(platform.webRtc.getReception()).toMatchObject({ isAudioPlaying: true, isAudible: false });
  });

  test.each([true, false])(
    'opens the speaker on sound (areSoundAlertsEnabled: %s)',
    async (areSoundAlertsEnabled) => {
      const { babyDevice, platform } = await createDevices({
        isSoundGateEnabled: true,
        areSoundAlertsEnabled,
      });

      await playCry(babyDevice, 2_000);

      expect(platform.webRtc.getReception().isAudible).toBe(true);
    },
  );

  test('opens the speaker when levels stop arriving', async () => {
    const { babyDevice, platform } = await createGatedDevices();

    babyDevice.platform.host.setBlocked('tcp', true);
    await advanceTime(2_000);

    expect(platform.webRtc.getReception().isAudible).toBe(true);
  });

  test('does not hide the alarm', async () => {
    const { babyDevice, platform } = await createGatedDevices();

    babyDevice.platform.host.setBlocked('udp', true);
    await advanceTime(10_000);

    expect(platform.audioSession.isAlarmPlaying).toBe(true);
  });
});

describe('night mode', () => {
  async function createNightDevices() {
    const devices = await createDevices();
    devices.parent.liveView.setNightMode(true);
    await advanceTime(0);
    return { ...devices, isVideoFlowing: () => devices.platform.webRtc.getReception().isVideoFlowing };
  }

  test('receives sound and no video', async () => {
    const { platform } = await createNightDevices();

    expect(platform.webRtc.getReception()).toMatchObject({ isAudible: true, isVideoFlowing: false });
  });

  test('receives video while a sound lasts', async () => {
    const { babyDevice, isVideoFlowing } = await createNightDevices();

    await playCry(babyDevice, 4_000);
    const wasVideoFlowing = isVideoFlowing();
    await advanceTime(11_000);

    expect([wasVideoFlowing, isVideoFlowing()]).toEqual([true, false]);
  });

  test('receives video for 15 s after a tap', async () => {
    const { parent, isVideoFlowing } = await createNightDevices();

    parent.liveView.startNightPreview();
    await advanceTime(14_000);
    const wasVideoFlowing = isVideoFlowing();
    await advanceTime(1_000);

    expect([wasVideoFlowing, isVideoFlowing()]).toEqual([true, false]);
  });

  test('reports a fault and alarms', async () => {
    const { babyDevice, monitor, platform } = await createNightDevices();

    babyDevice.kill();
    await advanceTime(10_000);

    expect(monitor.state).toMatchObject({ link: { status: 'reconnecting' }, sound: { status: 'unknown' } });
    expect(platform.audioSession.isAlarmPlaying).toBe(true);
  });

  test('ends, with its lock, when no camera is monitored', async () => {
    const { parent } = await createNightDevices();
    parent.liveView.lock();

    parent.stopAllMonitoring();
    await advanceTime(0);

    expect(parent.liveView.state).toMatchObject({ isNightMode: false, isLocked: false });
  });
});
