import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/metrics';

/** For the rows over a picture, which pass touches to it except on their buttons. */
export const pictureStyles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
  buttonGroup: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, pointerEvents: 'box-none' },
  trailing: { marginLeft: 'auto' },
});
