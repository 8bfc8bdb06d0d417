import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/constants/theme';
import { AppText } from '@/components/display/AppText';
import { IconSquare, type Glyph } from '@/components/display/IconSquare';

interface Props {
  icon: Glyph;
  title: string;
  message: string;
  tone?: Tone;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function BlankState({ icon, title, message, tone, children }: Props): ReactElement {
  return (
    <View style={styles.blank}>
      <IconSquare icon={icon} tone={tone} large />
      <AppText variant="section" heading center style={styles.title}>
        {title}
      </AppText>
      <AppText variant="secondary" center style={styles.wide}>
        {message}
      </AppText>
      {children ? <View style={[styles.wide, styles.actions]}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  blank: { alignItems: 'center', gap: space.sm, paddingVertical: space.xl },
  title: { marginTop: space.sm, maxWidth: '100%' },
  wide: { width: '100%', maxWidth: 360 },
  actions: { gap: space.md, marginTop: space.lg },
});
