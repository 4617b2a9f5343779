import { proxy } from 'valtio/vanilla';
import type { LiveView } from '../../models/liveView';
import { Timer } from '../../runtime/Timer';
import type { Preferences } from '../../storage/Preferences';

const NIGHT_PREVIEW_DURATION_MS = 15_000;
const NO_LIVE_VIEW: LiveView = { isGridOpen: false, singleCameraId: null, isNightMode: false };

/** The live screens in the navigation stack. */
export interface LiveScreens extends Pick<LiveView, 'isGridOpen' | 'singleCameraId'> {
  /** True while another screen, such as Premium or Activity, is on top of them. */
  isCovered: boolean;
}

export interface LiveViewState extends LiveView, LiveScreens {
  isLocked: boolean;
  /** True for a short time after a tap in night mode. */
  isNightPreviewActive: boolean;
  /** The shorter side of a grid tile in pixels. */
  tileHeight: number;
}

/** What the Parent Device displays. A locked view is stored, and is the initial state after a restart. */
export class LiveViewService {
  readonly state: LiveViewState;
  private readonly previewTimer = new Timer();

  constructor(private readonly preferences: Preferences) {
    const lockedView = preferences.get('lockedView');
    this.state = proxy({
      ...(lockedView ?? NO_LIVE_VIEW),
      isCovered: false,
      isLocked: lockedView !== null,
      isNightPreviewActive: false,
      tileHeight: 360,
    });
  }

  setScreens({ isGridOpen, singleCameraId, isCovered }: LiveScreens): void {
    Object.assign(this.state, { isGridOpen, singleCameraId, isCovered });
  }

  setTileHeight(pixelCount: number): void {
    this.state.tileHeight = Math.max(1, Math.round(pixelCount));
  }

  setNightMode(isNightMode: boolean): void {
    this.state.isNightMode = isNightMode;
    this.endNightPreview();
  }

  startNightPreview(): void {
    this.state.isNightPreviewActive = true;
    this.previewTimer.start(NIGHT_PREVIEW_DURATION_MS, () => this.endNightPreview());
  }

  lock(): void {
    const { isGridOpen, singleCameraId, isNightMode } = this.state;
    this.state.isLocked = true;
    this.preferences.set('lockedView', { isGridOpen, singleCameraId, isNightMode });
  }

  unlock(): void {
    this.state.isLocked = false;
    this.preferences.set('lockedView', null);
  }

  dispose(): void {
    this.previewTimer.cancel();
  }

  private endNightPreview(): void {
    this.previewTimer.cancel();
    this.state.isNightPreviewActive = false;
  }
}

export function isLiveViewShowing({
  isGridOpen,
  singleCameraId,
  isNightMode,
  isCovered,
}: LiveViewState): boolean {
  return isNightMode || (!isCovered && (isGridOpen || singleCameraId !== null));
}
