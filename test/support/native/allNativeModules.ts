// Installs every native module that createNativePlatform needs and jest-expo does not provide.
import './localModules';
import './nativeBackgroundActions';
import './nativeNotifyKit';
import './nativeSqlite';
import './nativeTcpSocket';
import './nativeWebRtc';
import './nativeZeroconf';
