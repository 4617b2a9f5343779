import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OverlayHost } from '../../components/OverlayHost';
import { useBabyServices } from '../../contexts';
import { NavigationRoot } from '../../navigation/NavigationRoot';
import { Stack } from '../../navigation/Stack';
import { useScreenOptions } from '../../navigation/useScreenOptions';
import { layoutStyles } from '../../theme/layoutStyles';
import { renderSettingsScreens } from '../settings/renderSettingsScreens';
import { BabyHomeScreen } from './home/BabyHomeScreen';
import { DimLayer } from './layers/DimLayer';
import { NightLightLayer } from './layers/NightLightLayer';
import { useActiveLayer } from './layers/useActiveLayer';
import { ViewerAnnouncer } from './viewers/ViewerAnnouncer';

export function BabyRoot(): ReactElement {
  const screenOptions = useScreenOptions();
  const { screen } = useBabyServices();
  const activeLayer = useActiveLayer();

  function observeTouch(): boolean {
    screen.restartAutoDimTimer();
    // False leaves the touch to the control beneath it.
    return false;
  }

  return (
    <View style={layoutStyles.fill} onStartShouldSetResponderCapture={observeTouch}>
      <View collapsable={false} aria-hidden={activeLayer !== null} style={layoutStyles.fill}>
        <NavigationRoot>
          <OverlayHost>
            <Stack.Navigator screenOptions={screenOptions}>
              <Stack.Screen name="BabyHome" component={BabyHomeScreen} />
              {renderSettingsScreens('baby')}
            </Stack.Navigator>
          </OverlayHost>
        </NavigationRoot>
      </View>
      {activeLayer === 'dim' && <DimLayer />}
      {activeLayer === 'nightLight' && <NightLightLayer />}
      <ViewerAnnouncer />
    </View>
  );
}
