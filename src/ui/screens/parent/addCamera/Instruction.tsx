import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Pill } from '../../../components/Pill';
import { spacing } from '../../../theme/metrics';

interface InstructionProps {
  title: string;
  message: string;
  badgeLabel?: string;
}

export function Instruction({ title, message, badgeLabel }: InstructionProps): ReactElement {
  return (
    <View style={styles.instruction}>
      {badgeLabel !== undefined && (
        <Pill label={badgeLabel} tone="accent" variant="tint" style={styles.badge} />
      )}
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ instruction: { gap: spacing.sm }, badge: { alignSelf: 'center' } });
