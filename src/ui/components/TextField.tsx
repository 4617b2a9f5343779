import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/metrics';
import { typography } from '../theme/typography';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends Omit<TextInputProps, 'value' | 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string | null;
}

/**
 * Uncontrolled: pass `defaultValue` and `onChangeText`. Props reach a sheet's content one commit late, and a
 * stale `value` would cancel the composition of a Japanese or Chinese keyboard.
 */
export function TextField({ label, error, defaultValue, ...inputProps }: TextFieldProps): ReactElement {
  const [text, setText] = useState(defaultValue ?? '');
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  function handleChangeText(nextText: string): void {
    setText(nextText);
    inputProps.onChangeText?.(nextText);
  }

  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        enterKeyHint="done"
        disableFullscreenUI
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        selectionColor={colors.nightAccent}
        {...inputProps}
        value={text}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, Boolean(error) && styles.invalid]}
      />
      {Boolean(error) && (
        <AppText role="alert" variant="detail" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderRadius: radii.md,
    borderColor: colors.border,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.surfaceRaised,
    color: colors.textPrimary,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.bodyStrong.fontSize,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
