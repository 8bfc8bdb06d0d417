import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { AppText } from '@/components/display/AppText';
import { Card } from '@/components/layout/Card';
import { IconSquare, type Glyph } from '@/components/display/IconSquare';

interface Props {
  icon: Glyph;
  title: string;
  caption: string;
  onPress: () => void;
}

export function TaskTile({ icon, title, caption, onPress }: Props): ReactElement {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <IconSquare icon={icon} />
      <View style={styles.words}>
        <AppText variant="title">{title}</AppText>
        <AppText variant="caption">{caption}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, minHeight: 140 }, words: { gap: space.xs } });
