import type { RtpSender, RtpSendParameters } from '../platform/WebRtc';
import { setSenderEncoding } from './senderControl';

function createSender(kind: string): RtpSender {
  let parameters: RtpSendParameters = { encodings: [{ active: false }] };
  return {
    track: { kind, enabled: true },
    getParameters: () => structuredClone(parameters),
    setParameters: (nextParameters) => {
      parameters = nextParameters;
      return Promise.resolve();
    },
    replaceTrack: jest.fn(),
    getStats: jest.fn(),
  };
}

test('makes a video sender maintain its resolution', async () => {
  const sender = createSender('video');

  await setSenderEncoding(sender, { active: true });

  expect(sender.getParameters().degradationPreference).toBe('maintain-resolution');
});

test('changes only the encoding of an audio sender', async () => {
  const sender = createSender('audio');

  await setSenderEncoding(sender, { active: true });

  expect(sender.getParameters()).toEqual({ encodings: [{ active: true }] });
});
