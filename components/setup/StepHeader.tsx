import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header } from '@/components/layout/Header';
import { colors, space } from '@/constants/theme';
import { WIZARD_STEPS, type WizardStep } from './useWizard';

export function StepHeader({ step, onBack }: { step: WizardStep; onBack?: () => void }): ReactElement {
  const index = WIZARD_STEPS.indexOf(step);
  return (
    <>
      <Header title={`Step ${index + 1} of ${WIZARD_STEPS.length}`} onBack={onBack} />
      <View style={styles.marks}>
        {WIZARD_STEPS.map((name, position) => (
          <View key={name} style={[styles.mark, position <= index && styles.reached]} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', gap: 2, marginTop: -1 },
  mark: { flex: 1, height: space.xs, backgroundColor: colors.divider },
  reached: { backgroundColor: colors.leaf },
});
