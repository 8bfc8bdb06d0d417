import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, space, tones } from '@/constants/theme';
import { useOpenSite, useSiteApi } from '@/store/openSite';
import { usePhoneObstacle, type PhoneObstacle } from '@/store/phoneObstacle';
import { momentInWords } from '@/utils/format';
import { AppText } from '@/components/display/AppText';
import { SettingsButton } from '@/components/devices/SettingsButton';
import { Notice } from './Notice';
import { useNow } from '@/components/hooks/useNow';

const OBSTACLES: Record<PhoneObstacle, string> = {
  permission: 'Local network access is off. In settings, turn on Local Network for Lanward.',
  vpn: 'This phone’s VPN may be hiding the site. Turn it off, or let it reach the local network.',
};

/** Draws nothing while the site answers and refuses nothing. */
export function OfflineBanner(): ReactElement | null {
  const since = useOpenSite((open) => open.status.offlineSince);
  const site = useOpenSite((open) => open.site);
  const refusal = useOpenSite((open) => open.status.refusal);
  const obstacle = usePhoneObstacle(useSiteApi());
  const now = useNow();
  if (!since) return <Notice tone="warning" message={refusal} />;
  const nextStep = site.mode === 'local' ? 'Join the site’s Wi-Fi or check its power' : 'Check this phone’s connection';
  return (
    <View role="alert" style={styles.banner}>
      <View style={styles.line}>
        <WifiOff size={20} color={tones.warning.ink} />
        <View style={styles.words}>
          <AppText variant="label">Offline since {momentInWords(since, site.timeZone, now)}</AppText>
          <AppText variant="caption">
            Showing the last data. {obstacle ? OBSTACLES[obstacle] : `${nextStep} to make changes.`}
          </AppText>
          {obstacle === 'permission' && <SettingsButton page="app" kind="secondary" />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: tones.warning.tint },
  line: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1, gap: space.xs },
});
