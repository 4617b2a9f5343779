import { ProgressPoller } from './ProgressPoller';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Polls counters that rise until `stoppedAtMs`. The read at `slowReadAtMs` takes 600 ms. */
function startPoller({ stoppedAtMs = Infinity, slowReadAtMs = Infinity }) {
  const poller = new ProgressPoller(async () => {
    if (performance.now() === slowReadAtMs) await new Promise<void>((resolve) => setTimeout(resolve, 600));
    const count = Math.floor(Math.min(performance.now(), stoppedAtMs) / 20);
    return { packetsReceived: count, jitterBufferEmittedCount: count, framesDecoded: 0 };
  });
  poller.start();
  return poller;
}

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
