import { View } from 'react-native';
import type { PlatformViews } from '../../../src/ui/PlatformViews';

/** The `video` element exposes its track and its view preferences as props. */
export const standInViews: PlatformViews = {
  VideoView: (props) => <View {...props} testID="video" />,
  QrScanner: () => <View testID="qr-scanner" />,
};
