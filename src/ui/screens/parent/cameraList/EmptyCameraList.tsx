import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { MoonIllustration } from '../../../components/MoonIllustration';
import { colors } from '../../../theme/colors';
import { layoutStyles } from '../../../theme/layoutStyles';
import { radii, spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';

const STEPS = ['openApp', 'chooseRole', 'enterPin'] as const;
/** Keeps each number's circle round. */
const MAX_NUMBER_SCALE = 1.4;

export function EmptyCameraList(): ReactElement {
  const { t } = useTranslation();
  const { isCompactHeight, isLargeText, isPhoneLandscape } = useLayout();
  return (
    <View style={[styles.container, isPhoneLandscape && layoutStyles.row]}>
      <MoonIllustration width={isCompactHeight || isLargeText ? 160 : 260} />
      <View style={[styles.instructions, isPhoneLandscape && layoutStyles.fill]}>
        <AppText role="heading" variant="title" align="center">
          {t('cameras.empty.title')}
        </AppText>
        <Card style={!isCompactHeight && styles.spaciousCard}>
          {STEPS.map((step, index) => (
            <Step key={step} stepNumber={index + 1} text={t(`cameras.empty.${step}`)} />
          ))}
        </Card>
      </View>
    </View>
  );
}

function Step({ stepNumber, text }: { stepNumber: number; text: string }): ReactElement {
  return (
    <View accessible style={layoutStyles.row}>
      <View style={[layoutStyles.center, styles.stepNumber]}>
        <AppText variant="label" color="accent" maxFontSizeMultiplier={MAX_NUMBER_SCALE}>
          {stepNumber}
        </AppText>
      </View>
      <AppText style={layoutStyles.fill}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  instructions: { gap: spacing.md },
  spaciousCard: { gap: spacing.screen, paddingVertical: spacing.screen },
  stepNumber: {
    minWidth: 28,
    minHeight: 28,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
});
