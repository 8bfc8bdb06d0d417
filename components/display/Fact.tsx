import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants/theme';
import { AppText } from './AppText';

interface Props {
  icon?: LucideIcon;
  label: string;
  value: string;
}

/** A small label over a value that can be copied. */
export function Fact({ icon: Icon, label, value }: Props): ReactElement {
  return (
    <View style={styles.fact}>
      {Icon && <Icon size={20} color={colors.secondText} />}
      <View style={styles.words}>
        <AppText variant="caption">{label}</AppText>
        <AppText selectable>{value}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
