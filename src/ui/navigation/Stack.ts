import { useNavigation } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Role } from '../../core/models/role';

/** Every screen, with its parameters. Each role's navigator registers its own. */
export type Routes = {
  RoleChoice: undefined;
  Permissions: { role: Role };

  BabyHome: undefined;

  CameraList: undefined;
  /** "Pair again" also works at the camera limit. */
  AddCamera: { isPairingAgain: boolean } | undefined;
  Grid: undefined;
  SingleView: { cameraId: string };
  Activity: { cameraId: string };
  /** `requestedCameraId` is a camera over the free limit, which starts once Premium is owned. */
  Premium: { requestedCameraId: string } | undefined;

  Settings: undefined;
  Language: undefined;
  Privacy: undefined;
  NightCheck: undefined;
  ConnectionHelp: undefined;
  PairedParents: undefined;
  SoundAlerts: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const Stack = createNativeStackNavigator<Routes>();

export function useStackNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}
