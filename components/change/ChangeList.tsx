import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { AppText } from '@/components/display/AppText';

export function ChangeList({ changes, quiet }: { changes: string[]; quiet?: boolean }): ReactElement {
  return (
    <View style={styles.list}>
      {changes.map((change, index) => (
        <AppText key={index} variant={quiet ? 'secondary' : 'title'}>
          {change}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.xs } });
