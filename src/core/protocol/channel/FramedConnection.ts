import type { Socket } from '../../platform/Transport';
import { Timer } from '../../runtime/Timer';
import { ConnectionError, ProtocolError } from '../errors';
import { encodeFrame, FrameDecoder, MAX_FRAME_LENGTH } from './framing';

const MAX_BUFFERED_LENGTH = 4 * MAX_FRAME_LENGTH;

/** Reads and writes frames on a socket. One read is pending at a time. */
export class FramedConnection {
  private readonly decoder = new FrameDecoder();
  private readonly deadlineTimer = new Timer();
  private closeError: ConnectionError | null = null;
  private hasRemoteClosed = false;
  private resumeReader: (() => void) | null = null;

  constructor(
    private readonly socket: Socket,
    private readonly onClose?: () => void,
  ) {
    socket.onData((bytes) => this.receiveBytes(bytes));
    socket.onClose(() => {
      this.hasRemoteClosed = true;
      this.resumeReader?.();
    });
  }

  get remoteHost(): string {
    return this.socket.remoteHost;
  }

  /** Closes the connection after `timeoutMs`, unless a later call replaces the deadline. */
  setDeadline(timeoutMs: number): void {
    if (this.closeError) return;
    this.deadlineTimer.start(timeoutMs, () =>
      this.closeWithError(new ConnectionError(`connection timed out after ${timeoutMs} ms`)),
    );
  }

  /** Frames that arrived before the other device closed are still returned. */
  async readFrame(maxFrameLength: number): Promise<Uint8Array> {
    while (!this.closeError) {
      const payload = this.decoder.readFrame(maxFrameLength);
      if (payload) return payload;
      if (this.hasRemoteClosed) throw new ConnectionError('connection was closed by the remote device');
      await new Promise<void>((resolve) => (this.resumeReader = resolve));
    }
    throw this.closeError;
  }

  writeFrame(payload: Uint8Array): void {
    this.socket.write(encodeFrame(payload));
  }

  close(finalPayload?: Uint8Array): void {
    this.closeWithError(new ConnectionError('connection was closed locally'), finalPayload);
  }

  private receiveBytes(bytes: Uint8Array): void {
    if (this.closeError) return;
    this.decoder.appendBytes(bytes);
    const { bufferedLength } = this.decoder;
    if (bufferedLength > MAX_BUFFERED_LENGTH) {
      this.closeWithError(
        new ProtocolError(`bufferedLength ${bufferedLength} exceeds ${MAX_BUFFERED_LENGTH}`),
      );
    }
    this.resumeReader?.();
  }

  private closeWithError(error: ConnectionError, finalPayload?: Uint8Array): void {
    if (this.closeError) return;
    this.closeError = error;
    this.deadlineTimer.cancel();
    this.socket.close(finalPayload && encodeFrame(finalPayload));
    this.onClose?.();
    this.resumeReader?.();
  }
}
