import { nativeWebRtc } from '../../test/support/native/nativeWebRtc';
import { Platform } from 'react-native';
import { createPeerConnection } from './createPeerConnection';

async function applyOffer(sdp: string) {
  const connection = createPeerConnection({ iceServers: [], bundlePolicy: 'max-bundle' });
  await connection.setRemoteDescription({ type: 'offer', sdp });
  return nativeWebRtc.peerConnectionSetRemoteDescription.mock.lastCall?.[1].sdp;
}

function formatCodecs(profileLevelIds: string[]) {
  return profileLevelIds.map((id, index) => `a=fmtp:${96 + index} profile-level-id=${id}\r\n`).join('');
}

test('creates a peer connection with no ICE server', () => {
  createPeerConnection({ iceServers: [], bundlePolicy: 'max-bundle' });

  expect(nativeWebRtc.peerConnectionInit).toHaveBeenLastCalledWith(
    { iceServers: [], bundlePolicy: 'max-bundle' },
    expect.any(Number),
  );
});

test('raises H264 level 3.1 in an offer to one that holds 1080p, on iOS only', async () => {
  const appliedSdp = await applyOffer(formatCodecs(['640c1f', '42e01f']));

  const expectedIds = Platform.select({ ios: ['640c2a', '42e02a'], default: ['640c1f', '42e01f'] });
  expect(appliedSdp).toBe(formatCodecs(expectedIds));
});

test('keeps a higher H264 level', async () => {
  const sdp = formatCodecs(['640c34']);

  await expect(applyOffer(sdp)).resolves.toBe(sdp);
});
