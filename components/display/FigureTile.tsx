import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { AppText } from './AppText';
import { Card } from '@/components/layout/Card';
import { IconSquare, type Glyph } from './IconSquare';

interface Props {
  icon: Glyph;
  label: string;
  value: string;
  note?: string;
  tone?: Tone;
  onPress?: () => void;
}

export function FigureTile({ icon, label, value, note, tone, onPress }: Props): ReactElement {
  return (
    <Card onPress={onPress} label={`${label}: ${value}${note ? `, ${note}` : ''}`} style={styles.tile}>
      <IconSquare icon={icon} tone={tone} />
      <View>
        <AppText variant="secondary">{label}</AppText>
        <AppText variant="header">{value}</AppText>
        {note ? <AppText variant="caption">{note}</AppText> : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 } });
