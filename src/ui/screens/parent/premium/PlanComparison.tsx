import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FREE_LIMITS, MAX_PAIRED_CAMERAS, PREMIUM_LIMITS } from '../../../../core/models/limits';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ListSection } from '../../../components/ListSection';
import { layoutStyles } from '../../../theme/layoutStyles';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';

const BENEFITS = [
  { name: 'liveCameras', free: FREE_LIMITS.maxLiveCameras, premium: PREMIUM_LIMITS.maxLiveCameras },
  { name: 'viewers', free: FREE_LIMITS.maxViewersPerCamera, premium: PREMIUM_LIMITS.maxViewersPerCamera },
  { name: 'pairedCameras', free: MAX_PAIRED_CAMERAS, premium: MAX_PAIRED_CAMERAS },
  { name: 'alerts', free: 'included', premium: 'included' },
] as const;

type Allowance = number | 'included';

export function PlanComparison(): ReactElement {
  const { t } = useTranslation();
  const describeAllowance = (allowance: Allowance): string =>
    allowance === 'included' ? t('premium.included') : String(allowance);
  return (
    <ListSection>
      <View aria-hidden>
        <TableRow
          freeCell={
            <AppText variant="caption" color="textSecondary">
              {t('premium.free')}
            </AppText>
          }
          premiumCell={
            <AppText variant="caption" color="premium">
              {t('common.premium')}
            </AppText>
          }
        />
      </View>
      {BENEFITS.map(({ name, free, premium }) => {
        const benefit = t(`premium.benefits.${name}`);
        const values = { benefit, free: describeAllowance(free), premium: describeAllowance(premium) };
        return (
          <View key={name} accessible role="group" aria-label={t('premium.comparison', values)}>
            <TableRow
              label={benefit}
              freeCell={<AllowanceValue allowance={free} isPremium={false} />}
              premiumCell={<AllowanceValue allowance={premium} isPremium />}
            />
          </View>
        );
      })}
    </ListSection>
  );
}

interface TableRowProps {
  label?: string;
  freeCell: ReactNode;
  premiumCell: ReactNode;
}

/** With large text, the label takes a line of its own. */
function TableRow({ label, freeCell, premiumCell }: TableRowProps): ReactElement {
  const { isCompactHeight, isLargeText, isPhoneLandscape } = useLayout();
  const cellStyle = [layoutStyles.center, isLargeText ? layoutStyles.fill : styles.cell];
  return (
    <View style={[styles.row, isCompactHeight && styles.compactRow, isPhoneLandscape && styles.landscapeRow]}>
      {label !== undefined && (
        <AppText style={isLargeText ? styles.fullWidth : layoutStyles.fill}>{label}</AppText>
      )}
      <View style={[styles.cells, isLargeText && styles.fullWidth]}>
        <View style={cellStyle}>{freeCell}</View>
        <View style={cellStyle}>{premiumCell}</View>
      </View>
    </View>
  );
}

function AllowanceValue({
  allowance,
  isPremium,
}: {
  allowance: Allowance;
  isPremium: boolean;
}): ReactElement {
  const color = isPremium ? 'premium' : 'textSecondary';
  if (allowance === 'included') return <Icon icon={Check} color={color} />;
  return (
    <AppText variant={isPremium ? 'bodyStrong' : 'body'} color={color}>
      {allowance}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: spacing.lg,
  },
  compactRow: { paddingVertical: spacing.md },
  landscapeRow: { paddingVertical: spacing.sm },
  cells: { flexDirection: 'row' },
  cell: { width: 60 },
  fullWidth: { width: '100%' },
});
