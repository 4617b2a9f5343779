import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PinCell } from './PinCell';

interface PinDisplayProps {
  pin: string;
  /** Screen readers hear `label`, then each digit: "PIN 4 8 2 9 1 6". */
  label: string;
  testID?: string;
}

export function PinDisplay({ pin, label, testID }: PinDisplayProps): ReactElement {
  const digits = Array.from(pin);
  return (
    <View accessible role="img" aria-label={[label, ...digits].join(' ')} testID={testID} style={styles.row}>
      {digits.map((digit, index) => (
        <PinCell key={index} index={index} digit={digit} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', justifyContent: 'center' } });
