import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_ZOOM, QUALITIES } from '../../../core/models/cameraSettings';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SliderRow } from '../../components/SliderRow';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/metrics';
import type { CameraControlProps } from './CameraControlProps';

const ZOOM_STEP = 0.1;

/** Sits in a card or a sheet. */
export function ZoomQualityControls({
  confirmed,
  pending,
  isDisabled,
  onChange,
}: CameraControlProps): ReactElement {
  const { t } = useTranslation();
  const { formatMultiplier } = useFormatters();
  const { zoom, quality } = pending ?? confirmed;
  return (
    <View style={styles.controls}>
      <SliderRow
        label={t('common.camera.zoom')}
        value={zoom}
        valueText={formatMultiplier(zoom)}
        minimumValue={MIN_ZOOM}
        maximumValue={Math.max(confirmed.maxZoom, MIN_ZOOM + ZOOM_STEP)}
        step={ZOOM_STEP}
        isPending={zoom !== confirmed.zoom}
        disabled={isDisabled || confirmed.maxZoom === MIN_ZOOM}
        onChange={(nextZoom) => onChange({ zoom: nextZoom })}
      />
      <SegmentedControl
        variant="inset"
        label={t('common.camera.quality')}
        options={QUALITIES.map((value) => ({ value, label: t(`common.quality.${value}`) }))}
        value={confirmed.quality}
        pendingValue={quality === confirmed.quality ? null : quality}
        disabled={isDisabled}
        onChange={(nextQuality) => onChange({ quality: nextQuality })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.sm } });
