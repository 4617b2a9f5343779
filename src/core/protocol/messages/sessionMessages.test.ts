import { babyMessageSchema, parentMessageSchema } from './sessionMessages';

const DEVICE_ID = '3f0c9a52-7d41-4b6e-9c18-5e2a7b904d13';

test('ignores an unknown message type in both directions', () => {
  const message = { type: 'playLullaby', volume: 3 };

  expect([parentMessageSchema.parse(message), babyMessageSchema.parse(message)]).toEqual([null, null]);
});

test('ignores an unknown field', () => {
  expect(parentMessageSchema.parse({ type: 'heartbeat', sentAt: 1 })).toEqual({ type: 'heartbeat' });
});

test('normalizes the name in hello', () => {
  const hello = { type: 'hello', deviceId: DEVICE_ID, premium: false, name: '\u202EKitchen\n' };

  expect(parentMessageSchema.parse(hello)).toEqual({ ...hello, name: 'Kitchen' });
});

test.each([
  {},
  { type: 'hello', deviceId: DEVICE_ID, premium: false, name: 'x'.repeat(31) },
  { type: 'setSettings', requestId: 1, lens: '1', zoom: 0, quality: 'low' },
  { type: 'setSettings', requestId: 1, lens: 'constructor', zoom: 1, quality: 'low' },
  { type: 'setVideoSubscription', enabled: true, maxHeight: 0 },
  { type: 'setNightLightLevel', level: 4 },
])("refuses the parent's message %j", (message) => {
  expect(parentMessageSchema.safeParse(message).success).toBe(false);
});
