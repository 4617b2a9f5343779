import { useFonts } from 'expo-font';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../src/ui/components/AppText';
import { Button } from '../../../src/ui/components/Button';
import { MoonIllustration } from '../../../src/ui/components/MoonIllustration';
import { colors } from '../../../src/ui/theme/colors';
import { fonts } from '../../../src/ui/theme/fonts';
import { layoutStyles } from '../../../src/ui/theme/layoutStyles';
import { spacing } from '../../../src/ui/theme/metrics';
import { createPermissionStatuses } from '../../fakes/system/FakePermissions';
import { formatDeviceUrl } from '../deviceOptions';
import { PhoneFrame } from './PhoneFrame';
import { loadWorkbenchState, saveWorkbenchState } from './workbenchState';

const MIN_PHONE_HEIGHT = 604;
const MAX_PHONE_HEIGHT = 844;
/** The header and the margins around the phones. */
const RESERVED_HEIGHT = 116;

/** The page that frames the devices. */
export function Workbench(): ReactElement | null {
  const [areFontsLoaded] = useFonts(fonts);
  const [state, setState] = useState(loadWorkbenchState);
  useEffect(() => saveWorkbenchState(state), [state]);
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const phoneHeight = Math.max(MIN_PHONE_HEIGHT, Math.min(MAX_PHONE_HEIGHT, availableHeight));
  const { networkName, deviceCount, needsClick } = state;
  const permissions = createPermissionStatuses('undetermined');

  if (!areFontsLoaded) return null;
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <View style={layoutStyles.row}>
        <MoonIllustration width={88} />
        <View style={layoutStyles.fill}>
          <AppText role="heading" variant="title">
            Private Baby Monitor
          </AppText>
          <AppText variant="detail" color="textSecondary">
            Make one phone the Baby Device and the other the Parent Device, then pair them with the PIN.
          </AppText>
        </View>
        <Button
          label="Add a device"
          icon={Plus}
          variant="secondary"
          isCompact
          onPress={() => setState({ ...state, deviceCount: deviceCount + 1 })}
        />
      </View>
      <View style={styles.devices}>
        {needsClick ? (
          <Button label="Turn on the devices" onPress={() => setState({ ...state, needsClick: false })} />
        ) : (
          Array.from({ length: deviceCount }, (_, index) => (
            <PhoneFrame
              key={index}
              name={`Device ${index + 1}`}
              url={formatDeviceUrl({ deviceNumber: index + 1, networkName, permissions })}
              height={phoneHeight}
            />
          ))
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.surface },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  devices: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
});
