import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAndroidBack } from '../../../components/useAndroidBack';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useAppServices } from '../../../contexts';
import { layoutStyles } from '../../../theme/layoutStyles';
import { useStatusMessages } from '../live/useStatusMessages';

/** While `isLocked`, `children` stay visible and receive no touch, screen-reader action or Android Back. */
export function LockGuard({ isLocked, children }: { isLocked: boolean; children: ReactNode }): ReactElement {
  return (
    <>
      <View collapsable={false} aria-hidden={isLocked} style={[layoutStyles.fill, isLocked && styles.locked]}>
        {children}
      </View>
      {isLocked && <LockOverlay />}
    </>
  );
}

function LockOverlay(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAppServices().platform;
  const statusMessages = useStatusMessages().map(({ message }) => message);
  // As a later sibling of the navigator, this subscribes after it and has priority, also on a locked restart.
  useAndroidBack(() => haptics.playFeedback('error'));
  useAnnouncement(t('monitor.lock.locked'));
  return (
    <View
      accessible
      role="img"
      aria-label={[t('monitor.lock.locked'), ...statusMessages].join('\n')}
      testID="lock-overlay"
      style={StyleSheet.absoluteFill}
    >
      <StatusBar hidden style="light" />
    </View>
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'none' } });
