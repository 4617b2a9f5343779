import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Spinner } from '../../../components/Spinner';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { layoutStyles } from '../../../theme/layoutStyles';
import { spacing } from '../../../theme/metrics';

export function ProgressLine({ text }: { text: string }): ReactElement {
  useAnnouncement(text);
  return (
    <View style={[layoutStyles.row, styles.line]}>
      <Spinner />
      <AppText variant="detail" color="textSecondary" style={layoutStyles.shrink}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'center', gap: spacing.sm } });
