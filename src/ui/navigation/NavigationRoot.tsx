import { NavigationContainer } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentProps, ReactElement } from 'react';
import { navigationTheme } from '../theme/navigationTheme';
import type { Routes } from './Stack';

export const screenOptions: NativeStackNavigationOptions = { headerShown: false };

export function NavigationRoot(props: ComponentProps<typeof NavigationContainer<Routes>>): ReactElement {
  return <NavigationContainer<Routes> theme={navigationTheme} {...props} />;
}
