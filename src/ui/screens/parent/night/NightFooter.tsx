import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { useParentServices } from '../../../contexts';
import { layoutStyles } from '../../../theme/layoutStyles';
import { spacing } from '../../../theme/metrics';
import { useLockView } from '../lock/useLockView';
import { useSnoozeOffer } from '../sound/useSnoozeOffer';

const MAX_HINT_SCALE = 1.3;

export function NightFooter({ hasHint }: { hasHint: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { liveView } = useParentServices();
  const { isLocked } = useSnapshot(liveView.state);
  const snoozeOffer = useSnoozeOffer();
  const lockView = useLockView();
  if (isLocked) return hasHint ? <Hint text={t('night.lockedHint')} /> : null;
  return (
    <View style={[layoutStyles.column, layoutStyles.row, styles.footer]}>
      <IconButton
        variant="night"
        icon={X}
        label={t('night.leave')}
        onPress={() => liveView.setNightMode(false)}
      />
      <View style={layoutStyles.fill}>
        {snoozeOffer && (
          <Button
            isCompact
            variant="night"
            label={t('monitor.sound.snooze')}
            onPress={snoozeOffer.snoozeCameras}
          />
        )}
        {hasHint && (
          <Touchable onPress={() => liveView.startNightPreview()} style={layoutStyles.center}>
            <Hint text={t('night.hint')} />
          </Touchable>
        )}
      </View>
      <IconButton variant="night" icon={Lock} label={t('monitor.controls.lock')} onPress={lockView} />
    </View>
  );
}

function Hint({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="detail" color="nightAccent" align="center" maxFontSizeMultiplier={MAX_HINT_SCALE}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
});
