import type { CameraDescriptor, MediaCapture } from '../../../src/core/platform/MediaCapture';
import { CheckerboardCamera } from './CheckerboardCamera';
import { NoiseMicrophone } from './NoiseMicrophone';

export function createNodeCapture(cameras: CameraDescriptor[]): MediaCapture {
  return {
    listCameras: () => Promise.resolve(cameras),
    async openCamera(constraints) {
      const camera = new CheckerboardCamera(cameras);
      await camera.applyConstraints(constraints);
      return camera;
    },
    openMicrophone: () => Promise.resolve(new NoiseMicrophone()),
  };
}
