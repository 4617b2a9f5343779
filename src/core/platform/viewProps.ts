import type { ViewPrefs } from '../models/viewPrefs';
import type { MediaTrack } from './WebRtc';

/**
 * The view fills its parent and has square corners.
 * It rotates the picture clockwise, then mirrors it left to right.
 */
export interface VideoViewProps extends Pick<ViewPrefs, 'rotation' | 'fit' | 'mirrored'> {
  track: MediaTrack;
  testID?: string;
}

/** The view fills its parent, and is mounted only with the camera permission granted. */
export interface QrScannerProps {
  /** Called repeatedly while a code is in view. */
  onScan: (text: string) => void;
  onError: (error: unknown) => void;
}
