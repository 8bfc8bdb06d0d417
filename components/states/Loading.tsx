import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants/theme';
import { AppText } from '@/components/display/AppText';

export function Loading({ label }: { label: string }): ReactElement {
  return (
    <View role="status" style={styles.loading}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText variant="secondary" center>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ loading: { alignItems: 'center', gap: space.sm, padding: space.lg } });
