import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { IconButton } from '../../../components/IconButton';
import { layoutStyles } from '../../../theme/layoutStyles';
import { sizes } from '../../../theme/metrics';

/** `labeled` shows the label beneath the button. The others show only the icon, on that fill. */
export type ViewActionVariant = 'labeled' | 'scrim' | 'surface';

export interface CameraActionProps {
  cameraId: string;
  variant: ViewActionVariant;
}

export function ViewAction({
  variant,
  isActive,
  ...buttonProps
}: ComponentProps<typeof ActionButton> & { variant: ViewActionVariant }): ReactElement {
  return variant === 'labeled' ? (
    <ActionButton isActive={isActive} style={layoutStyles.fill} {...buttonProps} />
  ) : (
    <IconButton variant={isActive ? 'accent' : variant} style={styles.iconButton} {...buttonProps} />
  );
}

const styles = StyleSheet.create({ iconButton: { width: sizes.control, height: sizes.control } });
