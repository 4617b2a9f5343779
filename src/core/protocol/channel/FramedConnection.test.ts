import { createNanoEvents } from 'nanoevents';
import { FramedConnection } from './FramedConnection';
import { MAX_FRAME_LENGTH } from './framing';

test.each([
  { byteCount: 4 * MAX_FRAME_LENGTH, closeCount: 0 },
  { byteCount: 4 * MAX_FRAME_LENGTH + 1, closeCount: 1 },
])('closes the socket $closeCount times for $byteCount unread bytes', ({ byteCount, closeCount }) => {
  const events = createNanoEvents<{ data: (bytes: Uint8Array) => void }>();
  const close = jest.fn();
  new FramedConnection({
    remoteHost: '192.168.1.10',
    onData: (listener) => events.on('data', listener),
    onClose: jest.fn(),
    write: jest.fn(),
    close,
  });

  events.emit('data', new Uint8Array(byteCount));

  expect(close).toHaveBeenCalledTimes(closeCount);
});
