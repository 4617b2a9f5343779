import { useSnapshot } from 'valtio';
import { getPlanLimits } from '../../../../core/models/limits';
import { useAppServices, useParentServices } from '../../../contexts';
import { useMonitorState } from '../useMonitorState';
import { getPictureState, type PictureState } from './getPictureState';

export function usePictureState(cameraId: string): PictureState {
  const { liveView, monitoring } = useParentServices();
  const { premium } = useSnapshot(useAppServices().profile.state);
  const { isGridOpen, singleCameraId } = useSnapshot(liveView.state);
  const { monitors } = useSnapshot(monitoring.state);
  return getPictureState({
    monitor: useMonitorState(cameraId),
    isViewReported: isGridOpen || singleCameraId === cameraId,
    isAtLimit: monitors.length >= getPlanLimits(premium).maxLiveCameras,
  });
}
