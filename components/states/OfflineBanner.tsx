import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, space, tones } from '@/constants/theme';
import { useOpenSite } from '@/store/openSite';
import { momentInWords } from '@/utils/format';
import { AppText } from '@/components/display/AppText';
import { Notice } from './Notice';
import { useNow } from '@/components/hooks/useNow';

/** Draws nothing while the site answers and refuses nothing. */
export function OfflineBanner(): ReactElement | null {
  const since = useOpenSite((open) => open.status.offlineSince);
  const site = useOpenSite((open) => open.site);
  const refusal = useOpenSite((open) => open.status.refusal);
  const now = useNow();
  if (!since) return <Notice tone="warning" message={refusal} />;
  const nextStep = site.mode === 'local' ? 'Join the site’s Wi-Fi or check its power' : 'Check this phone’s connection';
  return (
    <View role="alert" style={styles.banner}>
      <View style={styles.line}>
        <WifiOff size={20} color={tones.warning.ink} />
        <View style={styles.words}>
          <AppText variant="label">Offline since {momentInWords(since, site.timeZone, now)}</AppText>
          <AppText variant="caption">Showing the last data. {nextStep} to make changes.</AppText>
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
  words: { flex: 1 },
});
