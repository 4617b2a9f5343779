import { createI18n } from '../i18n/createI18n';
import { NotificationSender } from './NotificationSender';

test('a cancellation does not overtake the scheduling that precedes it', async () => {
  jest.useFakeTimers();
  const completedCalls: string[] = [];
  async function completeCall(name: string, delayMs: number) {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    completedCalls.push(name);
  }
  const notifier = {
    display: jest.fn(),
    schedule: () => completeCall('schedule', 100),
    cancel: () => completeCall('cancel', 0),
  };
  const sender = new NotificationSender({ notifier, logger: { logError: jest.fn() } }, createI18n('en'));

  sender.schedule({ id: 'watchdog-0', channel: 'watchdog', title: 'Title', body: 'Body' }, Date.now());
  sender.cancel('watchdog-0');
  await jest.advanceTimersByTimeAsync(200);

  expect(completedCalls).toEqual(['schedule', 'cancel']);
});
