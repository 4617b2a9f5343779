import { isLocalCandidate, removeCandidates } from './candidateFilter';

const LOCAL_ADDRESSES = [
  { address: '192.168.4.20', prefixLength: 22 },
  { address: '172.20.10.1', prefixLength: 28 },
];

function createCandidate(address: string, type = 'host') {
  return `candidate:1467250027 1 udp 2122260223 ${address} 46243 typ ${type} generation 0`;
}

test.each([
  ['Wi-Fi', '192.168.4.21'],
  ['the end of the Wi-Fi subnet', '192.168.7.254'],
  ['the hotspot', '172.20.10.14'],
  ['an mDNS name', '1f4712db-ea17-4bcf-a596-105139dfd8bf.local'],
])('accepts a candidate on %s', (_description, address) => {
  expect(isLocalCandidate(createCandidate(address), LOCAL_ADDRESSES)).toBe(true);
});

test.each([
  ['the next subnet', '192.168.8.1'],
  ['a cellular network', '100.72.13.9'],
  ['a VPN', '10.8.0.2'],
  ['the internet', '203.0.113.7'],
  ['loopback', '127.0.0.1'],
  ['IPv6', '2001:db8::1'],
  ['a host name', '192.168.4.21.local.example'],
  ['an octal address', '0300.168.4.21'],
])('refuses a candidate on %s', (_description, address) => {
  expect(isLocalCandidate(createCandidate(address), LOCAL_ADDRESSES)).toBe(false);
});

test('refuses a reflexive candidate whose base address is local', () => {
  const candidate = createCandidate('203.0.113.7', 'srflx raddr 192.168.4.21 rport 46243');

  expect(isLocalCandidate(candidate, LOCAL_ADDRESSES)).toBe(false);
});

test('refuses an empty candidate', () => {
  expect(isLocalCandidate('', LOCAL_ADDRESSES)).toBe(false);
});

test('removes every candidate line of a description, also an unterminated one', () => {
  const candidateLine = `a=${createCandidate('10.8.0.2')}`;

  expect(removeCandidates(`v=0\r\n${candidateLine}\r\na=mid:0\r\n${candidateLine}`)).toBe(
    'v=0\r\na=mid:0\r\n',
  );
});
