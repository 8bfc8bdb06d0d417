import { router } from 'expo-router';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants/theme';
import { useOpenSite } from '@/store/openSite';
import { AppText } from '@/components/display/AppText';
import { Header } from './Header';
import { goToSiteList } from '@/components/shell/navigation';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { RoundButton } from '@/components/controls/RoundButton';
import { Tappable } from '@/components/controls/Tappable';

/** The header of every tab. The site's name leads to the site list. */
export function SiteHeader({ title, action }: { title: string; action?: ReactElement }): ReactElement {
  const name = useOpenSite((open) => open.site.name);
  return (
    <>
      <Header
        title={title}
        subtitle={
          <Tappable aria-label={`${name}: all sites`} onPress={goToSiteList} style={styles.site}>
            <AppText variant="label" tone="accent" numberOfLines={1} style={styles.name}>
              {name}
            </AppText>
            <View>
              <ChevronsUpDown size={16} color={colors.accent} />
            </View>
          </Tappable>
        }
        action={
          <View style={styles.actions}>
            <RoundButton
              icon={Settings}
              label="Site settings"
              tone="neutral"
              onPress={() => router.push('/settings')}
            />
            {action}
          </View>
        }
      />
      <OfflineBanner />
    </>
  );
}

const styles = StyleSheet.create({
  // The target reaches into the header's padding, so that the name sits close under the title.
  site: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    marginVertical: -space.md,
  },
  actions: { flexDirection: 'row', gap: space.sm },
  name: { flexShrink: 1 },
});
