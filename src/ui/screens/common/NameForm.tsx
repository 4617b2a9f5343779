import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_NAME_LENGTH, parseName } from '../../../core/models/name';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useAppServices } from '../../contexts';
import { spacing } from '../../theme/metrics';

interface NameFormProps {
  initialName: string;
  submitLabel: string;
  /** Receives only a valid, normalized name. */
  onSubmit: (name: string) => void;
  onChangeText?: (text: string) => void;
}

export function NameForm({ initialName, submitLabel, onSubmit, onChangeText }: NameFormProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAppServices().platform;
  const [text, setText] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const result = parseName(text);
  // An empty field is a normal step while a name is replaced, so it is an error only after a submit.
  const isErrorShown = result.status === 'invalid' && (hasSubmitted || result.reason !== 'empty');

  function updateText(nextText: string): void {
    setText(nextText);
    onChangeText?.(nextText);
  }

  function submitName(): void {
    setHasSubmitted(true);
    if (result.status === 'valid') onSubmit(result.name);
    else haptics.playFeedback('error');
  }

  return (
    <View style={styles.form}>
      <TextField
        label={t('common.name.label')}
        error={isErrorShown ? t(`common.name.${result.reason}`, { maxLength: MAX_NAME_LENGTH }) : null}
        defaultValue={initialName}
        autoFocus
        selectTextOnFocus
        autoComplete="off"
        autoCorrect={false}
        submitBehavior="submit"
        onChangeText={updateText}
        onSubmitEditing={submitName}
      />
      <Button label={submitLabel} onPress={submitName} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.lg } });
