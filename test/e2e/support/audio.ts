import type { Page } from '@playwright/test';

// The synthetic microphone delivers a quiet room at -60 dB, and a cry or a voice at about -23 dB.
export const MAX_SILENCE_DB = -80;
export const MAX_ROOM_NOISE_DB = -45;

/** Measures about 340 ms of the received audio that `device` plays. Digital silence gives -Infinity. */
export function measureSpeakerLevelDb(device: Page) {
  return device.evaluate(async () => {
    const samples = new Float32Array(2 ** 14);
    const context = new AudioContext({ sampleRate: 48_000 });
    const analyser = new AnalyserNode(context, { fftSize: samples.length });
    for (const track of window.device.platform.speaker.listAudibleTracks())
      context.createMediaStreamSource(new MediaStream([track])).connect(analyser);

    // This silent source ends when the audio clock has filled the analyser.
    const clock = new ConstantSourceNode(context, { offset: 0 });
    clock.connect(analyser);
    clock.start();
    clock.stop(context.currentTime + samples.length / context.sampleRate);
    await new Promise((resolve) => (clock.onended = resolve));

    analyser.getFloatTimeDomainData(samples);
    await context.close();
    return 10 * Math.log10(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
  });
}

/** Returns the playback position of the alarm sound, which is 0 while it does not ring. */
export function getAlarmPositionSeconds(parent: Page) {
  return parent.evaluate(() => window.device.platform.speaker.alarmElement.currentTime);
}

/** Lists the negotiated direction of each audio transceiver on the open peer connections. */
export function listAudioDirections(device: Page) {
  return device.evaluate(() =>
    window.device.platform.webRtc.openConnections
      .flatMap((connection) => connection.getTransceivers())
      .filter(({ receiver }) => receiver.track.kind === 'audio')
      .map(({ currentDirection }) => currentDirection),
  );
}
