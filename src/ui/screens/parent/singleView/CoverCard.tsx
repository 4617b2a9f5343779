import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CoverActions } from '../live/CoverActions';
import type { PictureState } from '../live/getPictureState';
import { useCoverContent } from '../live/useCoverContent';

/** With large text, a cover's description and actions do not fit the picture and scroll beneath it. */
export function CoverCard({ cameraId, state }: { cameraId: string; state: PictureState }): ReactElement {
  const { description } = useCoverContent(cameraId, state);
  return (
    <Card>
      <AppText variant="detail" align="center">
        {description}
      </AppText>
      <CoverActions cameraId={cameraId} />
    </Card>
  );
}
