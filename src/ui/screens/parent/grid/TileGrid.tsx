import { useEffect, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { useParentServices } from '../../../contexts';
import { colors } from '../../../theme/colors';
import { getGridShape, getTileStyle } from '../live/tileGeometry';
import { useMeasuredSize } from '../live/useMeasuredSize';
import { CameraTile } from './CameraTile';
import { EmptyTile } from './EmptyTile';
import { TilePickerSheet } from './TilePickerSheet';
import { getTileSize } from './TileSize';

/** A higher pixel ratio costs bandwidth and battery, and looks no sharper in a tile. */
const MAX_PIXEL_RATIO = 2;

export function TileGrid(): ReactElement {
  const { grid, liveView } = useParentServices();
  const { slots } = useSnapshot(grid.state);
  const window = useWindowDimensions();
  const [measuredSize, handleLayout] = useMeasuredSize();
  const [pickerTileIndex, setPickerTileIndex] = useState<number | null>(null);

  const { width, height } = measuredSize ?? window;
  const shape = getGridShape(slots.length, { isLandscape: window.width > window.height });
  const tileWidth = width / shape.columnCount;
  const shorterSide = Math.min(tileWidth, height / shape.rowCount);
  const tileSize = getTileSize(tileWidth / window.fontScale);
  useEffect(() => {
    liveView.setTileHeight(shorterSide * Math.min(PixelRatio.get(), MAX_PIXEL_RATIO));
  }, [liveView, shorterSide]);

  return (
    <View onLayout={handleLayout} style={styles.grid}>
      {slots.map((cameraId, tileIndex) => {
        const tileProps = { size: tileSize, onChooseCamera: () => setPickerTileIndex(tileIndex) };
        return (
          <View
            key={cameraId ?? tileIndex}
            testID={`tile-${tileIndex}`}
            style={getTileStyle(tileIndex, shape)}
          >
            {cameraId === null ? (
              <EmptyTile {...tileProps} />
            ) : (
              <CameraTile cameraId={cameraId} {...tileProps} />
            )}
          </View>
        );
      })}
      {pickerTileIndex !== null && (
        <TilePickerSheet tileIndex={pickerTileIndex} onClose={() => setPickerTileIndex(null)} />
      )}
    </View>
  );
}

// The background shows in the gaps, and separates the black bars of adjacent pictures.
const styles = StyleSheet.create({ grid: { flex: 1, backgroundColor: colors.surfaceRaised } });
