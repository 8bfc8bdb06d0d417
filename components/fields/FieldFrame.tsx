import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { AppText } from '@/components/display/AppText';

export interface FieldWords {
  label: string;
  hint?: string;
  /** Takes the hint's place. */
  error?: string | null;
}

/** The label above a control, and its hint or error below. */
export function FieldFrame({ label, hint, error, children }: FieldWords & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.frame}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? (
        <AppText variant="caption" tone="danger" role="alert">
          {error}
        </AppText>
      ) : hint ? (
        <AppText variant="caption">{hint}</AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: space.sm - 2 } });
