import type { SourceCounters } from '../../media/stats';
import { SOUND_LEVEL_INTERVAL_MS } from '../../models/soundLevel';
import type { ViewerService } from '../viewers/ViewerService';
import type { ViewerMedia } from '../viewers/ViewerMedia';
import { measureLevelDb } from './measureLevelDb';
import type { MicrophoneService } from './MicrophoneService';

/** Measures the microphone through one viewer's sender, and sends the level to all viewers as the heartbeat. */
export class LevelMeter {
  private readonly interval = setInterval(() => void this.reportLevel(), SOUND_LEVEL_INTERVAL_MS);
  private previousReading: { media: ViewerMedia; counters: SourceCounters } | null = null;
  private pendingMedia: ViewerMedia | null = null;

  constructor(
    private readonly viewers: ViewerService,
    private readonly microphone: MicrophoneService,
  ) {}

  dispose(): void {
    clearInterval(this.interval);
  }

  private async reportLevel(): Promise<void> {
    const media = this.viewers.listConnectedMedia()[0];
    if (!media) this.previousReading = null;
    // A slow reading must not delay the heartbeat, so the level is unknown until it completes.
    const levelDb = media && media !== this.pendingMedia ? await this.readLevelDb(media) : null;
    this.viewers.broadcast({ type: 'soundLevel', levelDb });
  }

  private async readLevelDb(media: ViewerMedia): Promise<number | null> {
    this.pendingMedia = media;
    const counters = await media.readSourceCounters('audio');
    this.pendingMedia = null;
    const { previousReading } = this;
    this.previousReading = counters && { media, counters };
    if (!counters || previousReading?.media !== media) return null;
    const levelDb = measureLevelDb(previousReading.counters, counters);
    this.microphone.checkLevel(levelDb);
    return levelDb;
  }
}
