import { Tabs } from 'expo-router/js-tabs';
import Bell from 'lucide-react-native/icons/bell';
import Gauge from 'lucide-react-native/icons/gauge';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Router from 'lucide-react-native/icons/router';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StillWhileHidden } from '@/components/shell/StillWhileHidden';
import { TapShield } from '@/components/shell/TapShield';
import { colors, sizes, systemFont, textStyles, tones } from '@/constants/theme';
import { useOpenSite } from '@/store/openSite';

const TABS = [
  { name: 'overview', title: 'Overview', Icon: Gauge },
  { name: 'devices', title: 'Devices', Icon: Router },
  { name: 'network', title: 'Network', Icon: Wifi },
  { name: 'alerts', title: 'Alerts', Icon: Bell },
  { name: 'more', title: 'More', Icon: LayoutGrid },
];

export default function SiteTabs(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const barHeight = sizes.tall + 4 + bottom;
  const urgent = useOpenSite(
    ({ alerts }) => alerts.filter((alert) => !alert.acknowledged && alert.severity !== 'info').length,
  );
  const badge = urgent > 99 ? '99+' : urgent || undefined;
  return (
    <>
      <Tabs
        screenLayout={({ children }) => <StillWhileHidden>{children}</StillWhileHidden>}
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: colors.accent,
          tabBarInactiveTintColor: colors.secondText,
          tabBarLabelStyle: styles.label,
          tabBarBadgeStyle: styles.badge,
          tabBarStyle: [styles.bar, { height: barHeight }],
        }}
      >
        {TABS.map(({ name, title, Icon }) => {
          const tabBarBadge = name === 'alerts' ? badge : undefined;
          return (
            <Tabs.Screen
              key={name}
              name={name}
              options={{
                title,
                tabBarBadge,
                tabBarAccessibilityLabel: tabBarBadge ? `${title}, ${tabBarBadge} open` : title,
                tabBarIcon: ({ color }) => <Icon size={24} color={color} />,
              }}
            />
          );
        })}
      </Tabs>
      <TapShield height={barHeight} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderTopColor: colors.divider },
  label: {
    ...systemFont,
    fontSize: textStyles.caption.fontSize,
    lineHeight: textStyles.caption.lineHeight,
    fontWeight: '500',
  },
  badge: { ...systemFont, backgroundColor: tones.danger.ink, color: colors.onAccent },
});
