import alarmUri from '../../../assets/sounds/alarm.wav';
import chimeUri from '../../../assets/sounds/chime.wav';
import type { FakeSystem } from '../../fakes/FakeSystem';

/** The element plays whenever it has a source. Unlike `play`, this rejects no promise when it is stopped early. */
function createAutoplayElement(): HTMLAudioElement {
  return Object.assign(new Audio(), { autoplay: true });
}

/** Makes the fake audio session audible: received tracks, the alarm and the chime. */
export class Speaker {
  readonly alarmElement = Object.assign(createAutoplayElement(), { loop: true });
  private readonly chimeElement = createAutoplayElement();
  private readonly trackElements = new Map<MediaStreamTrack, HTMLAudioElement>();
  private playedChimeCount = 0;

  constructor(private readonly system: FakeSystem) {
    system.process.events.on('mediaChange', () => {
      this.updateTracks();
      this.updateAlarm();
      this.updateChime();
    });
  }

  /** Lists the received tracks that are playing and not muted. */
  listAudibleTracks(): MediaStreamTrack[] {
    return [...this.trackElements]
      .filter(([track, { paused }]) => track.enabled && !paused)
      .map(([track]) => track);
  }

  /** A phone plays a received audio track by itself, whereas a browser needs an element for it. */
  addTrack(track: MediaStreamTrack): void {
    if (!this.trackElements.has(track)) this.trackElements.set(track, createAutoplayElement());
    this.updateTracks();
  }

  private updateTracks(): void {
    for (const [track, element] of this.trackElements) {
      const isLive = track.readyState === 'live';
      if (isLive && this.system.audioSession.isPlaybackRunning)
        element.srcObject ??= new MediaStream([track]);
      else element.srcObject = null;
      if (!isLive) this.trackElements.delete(track);
    }
  }

  private updateAlarm(): void {
    const { isAlarmPlaying } = this.system.audioSession;
    if (isAlarmPlaying === this.alarmElement.hasAttribute('src')) return;
    if (isAlarmPlaying) this.alarmElement.src = alarmUri;
    else this.alarmElement.removeAttribute('src');
    this.alarmElement.load();
  }

  private updateChime(): void {
    const { chimeCount } = this.system.audioSession;
    if (chimeCount > this.playedChimeCount) this.chimeElement.src = chimeUri;
    this.playedChimeCount = chimeCount;
  }
}
