import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { router, Stack, usePathname } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { enableScreens } from 'react-native-screens';
import { AwakeWhileBusy } from '@/components/shell/AwakeWhileBusy';
import { ChangeHost } from '@/components/change/ChangeHost';
import { Coverable } from '@/components/overlays/Coverable';
import { SiteGuard } from '@/components/shell/SiteGuard';
import { ToastHost } from '@/components/overlays/ToastHost';
import { paperTheme } from '@/constants/paperTheme';
import { colors } from '@/constants/theme';
import { log } from '@/platform/log';
import { currentSite, resumeLastSite } from '@/store/openSite';

export { CrashScreen as ErrorBoundary } from '@/components/states/CrashScreen';

// As on a phone. Without it, a browser lays out and paints every tab that has been visited.
if (Platform.OS === 'web') enableScreens();
void SplashScreen.preventAutoHideAsync();
// Otherwise the first list of devices waits for it. If this fails, each icon tries again.
MaterialCommunityIcons.loadFont().catch(log.catching('loading icons'));

export default function AppFrame(): ReactElement | null {
  const [ready, setReady] = useState(false);
  useEffect(() => void resumeLastSite().then(() => setReady(true)), []);

  if (!ready) return null;
  return (
    <GestureHandlerRootView style={styles.page}>
      <PaperProvider theme={paperTheme}>
        <StatusBar style="dark" />
        <Coverable>
          <Stack
            screenOptions={{ headerShown: false, contentStyle: styles.page }}
            screenLayout={({ route, children }) => <SiteGuard route={route.name}>{children}</SiteGuard>}
          />
        </Coverable>
        <ChangeHost />
        <ToastHost />
        <AwakeWhileBusy />
        <FirstScreen />
      </PaperProvider>
    </GestureHandlerRootView>
  );
}

/** Starts on the site that was open last. Kept apart, so that a change of path does not redraw the whole frame. */
function FirstScreen(): null {
  const pathname = usePathname();
  const reveal = useEffectEvent(() => {
    const open = currentSite();
    const settingUp = open?.openSetup || open?.adoptions.some(({ state }) => state === 'running');
    if (pathname === '/' && open) router.replace(settingUp ? '/setup/finish' : '/overview');
    SplashScreen.hide();
  });
  useEffect(() => reveal(), []);
  return null;
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: colors.page } });
