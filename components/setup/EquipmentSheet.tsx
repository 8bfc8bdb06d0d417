import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/display/AppText';
import { Sheet } from '@/components/overlays/Sheet';
import { space } from '@/constants/theme';

const ANSWERS = [
  [
    'Equipment that works',
    'Access points, routers and switches that run OpenWrt 24.10 or 25.12, a free system that replaces the maker’s own. Your internet provider’s router can stay as it is.',
  ],
  [
    'How a box gets OpenWrt',
    'Some are sold with it. For others, look up the exact model and version in the Table of Hardware at openwrt.org before you buy, and follow its page. That needs a computer and a cable, and Lanward cannot do it for you.',
  ],
  ['It has a Lanward label', 'It is ready, and this phone is all that you need.'],
  [
    'It already runs OpenWrt on your network',
    'No computer is needed. Stay on your usual Wi-Fi and carry on: Lanward finds it, asks for its password and keeps its networks.',
  ],
  [
    'OpenWrt was only just installed, or reset',
    'Its Wi-Fi is off, so a phone cannot reach it. It must be prepared once from a computer, with the script that comes with Lanward, which also makes its label. So must every extender. Whoever supplied it can do that.',
  ],
] as const;

export function EquipmentSheet({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactElement {
  return (
    <Sheet visible={visible} title="What you need" onClose={onClose}>
      {ANSWERS.map(([title, answer]) => (
        <View key={title} style={styles.answer}>
          <AppText variant="title" heading>
            {title}
          </AppText>
          <AppText>{answer}</AppText>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ answer: { gap: space.xs } });
