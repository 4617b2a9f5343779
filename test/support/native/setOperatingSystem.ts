import { Platform } from 'react-native';

const projectOperatingSystem = Platform.OS;

afterEach(() => {
  Object.assign(Platform, { OS: projectOperatingSystem });
});

/** Overrides `Platform.OS` until the test ends, for behavior that only one system has. */
export function setOperatingSystem(operatingSystem: 'ios' | 'android') {
  Object.assign(Platform, { OS: operatingSystem });
}
