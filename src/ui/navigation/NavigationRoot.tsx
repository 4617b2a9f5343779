import { NavigationContainer } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { navigationTheme } from '../theme/navigationTheme';
import type { Routes } from './Stack';

export function NavigationRoot(props: ComponentProps<typeof NavigationContainer<Routes>>): ReactElement {
  return <NavigationContainer<Routes> theme={navigationTheme} {...props} />;
}
