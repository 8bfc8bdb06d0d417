import { Linking, Platform } from 'react-native';

export const openAppSettings = (): Promise<void> => Linking.openSettings();

/** iOS has no public link to its Wi-Fi page: this opens Settings, and the owner goes back to Wi-Fi from there. */
export const openWifiSettings = (): Promise<void> =>
  Platform.OS === 'android' ? Linking.sendIntent('android.settings.WIFI_SETTINGS') : Linking.openSettings();
