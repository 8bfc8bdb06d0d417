import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { AppText } from '@/components/display/AppText';

/** The first change is the one that was asked for, and the rest mostly follow from it. */
export function ChangeList({ changes, quiet }: { changes: string[]; quiet?: boolean }): ReactElement {
  return (
    <View style={quiet ? styles.close : styles.apart}>
      {changes.map((change, index) => (
        <AppText key={index} variant={quiet ? 'secondary' : index === 0 ? 'title' : 'body'}>
          {change}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ close: { gap: space.xs }, apart: { gap: space.sm } });
