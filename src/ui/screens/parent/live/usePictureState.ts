import { useMemo } from 'react';
import { proxy } from 'valtio';
import { useAppServices, useParentServices } from '../../../contexts';
import { useProxySelector } from '../../../hooks/useProxySelector';
import { getPictureState, type PictureState } from './getPictureState';

export function usePictureState(cameraId: string): PictureState {
  return usePictureSelector(cameraId, (state) => state);
}

/** Re-renders only when the result of `getValue` differs. */
export function usePictureSelector<Value>(cameraId: string, getValue: (state: PictureState) => Value): Value {
  const { liveView, monitoring } = useParentServices();
  const { profile } = useAppServices();
  const inputs = useMemo(
    () => proxy([liveView.state, monitoring.state, profile.state]),
    [liveView, monitoring, profile],
  );
  return useProxySelector(inputs, () =>
    getValue(
      getPictureState({
        monitor: monitoring.findMonitor(cameraId)?.state,
        isViewReported: liveView.state.isGridOpen || liveView.state.singleCameraId === cameraId,
        isAtLimit: monitoring.isAtLimit,
      }),
    ),
  );
}
