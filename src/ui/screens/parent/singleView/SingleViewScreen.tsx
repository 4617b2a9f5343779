import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import { useParentServices } from '../../../contexts';
import type { ScreenProps } from '../../../navigation/Stack';
import { useLayout } from '../../../theme/useLayout';
import { usePairedCamera } from '../usePairedCamera';
import { LandscapeSingleView } from './LandscapeSingleView';
import { PortraitSingleView } from './PortraitSingleView';
import { useIsRenderDeferred } from './useIsRenderDeferred';

export function SingleViewScreen({ navigation, route }: ScreenProps<'SingleView'>): ReactElement | null {
  const { cameraId } = route.params;
  const { liveView, monitoring } = useParentServices();
  const { isNightMode } = useSnapshot(liveView.state);
  const { isLandscape } = useLayout();
  const cameraName = usePairedCamera(cameraId)?.name ?? '';
  const isRenderDeferred = useIsRenderDeferred(cameraId);
  if (isRenderDeferred) return null;
  // Night mode covers this screen and renders the video and the meter itself.
  if (isNightMode) return null;

  function stopCamera(): void {
    monitoring.stopMonitoring(cameraId);
    navigation.goBack();
  }

  const SingleView = isLandscape ? LandscapeSingleView : PortraitSingleView;
  return <SingleView cameraId={cameraId} cameraName={cameraName} onStop={stopCamera} />;
}
