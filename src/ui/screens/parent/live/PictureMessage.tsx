import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layoutStyles } from '../../../theme/layoutStyles';
import { spacing } from '../../../theme/metrics';
import { CoverText } from './CoverText';
import { getCoverLayout } from './getCoverLayout';
import { isPictureCovered, type PictureState } from './getPictureState';
import { useMeasuredSize } from './useMeasuredSize';
import { WaitingIndicator } from './WaitingIndicator';

interface PictureMessageProps {
  cameraId: string;
  state: PictureState;
  actions: ReactNode;
}

/** The middle of a picture. It says why no video shows, in as much detail as fits. */
export function PictureMessage({ cameraId, state, actions }: PictureMessageProps): ReactElement {
  const window = useWindowDimensions();
  const [size, handleLayout] = useMeasuredSize();
  const layout = getCoverLayout(size ?? window, window.fontScale);
  return (
    <View
      onLayout={handleLayout}
      style={[layoutStyles.center, styles.message, layout.hasSideActions && styles.row]}
    >
      {state === 'waiting' && <WaitingIndicator cameraId={cameraId} hasDescription={layout.hasDescription} />}
      {isPictureCovered(state) && (
        <>
          <CoverText cameraId={cameraId} state={state} layout={layout} />
          {(layout.hasActions || layout.hasSideActions) && actions}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1, gap: spacing.md, pointerEvents: 'box-none' },
  row: { flexDirection: 'row' },
});
