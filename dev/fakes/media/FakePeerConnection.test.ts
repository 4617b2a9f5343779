import { createFakePlatform } from '../createFakePlatform';
import { FakeNetwork } from '../FakeNetwork';
import type { FakePeerConnection } from './FakePeerConnection';

beforeEach(() => jest.useFakeTimers());

async function negotiateSession(offerer: FakePeerConnection, answerer: FakePeerConnection) {
  const offer = { type: 'offer', ...(await offerer.createOffer()) } as const;
  await offerer.setLocalDescription(offer);
  await answerer.setRemoteDescription(offer);
  for (const transceiver of answerer.getTransceivers()) transceiver.direction = 'sendrecv';
  const answer = { type: 'answer', ...(await answerer.createAnswer()) } as const;
  await answerer.setLocalDescription(answer);
  await offerer.setRemoteDescription(answer);
}

async function startStream({ sendsCandidates = true } = {}) {
  const network = new FakeNetwork();
  const [baby, parent] = [createFakePlatform(network), createFakePlatform(network)];
  const [babyConnection, parentConnection] = [baby.createPeerConnection(), parent.createPeerConnection()];
  const audio = parentConnection.addTransceiver('audio', { direction: 'recvonly' });
  parentConnection.addTransceiver('video', { direction: 'recvonly' });
  babyConnection.addEventListener('icecandidate', ({ candidate }) => {
    if (candidate && sendsCandidates) void parentConnection.addIceCandidate(candidate);
  });
  await negotiateSession(parentConnection, babyConnection);
  const camera = await baby.capture.openCamera({
    deviceId: 'back-main',
    width: 1280,
    height: 720,
    frameRate: 24,
  });
  const videoSender = babyConnection.getTransceivers()[1]?.sender;
  await videoSender?.replaceTrack(camera.track);
  await jest.advanceTimersByTimeAsync(0);
  return { baby, parent, babyConnection, parentConnection, audio, videoSender };
}

test('carries no media before a candidate is exchanged', async () => {
  const { parent } = await startStream({ sendsCandidates: false });

  expect(parent.webRtc.getReception()).toMatchObject({ isAudioFlowing: false, isVideoFlowing: false });
});

test('counts samples only for the time that the link was up', async () => {
  const { baby, audio } = await startStream();

  jest.advanceTimersByTime(2_000);
  baby.host.setBlocked('udp', true);
  jest.advanceTimersByTime(2_000);

  expect(await audio.receiver.getStats()).toMatchObject([{ jitterBufferEmittedCount: 96_000 }]);
});

test('scales the video by scaleResolutionDownBy', async () => {
  const { baby, parent, videoSender } = await startStream();

  await videoSender?.setParameters({ encodings: [{ scaleResolutionDownBy: 2 }] });

  expect(parent.webRtc.getReception(baby).videoHeight).toBe(360);
});

test('sends no audio from a receive-only transceiver', async () => {
  const { baby } = await startStream();

  expect(baby.webRtc.getReception().isAudioFlowing).toBe(false);
});

test('feeds the microphone to a negotiated audio sender without a track', async () => {
  const { baby, babyConnection, parentConnection, audio } = await startStream();

  audio.direction = 'sendrecv';
  await negotiateSession(parentConnection, babyConnection);

  expect(baby.webRtc.getReception().isAudible).toBe(true);
});

test('receives packets without playing them during an interruption', async () => {
  const { parent } = await startStream();

  parent.audioSession.beginInterruption();

  expect(parent.webRtc.getReception()).toMatchObject({ isAudioFlowing: true, isAudioPlaying: false });
});

test('stops the media of a killed process', async () => {
  const { baby, parent } = await startStream();

  baby.kill();

  expect(parent.webRtc.getReception()).toMatchObject({ isAudioFlowing: false, isVideoFlowing: false });
});
