// Opens TCP connections, and opens each again a second after it was closed.
// Usage: runConnectionFlood.ts <host:port> <connection count> <idle|garbage> <local address>...
import { randomBytes, randomInt } from 'node:crypto';
import { createConnection } from 'node:net';

const REOPEN_DELAY_MS = 1_000;
const MAX_GARBAGE_LENGTH = 1_000;

const [targetAddress = '', countText, mode, ...localAddresses] = process.argv.slice(2);
const [host, portText] = targetAddress.split(':');
const connectionCount = Number(countText);
const connectedIndexes = new Set<number>();

/** Every second payload has a valid length prefix, so that it reaches the JSON parser. */
function createGarbage(index: number) {
  const garbage = randomBytes(randomInt(3, MAX_GARBAGE_LENGTH));
  if (index % 2 === 0) garbage.writeUInt16BE(garbage.length - 2);
  return garbage;
}

function openConnection(index: number) {
  const localAddress = localAddresses[index % localAddresses.length];
  const socket = createConnection({ host, port: Number(portText), localAddress }, () => {
    if (mode === 'garbage') socket.write(createGarbage(index));
    if (connectedIndexes.has(index)) return;
    connectedIndexes.add(index);
    if (connectedIndexes.size === connectionCount) console.log('All connections were opened');
  });
  socket.resume();
  socket.on('error', (error) => console.error(error.message));
  socket.on('close', () => setTimeout(() => openConnection(index), REOPEN_DELAY_MS));
}

for (let index = 0; index < connectionCount; index += 1) openConnection(index);
