import { type SoundName, synthesizeSound } from './synthesizeSound';

const SAMPLE_RATE_HZ = 48_000;

/** An audio track that loops a synthesized sound. */
export class SyntheticMicrophone {
  readonly track: MediaStreamTrack;
  private readonly context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ, latencyHint: 'playback' });
  private readonly gainNode = new GainNode(this.context, { gain: 0 });
  private loop: { name: SoundName; node: AudioBufferSourceNode } | null = null;
  private isSuspended = false;

  constructor() {
    const destination = new MediaStreamAudioDestinationNode(this.context, { channelCount: 1 });
    this.gainNode.connect(destination);
    const [track] = destination.stream.getAudioTracks();
    if (!track) throw new Error('the audio destination has no track');
    this.track = track;
  }

  /** `power` is the mean square of the samples. With null, the track delivers no samples. */
  setSound(name: SoundName, power: number | null): void {
    if (name !== this.loop?.name) this.startLoop(name);
    this.gainNode.gain.value = Math.sqrt(power ?? 0);
    if (power === null) void this.context.suspend();
    else if (this.isSuspended) void this.context.resume();
    this.isSuspended = power === null;
  }

  stop(): void {
    this.track.stop();
    void this.context.close();
  }

  private startLoop(name: SoundName): void {
    const samples = synthesizeSound(name, SAMPLE_RATE_HZ);
    const buffer = new AudioBuffer({ length: samples.length, sampleRate: SAMPLE_RATE_HZ });
    buffer.copyToChannel(samples, 0);
    const node = new AudioBufferSourceNode(this.context, { buffer, loop: true });
    node.connect(this.gainNode);
    node.start();
    this.loop?.node.stop();
    this.loop = { name, node };
  }
}
