import { ProgressPoller } from './ProgressPoller';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Polls counters that rise until `stoppedAtMs`. The read at `slowReadAtMs` takes 600 ms. */
function startPoller({ stoppedAtMs = Infinity, slowReadAtMs = Infinity, onPlaybackStart = jest.fn() }) {
  const poller = new ProgressPoller(async () => {
    if (performance.now() === slowReadAtMs) await new Promise<void>((resolve) => setTimeout(resolve, 600));
    const count = Math.floor(Math.min(performance.now(), stoppedAtMs) / 20);
    return { packetsReceived: count, jitterBufferEmittedCount: count, framesDecoded: 0 };
  }, onPlaybackStart);
  poller.start();
  return poller;
}

test('reports the start of playback at the first poll that proves it', async () => {
  const onPlaybackStart = jest.fn(() => performance.now());
  startPoller({ onPlaybackStart });

  await jest.advanceTimersByTimeAsync(2_000);

  expect(onPlaybackStart).toHaveBeenCalledTimes(1);
  expect(onPlaybackStart).toHaveReturnedWith(100);
});

test('never proves audio for a time after it stopped', async () => {
  const poller = startPoller({ stoppedAtMs: 700 });

  await jest.advanceTimersByTimeAsync(1_600);

  expect(poller.progress).toMatchObject({ audioPlayedAtMs: 600, isReceivingAudio: false });
});

test('reports no gap for a poll that directly follows a slow one', async () => {
  const poller = startPoller({ slowReadAtMs: 600 });

  await jest.advanceTimersByTimeAsync(1_300);

  expect(poller.progress.isReceivingAudio).toBe(true);
});
