const GATE_WORKER_SOURCE = `onrtctransform = ({ transformer: { readable, writable, options } }) => {
  // The pipe rejects when the transform is replaced or its connection closes.
  readable.pipeTo(options.isOpen ? writable : new WritableStream()).catch(() => {});
};`;

export function createGateWorker(): Worker {
  return new Worker(URL.createObjectURL(new Blob([GATE_WORKER_SOURCE], { type: 'text/javascript' })));
}

/**
 * A real peer connection that can discard its encoded frames in place of sending them.
 * Capture and its counters continue meanwhile, as they do on a phone that has lost its link.
 */
export class GatedPeerConnection extends RTCPeerConnection {
  private isGateOpen = true;

  constructor(
    configuration: RTCConfiguration,
    private readonly gateWorker: Worker | null,
    private readonly onClosed: () => void,
  ) {
    super(configuration);
    // Chromium ignores a first transform that is set later than the task that created its sender.
    this.addEventListener('signalingstatechange', () => this.attachMissingGates());
  }

  override addTransceiver(
    source: MediaStreamTrack | string,
    init?: RTCRtpTransceiverInit,
  ): RTCRtpTransceiver {
    const transceiver = super.addTransceiver(source, init);
    this.attachMissingGates();
    return transceiver;
  }

  override close(): void {
    super.close();
    this.onClosed();
  }

  setGateOpen(isOpen: boolean): void {
    if (isOpen === this.isGateOpen) return;
    this.isGateOpen = isOpen;
    for (const sender of this.getSenders()) this.attachGate(sender);
  }

  private attachMissingGates(): void {
    for (const sender of this.getSenders()) if (!sender.transform) this.attachGate(sender);
  }

  private attachGate(sender: RTCRtpSender): void {
    if (!this.gateWorker) return;
    sender.transform = new RTCRtpScriptTransform(this.gateWorker, { isOpen: this.isGateOpen });
  }
}
