import type { CameraDescriptor, CameraFormat } from '../../../src/core/platform/MediaCapture';

const PHONE_FORMATS: CameraFormat[] = [
  { width: 640, height: 360, maxFrameRate: 30 },
  { width: 640, height: 480, maxFrameRate: 30 },
  { width: 1280, height: 720, maxFrameRate: 30 },
  { width: 1920, height: 1080, maxFrameRate: 30 },
];

/** Returns a main back camera, changed by `overrides`. */
export function createCamera(overrides: Partial<CameraDescriptor> = {}): CameraDescriptor {
  return {
    deviceId: 'back-main',
    facing: 'back',
    isVirtual: false,
    fieldOfViewDegrees: 69,
    maxZoom: 8,
    formats: PHONE_FORMATS,
    ...overrides,
  };
}

/** Returns back cameras for 1×, 0.5× and 2×, and a front camera. */
export function createTripleCamera(formats = PHONE_FORMATS): CameraDescriptor[] {
  return [
    createCamera({ formats }),
    createCamera({ formats, deviceId: 'back-ultra-wide', fieldOfViewDegrees: 108 }),
    createCamera({ formats, deviceId: 'back-telephoto', fieldOfViewDegrees: 38 }),
    createCamera({ formats, deviceId: 'front', facing: 'front', fieldOfViewDegrees: 74 }),
  ];
}
