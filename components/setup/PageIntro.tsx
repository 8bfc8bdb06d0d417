import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/display/AppText';
import { IconSquare, type Glyph } from '@/components/display/IconSquare';
import { space } from '@/constants/theme';

interface Props {
  icon?: Glyph;
  title: string;
  message?: string;
}

/** The centred title of a first-run page. */
export function PageIntro({ icon, title, message }: Props): ReactElement {
  return (
    <View style={styles.intro}>
      {icon && <IconSquare icon={icon} large />}
      <AppText variant="display" heading center maxFontSizeMultiplier={1.4} style={styles.wide}>
        {title}
      </AppText>
      {message ? (
        <AppText tone="neutral" center style={styles.wide}>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  wide: { width: '100%' },
});
