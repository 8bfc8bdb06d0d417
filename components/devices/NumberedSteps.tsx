import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/display/AppText';
import { radius, space, tones } from '@/constants/theme';

export function NumberedSteps({ steps }: { steps: string[] }): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} role="listitem" style={styles.step}>
          <View style={styles.disc}>
            <AppText variant="label" tone="accent">
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.words}>{step}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  disc: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: tones.accent.tint,
  },
  words: { flex: 1, paddingTop: 3 },
});
