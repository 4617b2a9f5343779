import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type CSSProperties, type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../src/ui/components/ActionButton';
import { AppText } from '../../../src/ui/components/AppText';
import { colors } from '../../../src/ui/theme/colors';
import { spacing } from '../../../src/ui/theme/metrics';
import type { BrowserPlatform } from '../BrowserPlatform';
import { LockScreen } from './LockScreen';
import { DEVICE_TOGGLES } from './deviceToggles';

const POLL_INTERVAL_MS = 200;
const SCREEN_WIDTH = 390;
const CONTROL_WIDTH = 88;
const IFRAME_STYLE: CSSProperties = { flex: 1, width: SCREEN_WIDTH, border: 0 };

interface PhoneFrameProps {
  name: string;
  url: string;
  height: number;
}

/** One device in an iframe, beside the controls for its surroundings. */
export function PhoneFrame({ name, url, height }: PhoneFrameProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  // The fakes are not observable, so each poll stores a new wrapper object to render their current values.
  const [{ platform }, setPolledDevice] = useState<{ platform?: BrowserPlatform }>({});

  useEffect(() => {
    const timer = setInterval(() => {
      // `device` is missing while the frame loads.
      const frameWindow: Partial<Window> = iframeRef.current?.contentWindow ?? {};
      setPolledDevice({ platform: frameWindow.device?.platform });
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View role="group" aria-label={name} style={styles.row}>
      <View style={[styles.phone, { height }]}>
        <iframe ref={iframeRef} title={name} src={url} allow="autoplay" style={IFRAME_STYLE} />
        {platform && !platform.lifecycle.isForeground() && <LockScreen platform={platform} />}
      </View>
      <View style={styles.controls}>
        <AppText variant="headline" align="center" style={styles.name}>
          {name}
        </AppText>
        {DEVICE_TOGGLES.map(({ label, icon, isOn, setOn }) => {
          const isActive = platform !== undefined && isOn(platform);
          return (
            <ActionButton
              key={label}
              role="switch"
              aria-checked={isActive}
              label={label}
              icon={icon}
              isActive={isActive}
              disabled={!platform}
              onPress={platform && (() => setOn(platform, !isOn(platform)))}
              style={styles.control}
            />
          );
        })}
        <ActionButton
          label="Restart"
          icon={RotateCcw}
          onPress={() => iframeRef.current?.contentWindow?.location.reload()}
          style={styles.control}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  phone: {
    overflow: 'hidden',
    paddingVertical: spacing.md,
    borderWidth: 6,
    borderRadius: 44,
    borderColor: colors.selected,
    backgroundColor: colors.background,
    boxShadow: `0 24px 60px ${colors.backdrop}`,
  },
  controls: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg, width: 2 * CONTROL_WIDTH },
  name: { width: '100%' },
  control: { width: CONTROL_WIDTH },
});
