import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { opacities, sizes, spacing } from '../theme/metrics';
import { AppText } from './AppText';

const THUMB_SIZE = 24;

interface SliderRowProps {
  label: string;
  valueText: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  step?: number;
  onChange: (value: number) => void;
  /** Highlights `valueText` until the value is confirmed. */
  isPending?: boolean;
  disabled?: boolean;
}

export function SliderRow({
  label,
  valueText,
  value,
  onChange,
  isPending = false,
  disabled = false,
  ...rangeProps
}: SliderRowProps): ReactElement {
  // The native slider moves its thumb whenever `value` changes, so a late confirmation must not reach it
  // during a drag.
  const [dragValue, setDragValue] = useState<number | null>(null);

  function handleValueChange(nextValue: number): void {
    setDragValue((currentValue) => (currentValue === null ? null : nextValue));
    onChange(nextValue);
  }

  return (
    <View aria-disabled={disabled} style={[styles.row, disabled && styles.disabled]}>
      <AppText variant="detail" color="textSecondary">
        {label}
      </AppText>
      <Slider
        {...rangeProps}
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        aria-valuenow={Math.round(value)}
        aria-valuetext={valueText}
        value={dragValue ?? value}
        disabled={disabled}
        onValueChange={handleValueChange}
        onSlidingStart={() => setDragValue(value)}
        onSlidingComplete={() => setDragValue(null)}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.selected}
        thumbTintColor={colors.textPrimary}
        thumbSize={THUMB_SIZE}
        style={styles.slider}
      />
      <AppText
        variant="detail"
        color={isPending ? 'accent' : 'textPrimary'}
        align="right"
        style={styles.value}
      >
        {valueText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  slider: { flexGrow: 1, flexBasis: 96, height: sizes.minTouchTarget },
  value: { minWidth: 32, fontVariant: ['tabular-nums'] },
  disabled: { opacity: opacities.disabled },
});
