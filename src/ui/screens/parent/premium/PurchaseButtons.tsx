import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import type { PurchaseAction, PurchaseResult } from '../../../../core/profile/PlanService';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useAppServices } from '../../../contexts';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';

const ACTIONS: readonly PurchaseAction[] = ['buy', 'restore'];

interface PurchaseFailure {
  action: PurchaseAction;
  result: Exclude<PurchaseResult, 'owned'>;
}

export function PurchaseButtons(): ReactElement {
  const { t } = useTranslation();
  const { plan, platform } = useAppServices();
  const { pendingAction } = useSnapshot(plan.state);
  const { isCompactHeight, isLargeText } = useLayout();
  const [failure, setFailure] = useState<PurchaseFailure | null>(null);
  const failureMessage = failure && t(`premium.${failure.result}.${failure.action}`);
  const isSingleRow = isCompactHeight && !isLargeText;
  useAnnouncement(failureMessage);

  async function startPurchase(action: PurchaseAction): Promise<void> {
    setFailure(null);
    const result = await plan.purchase(action);
    platform.haptics.playFeedback(result === 'owned' ? 'success' : 'error');
    if (result !== 'owned') setFailure({ action, result });
  }

  function renderButton(action: PurchaseAction): ReactElement {
    const isPending = pendingAction === action;
    return (
      <Button
        key={action}
        label={isPending ? t(`premium.pending.${action}`) : t(`premium.${action}`)}
        variant={action === 'buy' ? 'premium' : 'plain'}
        isBusy={isPending}
        disabled={pendingAction !== null}
        onPress={() => void startPurchase(action)}
        style={isSingleRow && styles.rowButton}
      />
    );
  }

  return (
    <>
      {failureMessage !== null && (
        <AppText role="alert" variant="detail" color="danger" align="center">
          {failureMessage}
        </AppText>
      )}
      <View style={isSingleRow ? styles.row : styles.column}>{ACTIONS.map(renderButton)}</View>
    </>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  rowButton: { flexGrow: 1 },
});
