import { useNavigationContainerRef } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSnapshot } from 'valtio';
import { OverlayHost } from '../../components/OverlayHost';
import { useParentServices } from '../../contexts';
import { NavigationRoot } from '../../navigation/NavigationRoot';
import { Stack, type Routes } from '../../navigation/Stack';
import { useScreenOptions } from '../../navigation/useScreenOptions';
import { renderSettingsScreens } from '../settings/renderSettingsScreens';
import { ActivityScreen } from './activity/ActivityScreen';
import { AddCameraScreen } from './addCamera/AddCameraScreen';
import { CameraListScreen } from './cameraList/CameraListScreen';
import { GridScreen } from './grid/GridScreen';
import { getInitialRoutes, getLiveScreens } from './live/liveRoutes';
import { PremiumScreen } from './premium/PremiumScreen';
import { SingleViewScreen } from './singleView/SingleViewScreen';

/** The Parent Device's screens. The core starts monitoring and video from the stack that this reports. */
export function ParentNavigator(): ReactElement {
  const screenOptions = useScreenOptions();
  const isMotionReduced = useReducedMotion();
  const { liveView } = useParentServices();
  const { isLocked, isNightMode } = useSnapshot(liveView.state);
  const navigationRef = useNavigationContainerRef<Routes>();
  const [initialState] = useState(() => ({ routes: getInitialRoutes(liveView.state) }));
  const isImmersive = isLocked || isNightMode;

  function reportScreens(): void {
    liveView.setScreens(getLiveScreens(navigationRef.getRootState()?.routes ?? []));
  }

  return (
    <NavigationRoot
      ref={navigationRef}
      initialState={initialState}
      onReady={reportScreens}
      onStateChange={reportScreens}
    >
      <OverlayHost>
        <Stack.Navigator
          screenOptions={{
            ...screenOptions,
            gestureEnabled: !isImmersive,
            autoHideHomeIndicator: isImmersive,
            navigationBarHidden: isImmersive,
          }}
        >
          <Stack.Screen name="CameraList" component={CameraListScreen} />
          <Stack.Screen name="AddCamera" component={AddCameraScreen} />
          <Stack.Screen name="Grid" component={GridScreen} />
          <Stack.Screen name="SingleView" component={SingleViewScreen} />
          <Stack.Screen name="Activity" component={ActivityScreen} />
          <Stack.Screen
            name="Premium"
            component={PremiumScreen}
            options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
          />
          {renderSettingsScreens('parent')}
        </Stack.Navigator>
      </OverlayHost>
    </NavigationRoot>
  );
}
