import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors, type ColorName } from '../theme/colors';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

/** Decorative: the adjacent text says what is in progress. */
export function Spinner({ color = 'accent', size = 'small' }: SpinnerProps): ReactElement {
  return <ActivityIndicator aria-hidden color={colors[color]} size={size} />;
}
