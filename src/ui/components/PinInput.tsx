import type { ReactElement } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { colors } from '../theme/colors';
import { PinCell } from './PinCell';

interface PinInputProps extends Pick<TextInputProps, 'autoFocus' | 'readOnly' | 'testID'> {
  label: string;
  digitCount: number;
  value: string;
  /** Receives the raw text, which the caller normalizes. */
  onChangeText: (text: string) => void;
  isInvalid?: boolean;
}

export function PinInput({ label, digitCount, isInvalid, ...inputProps }: PinInputProps): ReactElement {
  return (
    <CodeField
      {...inputProps}
      aria-label={label}
      cellCount={digitCount}
      // The default maxLength, cellCount, would truncate a pasted "482 916".
      maxLength={undefined}
      // The system offers Paste only while there is a caret.
      caretHidden={inputProps.value !== ''}
      inputMode="numeric"
      autoComplete="off"
      keyboardAppearance="dark"
      rootStyle={styles.row}
      textInputStyle={styles.hiddenInput}
      renderCell={({ index, symbol, isFocused }) => (
        <PinCell key={index} index={index} digit={symbol} isFocused={isFocused} isInvalid={isInvalid} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  hiddenInput: { color: colors.transparent },
});
