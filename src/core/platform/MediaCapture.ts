import type { MediaTrack } from './WebRtc';

/** `width` is the longer side. */
export interface CameraFormat {
  width: number;
  height: number;
  maxFrameRate: number;
}

/** Raw facts about one camera that WebRTC can open. */
export interface CameraDescriptor {
  deviceId: string;
  facing: 'front' | 'back';
  /** True for a camera that combines several physical ones. */
  isVirtual: boolean;
  /** Along the sensor's longer side; null when the hardware does not report it. */
  fieldOfViewDegrees: number | null;
  maxZoom: number;
  formats: CameraFormat[];
}

export interface CaptureConstraints {
  deviceId: string;
  width: number;
  height: number;
  frameRate: number;
}

export interface CaptureSource {
  readonly track: MediaTrack;
  /** Stops the track and frees the device. */
  release(): void;
}

/** Capture can stop with no event. */
export interface CameraSource extends CaptureSource {
  /** Switches the camera or format on the same track. This may reset the zoom. */
  applyConstraints(constraints: CaptureConstraints): Promise<void>;
  setZoom(zoom: number): Promise<void>;
}

/** `unprocessed` turns off the filters that remove soft sounds. */
export type AudioProcessing = 'unprocessed' | 'voice';

export interface MediaCapture {
  /** Lists the cameras in the system's order, in which the main back camera precedes other back cameras. */
  listCameras(): Promise<CameraDescriptor[]>;
  openCamera(constraints: CaptureConstraints): Promise<CameraSource>;
  openMicrophone(processing: AudioProcessing): Promise<CaptureSource>;
}
