import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSnapshot } from 'valtio';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { useParentServices } from '../../../contexts';
import { useStackNavigation } from '../../../navigation/Stack';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { useHasControls } from './useHasControls';

export function LiveHeader({ title, onStop }: { title: string; onStop: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isLocked } = useSnapshot(useParentServices().liveView.state);
  const { isLargeText } = useLayout();
  const hasControls = useHasControls();
  // A full header and a panel, both with large text, would leave no room for the picture.
  if (isLargeText && !hasControls) {
    return (
      <AppText role="heading" variant="label" align="center" numberOfLines={1} style={styles.compactTitle}>
        {title}
      </AppText>
    );
  }
  if (isLocked) return <Header title={title} titleIcon={Lock} />;
  return (
    <Header
      title={title}
      onBack={() => navigation.goBack()}
      trailing={
        hasControls && <Button isCompact variant="surface" label={t('common.stop')} onPress={onStop} />
      }
    />
  );
}

const styles = StyleSheet.create({
  compactTitle: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
