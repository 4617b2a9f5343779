import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { colors, type ColorName } from '../theme/colors';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

/** Decorative: the adjacent text says what is in progress. */
export function Spinner({ color = 'accent', size = 'small' }: SpinnerProps): ReactElement {
  return (
    <View aria-hidden>
      <ActivityIndicator color={colors[color]} size={size} />
    </View>
  );
}
