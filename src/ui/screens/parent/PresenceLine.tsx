import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { StatusDot } from '../../components/StatusDot';
import { layoutStyles } from '../../theme/layoutStyles';

interface PresenceLineProps {
  text: string;
  /** Fills the dot with the success color. */
  isVerified: boolean;
}

export function PresenceLine({ text, isVerified }: PresenceLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <StatusDot color={isVerified ? 'success' : 'textSecondary'} isHollow={!isVerified} />
      <AppText variant="detail" color="textSecondary" style={layoutStyles.shrink}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
});
