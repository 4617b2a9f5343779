import type { IceCandidateEvent, PeerConnection } from '../platform/WebRtc';
import { PeerLink } from './PeerLink';

const LOCAL_CANDIDATE = { candidate: 'candidate:1 1 udp 2122260223 192.168.1.11 46243 typ host' };
const CELLULAR_CANDIDATE = { candidate: 'candidate:2 1 udp 2122194687 100.72.13.9 46244 typ host' };

function createLink() {
  const connection = {
    connectionState: 'new',
    addEventListener: jest.fn(),
    addIceCandidate: jest.fn(),
    addTransceiver: jest.fn(),
    close: jest.fn(),
    createAnswer: jest.fn(),
    createOffer: jest.fn(),
    getTransceivers: jest.fn(),
    setLocalDescription: jest.fn(),
    setRemoteDescription: jest.fn(),
  } satisfies PeerConnection;
  const listeners = new Map<string, (event: IceCandidateEvent) => void>();
  connection.addEventListener.mockImplementation(listeners.set.bind(listeners));
  const platform = { createPeerConnection: jest.fn(() => connection), logger: { logError: jest.fn() } };
  const network = { state: { addresses: [{ address: '192.168.1.10', prefixLength: 24 }], isOnWifi: true } };
  const sendSignal = jest.fn();
  const link = new PeerLink({ platform, network, sendSignal }, jest.fn());
  return { link, connection, listeners, platform, sendSignal };
}

test('uses no STUN or TURN server', () => {
  const { platform } = createLink();

  expect(platform.createPeerConnection).toHaveBeenCalledWith(expect.objectContaining({ iceServers: [] }));
});

test('sends local candidates only', () => {
  const { listeners, sendSignal } = createLink();

  for (const candidate of [CELLULAR_CANDIDATE, LOCAL_CANDIDATE, null])
    listeners.get('icecandidate')?.({ candidate });

  expect(sendSignal.mock.calls).toEqual([[{ type: 'ice', ...LOCAL_CANDIDATE }]]);
});

test('applies local candidates only', async () => {
  const { link, connection } = createLink();

  for (const candidate of [CELLULAR_CANDIDATE, LOCAL_CANDIDATE]) link.addRemoteCandidate(candidate);
  await link.enqueueOperation('waitForQueue', () => Promise.resolve());

  expect(connection.addIceCandidate.mock.calls).toEqual([[LOCAL_CANDIDATE]]);
});

test('passes no candidate inside a description, in either direction', async () => {
  const { link, connection, sendSignal } = createLink();
  const sdp = `v=0\r\na=${CELLULAR_CANDIDATE.candidate}\r\n`;

  await link.applyLocalDescription('offer', { sdp });
  await link.applyRemoteDescription({ type: 'answer', sdp });

  expect(sendSignal).toHaveBeenCalledWith({ type: 'offer', sdp: 'v=0\r\n' });
  expect(connection.setRemoteDescription).toHaveBeenCalledWith({ type: 'answer', sdp: 'v=0\r\n' });
});
